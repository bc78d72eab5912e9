import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';

import {createActivePack} from '@store/activePack';

import {openPackDirectory} from '../common/openPackDirectory';
import {runCommand} from '../common/runCommand';
import {answerQuery} from './answerQuery';

runCommand(async () => {
  const {values} = parseArgs({options: {pack: {type: 'string', default: 'pack'}}});
  const pack = createActivePack(openPackDirectory(values.pack));

  for await (const line of createInterface({input: process.stdin})) {
    // Trimming also removes a byte order mark.
    const request = line.trim();
    if (request !== '') {
      console.log(JSON.stringify(await answerQuery(request, pack)));
    }
  }
});
