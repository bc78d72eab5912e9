import {once} from 'node:events';
import {createServer} from 'node:http';

/** Serves `files`, each {content, modifiedAt, isInterrupted}, on loopback during the test file. */
export function setUpSourceServer() {
  const files = new Map();
  const statusCodes = [];
  const server = createServer((request, response) => {
    const file = files.get(request.url.slice(1));
    const lastModified = new Date(file?.modifiedAt ?? '2026-01-01').toUTCString();
    if (!file) {
      response.writeHead(404).end();
    } else if (request.headers['if-modified-since'] === lastModified) {
      response.writeHead(304).end();
    } else {
      response.writeHead(200, {
        'Content-Length': file.content.length,
        'Last-Modified': lastModified,
      });
      if (file.isInterrupted) {
        response.write(file.content.slice(0, 1), () => response.destroy());
      } else {
        response.end(file.content);
      }
    }
    statusCodes.push(response.statusCode);
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return {files, statusCodes, getUrl: name => `http://127.0.0.1:${server.address().port}/${name}`};
}
