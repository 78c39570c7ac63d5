import { registerRootComponent } from 'expo';

import { openDatabase } from '../src/adapters/database';
import { createFileSystem } from '../src/adapters/fileSystem';
import { createHaptics } from '../src/adapters/haptics';
import { RouteMap } from '../src/adapters/RouteMap';
import { createSystemUi } from '../src/adapters/system';
import { BoardView } from '../src/board-model/BoardView';
import { startLaunch } from '../src/shell/launch';
import { DevApp } from './DevApp';
import { CONTROL_GROUPS } from './simulator/controls';
import { startSimulation } from './simulator/simulation';

// An in-memory database keeps simulated rides apart from real ones on the same phone.
const simulation = openDatabase(':memory:').then((database) =>
  startSimulation({
    database,
    device: {
      RouteMap,
      BoardView,
      haptics: createHaptics(),
      systemUi: createSystemUi(),
      fileSystem: createFileSystem(),
    },
  }),
);
const launch = startLaunch(async () => (await simulation).context.services);

registerRootComponent(() => (
  <DevApp launch={launch} simulation={simulation} groups={CONTROL_GROUPS} />
));
