// Bundles a TypeScript program and runs it in this process. Unlike tsx, which needs WebAssembly,
// this works under `node --jitless`, and imports cost no getter call in hot loops.
const {rmSync} = require('node:fs');
const path = require('node:path');

const {build} = require('esbuild');

async function runBundled(entryPath) {
  const outfile = path.resolve(__dirname, `../.cache/bundles/${process.pid}.js`);
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  process.once('exit', () => rmSync(outfile));
  require(outfile);
}

// Removing the entry leaves the program its own arguments.
runBundled(process.argv.splice(2, 1)[0]);
