import '@expo/metro-runtime';

import { drizzle } from 'drizzle-orm/sql-js';
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import initSqlJs from 'sql.js';

import { App } from '../src/App';
import { BoardView } from '../src/board-model/BoardView';
import { prepareDatabase } from '../src/db/prepareDatabase';
import { startLaunch } from '../src/shell/launch';
import { createBrowserFileSystem } from './browserFileSystem';
import { createPreviewMap } from './PreviewMap';
import { SCENARIOS } from './scenarios';
import { performPresses } from './scenarios/performPresses';
import type { ControlGroup } from './simulator/controlGroup';
import { CONTROL_GROUPS } from './simulator/controls';
import { startScenario, startSimulation, type Simulation } from './simulator/simulation';
import { SimulatorPanel } from './simulator/SimulatorPanel';

const parameters = new URLSearchParams(location.search);
const scenario = SCENARIOS.find(({ name }) => name === parameters.get('scenario'));
const tileOrigin = parameters.get('tiles');

// A browser has no system text size, so the preview sets the value that the app reads.
Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);

// The screenshot script reads the scenario names, and waits for `isReady`.
document.body.dataset.scenarios = SCENARIOS.map(({ name }) => name).join();

async function startPreview(): Promise<Simulation> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets by require.
  const sqlJs = await initSqlJs({ locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm') });
  const database = await prepareDatabase(drizzle(new sqlJs.Database()));
  const views = { RouteMap: createPreviewMap(tileOrigin), BoardView };
  if (!scenario) {
    return startSimulation({
      database,
      device: { ...views, fileSystem: createBrowserFileSystem() },
    });
  }
  return startScenario(scenario, { database, device: views });
}

const scenarioControls: ControlGroup = {
  title: 'Scenarios',
  controls: SCENARIOS.map(({ name }) => ({
    label: name,
    run: () => {
      parameters.set('scenario', name);
      location.assign(`/?${parameters}`);
    },
  })),
};

void startPreview().then(async (simulation) => {
  const { context } = simulation;
  const initialPath =
    typeof scenario?.path === 'function' ? scenario.path(context) : scenario?.path;
  const launch = startLaunch(async () => {
    await scenario?.beforeLaunch?.();
    return context.services;
  });

  registerRootComponent(() => (
    <>
      <App launch={launch} initialPath={initialPath} />
      {!parameters.has('hidePanel') && (
        <SimulatorPanel simulation={simulation} groups={[...CONTROL_GROUPS, scenarioControls]} />
      )}
    </>
  ));

  if (scenario) await performPresses(scenario);
  document.body.dataset.isReady = 'true';
});
