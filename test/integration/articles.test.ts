import {offsetPosition} from '@utils/geo';

import {resolvePlaceLink} from '../../tools/pack/articles/resolvePlaceLink';
import {describeArticles} from '../support/describeArticles';
import {openSamplePack} from '../support/samplePack';

const pack = openSamplePack();
const tortoni = {name: 'Café Tortoni', category: 'cafe', lat: -34.6089, lon: -58.3784};

const listWikiIds = text =>
  pack.articleService.listArticles({type: 'wiki', language: 'es', text}).map(({id}) => id);

describeArticles(pack);

it('lists a title match before matches in the text', () => {
  expect(listWikiIds('RIPIO')[0]).toBe('ripio');
});

it('lists a summary match before matches in the body', () => {
  const guides = pack.articleService.listArticles({type: 'guide', language: 'en', text: 'glacier'});

  expect(guides[0].title).toBe('El Calafate');
});

it('treats SQL in the filter as text', () => {
  expect(listWikiIds("%' OR 1=1 --")).toEqual([]);
});

it('gives no guide entry to a namesake elsewhere', () => {
  expect(pack.articleService.findArticleId({...tortoni, lat: -31.4})).toBeNull();
});

it('resolves a link to the details on the map', () => {
  expect(resolvePlaceLink(pack.searchService, tortoni).place).toHaveProperty('website');
});

it('reports a link that is far from its match', () => {
  const link = {...tortoni, ...offsetPosition(tortoni, 270, 5000)};

  expect(resolvePlaceLink(pack.searchService, link).distantMatch).toEqual({
    name: 'Café Tortoni',
    distanceM: expect.closeTo(5000, -3),
  });
});

it('keeps the position of a link that the map lacks', () => {
  const link = {...tortoni, name: 'Café Inexistente'};

  expect(resolvePlaceLink(pack.searchService, link).place).toMatchObject(link);
});
