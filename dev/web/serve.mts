import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {build, createServer, type InlineConfig, mergeConfig, preview} from 'vite';

import {createPackRoutes} from './packRoutes.mjs';
import {viteConfig} from './viteConfig.mjs';

/** Runs in a child process: a CommonJS module imported from this file gets a wrong `__dirname`. */
function prepareSamplePack(): string {
  console.log('Preparing the sample pack');
  const scriptPath = path.join(import.meta.dirname, '../sample/main.ts');
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', scriptPath], {
    encoding: 'utf8',
  }).trim();
}

async function serveSources(config: InlineConfig) {
  return (await createServer(config)).listen();
}

/** One bundle loads several times faster than the sources, but does not follow edits. */
async function serveBundle(config: InlineConfig) {
  await build({...config, logLevel: 'error'});
  return preview(config);
}

const {values: options} = parseArgs({
  options: {
    pack: {type: 'string'},
    sample: {type: 'boolean'},
    port: {type: 'string', default: '5173'},
    bundle: {type: 'boolean'},
  },
});

const isSample = options.sample || !existsSync('pack/manifest.json');
const packDirectory = options.pack ?? (isSample ? prepareSamplePack() : 'pack');
const address = {host: '127.0.0.1', port: Number(options.port)};
const serverConfig = mergeConfig(viteConfig, {
  plugins: [createPackRoutes(packDirectory)],
  server: address,
  preview: address,
});
const server = await (options.bundle ? serveBundle(serverConfig) : serveSources(serverConfig));

const url = server.resolvedUrls?.local[0];
console.log(`Baqueano preview of ${packDirectory}: ${url}`);
// Set when the browser tests or the screenshot command forked this process.
process.send?.({url});
process.on('disconnect', () => process.exit());
