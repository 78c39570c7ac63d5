import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { openDatabase } from '../src/adapters/database';
import { createFileSystem } from '../src/adapters/fileSystem';
import { createHaptics } from '../src/adapters/haptics';
import { RouteMap } from '../src/adapters/RouteMap';
import { createSystemUi } from '../src/adapters/system';
import { App } from '../src/App';
import { BoardView } from '../src/board-model/BoardView';
import { startLaunch } from '../src/shell/launch';
import { CONTROL_GROUPS } from './simulator/controls';
import { startSimulation } from './simulator/simulation';
import { SimulatorPanel } from './simulator/SimulatorPanel';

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

function LoadedSimulatorPanel(): ReactElement {
  return <SimulatorPanel simulation={use(simulation)} groups={CONTROL_GROUPS} />;
}

registerRootComponent(() => (
  <>
    <App launch={launch} />
    <Suspense>
      <LoadedSimulatorPanel />
    </Suspense>
  </>
));
