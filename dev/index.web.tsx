import '@expo/metro-runtime';

import { drizzle } from 'drizzle-orm/sql-js';
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import initSqlJs from 'sql.js';

import { BoardView } from '../src/board-model/BoardView';
import { prepareDatabase } from '../src/db/prepareDatabase';
import { startLaunch } from '../src/shell/launch';
import { createBrowserFileSystem } from './browserFileSystem';
import { DevApp } from './DevApp';
import { createPreviewMap } from './PreviewMap';
import { SCENARIOS } from './scenarios';
import { performPresses } from './scenarios/performPresses';
import type { ControlGroup } from './simulator/controlGroup';
import { CONTROL_GROUPS } from './simulator/controls';
import { startScenario, startSimulation, type Simulation } from './simulator/simulation';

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
  const started = await startScenario(scenario, { database, device: views });
  const path = typeof scenario.path === 'string' ? scenario.path : scenario.path(started.context);
  history.replaceState(null, '', path);
  return started;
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

const simulation = startPreview();
const launch = startLaunch(async () => {
  const { context } = await simulation;
  await scenario?.beforeLaunch?.();
  return context.services;
});
const groups = parameters.has('hidePanel') ? null : [...CONTROL_GROUPS, scenarioControls];

registerRootComponent(() => <DevApp launch={launch} simulation={simulation} groups={groups} />);

void simulation.then(async () => {
  if (scenario) await performPresses(scenario);
  document.body.dataset.isReady = 'true';
});
