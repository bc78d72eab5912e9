import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

import {SAMPLE_PACK_DIRECTORY} from '../../dev/sample/ensureSamplePack';

export const UPDATE_VERSION = 'update';

interface PackServerOptions {
  manifestChanges?: object;
  onRequest?(url: string): void;
  /** Replaces the response for routing.sqlite. */
  sendRoutingFile?(response: ServerResponse, bytes: Buffer): void;
}

const servers: ReturnType<typeof createServer>[] = [];

afterEach(() => servers.splice(0).forEach(server => server.close().closeAllConnections()));

export function dropConnection(response: ServerResponse, bytes: Buffer): void {
  response.writeHead(200, {'Content-Length': bytes.length});
  response.write(bytes.subarray(0, 1000), () => response.destroy());
}

/** Publishes the sample pack on loopback as a newer version, and returns the base URL. */
export async function startPackServer({
  manifestChanges,
  onRequest,
  sendRoutingFile,
}: PackServerOptions = {}) {
  const server = createServer(({url}, response) => {
    onRequest?.(url!);
    const bytes = readFileSync(path.join(SAMPLE_PACK_DIRECTORY, url!));
    if (url === '/manifest.json') {
      const update = {dataVersion: UPDATE_VERSION, builtAt: '2100-01-01T00:00:00.000Z'};
      response.end(
        JSON.stringify({...JSON.parse(bytes.toString()), ...update, ...manifestChanges}),
      );
    } else if (url === '/routing.sqlite' && sendRoutingFile) {
      sendRoutingFile(response, bytes);
    } else {
      response.end(bytes);
    }
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
