import { parseArgs } from 'node:util';

import { runCommand } from './support/runCommand';
import { startTileServer } from './support/tileServer';

async function serveTiles(): Promise<void> {
  const [tileDirectory] = parseArgs({ allowPositionals: true }).positionals;
  if (!tileDirectory) throw new Error('Usage: npm run tiles -- TILE_DIRECTORY');
  const { origin } = await startTileServer(tileDirectory);
  console.log(`With npm run dev running, open http://localhost:8081/?tiles=${origin}`);
}

runCommand(serveTiles);
