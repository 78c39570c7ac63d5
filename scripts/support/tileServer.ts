import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv, { type RequestHandler } from 'sirv';

import { resolveArgumentPath } from './resolveArgumentPath';

interface TileServer {
  origin: string;
  close(): void;
}

function sendEmptyTile(response: ServerResponse): void {
  response.writeHead(204).end();
}

function createFileHandler(tileDirectory: string): RequestHandler {
  const directory = resolveArgumentPath(tileDirectory);
  if (!existsSync(directory)) throw new Error(`The tile directory ${directory} does not exist`);
  return sirv(directory, { dev: true });
}

/** Serves `tileDirectory` on a free local port. A tile that it lacks is empty, not an error. */
export async function startTileServer(tileDirectory?: string): Promise<TileServer> {
  const serveFile = tileDirectory === undefined ? undefined : createFileHandler(tileDirectory);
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
