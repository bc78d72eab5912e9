import {CAPITAL_POSITION} from '@utils/geo';

import {USHUAIA} from '../../tools/common/positions';
import {answerQuery} from '../../tools/query/answerQuery';
import {openSamplePack} from '../support/samplePack';

const pack = openSamplePack();

function queryRoute(fields) {
  const request = {type: 'route', mode: 'car', from: CAPITAL_POSITION, to: USHUAIA, ...fields};
  return answerQuery(JSON.stringify(request), pack);
}

it('routes to Ushuaia by the ferry, even when ferries are avoided', async () => {
  const {route} = await queryRoute({avoid: ['ferry']});

  expect(route.facts).toMatchObject({ferries: {length: 1}, borders: {length: 2}});
});

it('writes the steps in the language of the request', async () => {
  const {route} = await queryRoute({language: 'es'});

  expect(route.steps[0].instruction).toMatch(/^Andá hacia el /);
});

it.each([{mode: 'bicycle'}, {avoid: ['motorway']}, {to: {lat: -95, lon: 0}}])(
  'answers %j with invalid_request',
  async fields => {
    expect(await queryRoute(fields)).toMatchObject({error: {code: 'invalid_request'}});
  },
);
