import {existsSync} from 'node:fs';
import {parseArgs} from 'node:util';

import {createServer, mergeConfig} from 'vite';

import {ensureSamplePack} from '../sample/ensureSamplePack';
import {createPackRoutes} from './packRoutes.mjs';
import {viteConfig} from './viteConfig.mjs';

const {values: options} = parseArgs({
  options: {pack: {type: 'string'}, port: {type: 'string', default: '5173'}},
});

const packDirectory =
  options.pack ?? (existsSync('pack/manifest.json') ? 'pack' : await ensureSamplePack());

const server = await createServer(
  mergeConfig(viteConfig, {
    plugins: [createPackRoutes(packDirectory)],
    server: {host: '127.0.0.1', port: Number(options.port)},
  }),
);
await server.listen();

const url = server.resolvedUrls?.local[0];
console.log(`Baqueano preview of ${packDirectory}: ${url}`);
// Set when the browser tests or the screenshot command forked this process.
process.send?.({url});
process.on('disconnect', () => process.exit());
