import { parseArgs } from 'node:util';

import { startTileServer } from './support/tileServer';

const { positionals } = parseArgs({ allowPositionals: true });
const [tileDirectory] = positionals;
if (!tileDirectory) throw new Error('Usage: npm run tiles -- TILE_DIRECTORY');

void startTileServer(tileDirectory).then(({ origin }) => {
  console.log(`With npm run dev running, open http://localhost:8081/?tiles=${origin}`);
});
