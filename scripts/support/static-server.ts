import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import ISOLATION_HEADERS from './isolation-headers.json';

export interface StaticServer {
  url: string;
  close(): void;
}

/** Serves `directory` on the loopback interface. Port 0 takes any free port. */
export async function serveDirectory(
  directory: string,
  { port = 0, isolated = true } = {},
): Promise<StaticServer> {
  const serveFile = sirv(directory, { dev: true, etag: true });
  const server = createServer((request, response) => {
    if (isolated) response.setHeaders(new Headers(ISOLATION_HEADERS));
    serveFile(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
