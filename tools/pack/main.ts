import {parseArgs} from 'node:util';

import {buildPack} from './buildPack';

const {values} = parseArgs({
  options: {
    osm: {type: 'string', multiple: true},
    land: {type: 'string'},
    output: {type: 'string', default: 'pack'},
  },
});
let lastLine = '';
buildPack({
  osmFiles: values.osm,
  land: values.land,
  outputDirectory: values.output,
  channel: 'test',
  onProgress(stageName, status) {
    if (lastLine !== stageName + status) {
      lastLine = stageName + status;
      console.log(`${process.uptime().toFixed(1)} s ${stageName}: ${status}`);
    }
  },
}).then(manifest => console.log(manifest.files, process.resourceUsage().maxRSS));
