import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { createFakeApp } from '../dev/createFakeApp';
import { toExportedRide } from '../src/transfer/exportFormat';
import { openNodeDatabase } from './support/openNodeDatabase';
import { replayTrack, trackSchema, type Track } from './support/replayTrack';
import { resolveArgumentPath } from './support/resolveArgumentPath';
import { runCommand } from './support/runCommand';

const USAGE = 'Usage: npm run --silent replay -- TRACK.json [--auto-end MINUTES]';
const autoEndSchema = z.coerce.number().int().min(1).max(15).optional();

function parseOptions(): { trackPath: string; autoEndMin: number | undefined } {
  const options = { 'auto-end': { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  const autoEndMin = autoEndSchema.safeParse(values['auto-end']);
  if (!autoEndMin.success) {
    throw new Error(`--auto-end must be an integer from 1 to 15, not "${values['auto-end']}"`);
  }
  return { trackPath: resolveArgumentPath(positionals[0]), autoEndMin: autoEndMin.data };
}

function readTrack(trackPath: string): Track {
  // TextDecoder drops a byte order mark.
  const text = new TextDecoder().decode(readFileSync(trackPath));
  try {
    return trackSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${trackPath} is not a track file:\n${cause.split('\n', 6).join('\n')}`);
  }
}

async function printReplayedRides(): Promise<void> {
  const { trackPath, autoEndMin } = parseOptions();
  const track = readTrack(trackPath);
  const database = await openNodeDatabase();
  const app = await createFakeApp({ database, startTimeMs: Math.round(track.points[0].t) });
  if (autoEndMin !== undefined) app.services.settings.updateSettings({ autoEnd: true, autoEndMin });
  const rides = await replayTrack(app, track);
  console.log(JSON.stringify(rides.map(toExportedRide), null, 2));
}

runCommand(printReplayedRides);
