import {fork} from 'node:child_process';
import path from 'node:path';

export interface PreviewServer {
  url: string;
  stopServer(): void;
}

const SERVER_SCRIPT_PATH = path.resolve(__dirname, '../web/serve.mts');

/** Runs `npm run dev -- ...flags` on a free loopback port. It exits with this process. */
export function startPreviewServer(flags: string[]): Promise<PreviewServer> {
  const child = fork(SERVER_SCRIPT_PATH, ['--port', '0', ...flags], {
    execArgv: ['--import', 'tsx'],
    // Under Jest's "test", libraries in the page would switch to their mocks.
    env: {...process.env, NODE_ENV: 'development'},
  });

  return new Promise((resolve, reject) => {
    child.once('message', ({url}: {url: string}) => resolve({url, stopServer: () => child.kill()}));
    child.once('exit', code => reject(new Error(`The preview server exited with code ${code}`)));
  });
}
