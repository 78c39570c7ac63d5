import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

interface TileServer {
  origin: string;
  close(): void;
}

function sendEmptyTile(response: ServerResponse): void {
  response.writeHead(204).end();
}

/** Serves `tileDirectory` on a free local port. A tile that it lacks is empty, not an error. */
export async function startTileServer(tileDirectory?: string): Promise<TileServer> {
  const serveFile = tileDirectory === undefined ? undefined : sirv(tileDirectory, { dev: true });
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (serveFile) serveFile(request, response, () => sendEmptyTile(response));
    else sendEmptyTile(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
