import '@expo/metro-runtime';

import { drizzle } from 'drizzle-orm/sql-js';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { Dimensions } from 'react-native';
import initSqlJs from 'sql.js';
import { create } from 'zustand';

import { App } from '../src/App';
import { BoardView } from '../src/board-model/BoardView';
import { prepareDatabase } from '../src/db/prepareDatabase';
import { startLaunch, type Launch } from '../src/shell/launch';
import { createBrowserFileSystem } from './browserFileSystem';
import { createPreviewMap } from './PreviewMap';
import { SCENARIOS } from './scenarios';
import { performPresses } from './scenarios/performPresses';
import type { Scenario } from './scenarios/scenario';
import type { ControlGroup } from './simulator/controlGroup';
import { CONTROL_GROUPS } from './simulator/controls';
import { startScenario, startSimulation, type Simulation } from './simulator/simulation';
import { SimulatorPanel } from './simulator/SimulatorPanel';

interface Session {
  simulation: Simulation;
  launch: Launch;
  initialPath?: string;
}

const parameters = new URLSearchParams(location.search);
const views = { RouteMap: createPreviewMap(parameters.get('tiles')), BoardView };
const useSession = create<Session | null>(() => null);

// A browser has no system text size, so the preview sets the value that the app reads.
Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);

async function createSession(scenario?: Scenario): Promise<Session> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets by require.
  const sqlJs = await initSqlJs({ locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm') });
  const database = await prepareDatabase(drizzle(new sqlJs.Database()));
  const simulation = scenario
    ? await startScenario(scenario, { database, device: views })
    : await startSimulation({
        database,
        device: { ...views, fileSystem: createBrowserFileSystem() },
      });
  const { context } = simulation;
  return {
    simulation,
    initialPath: typeof scenario?.path === 'function' ? scenario.path(context) : scenario?.path,
    launch: startLaunch(async () => {
      await scenario?.beforeLaunch?.();
      return context.services;
    }),
  };
}

let sessionQueue = Promise.resolve();

/** Replaces the running app with the named scenario, or with a fresh install for any other name. */
function showScenario(name: string | null): Promise<void> {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  async function replaceSession(): Promise<void> {
    useSession.getState()?.simulation.stop();
    flushSync(() => useSession.setState(null, true));
    useSession.setState(await createSession(scenario), true);
    if (scenario) await performPresses(scenario);
  }
  sessionQueue = sessionQueue.then(replaceSession, replaceSession);
  return sessionQueue;
}

const scenarioControls: ControlGroup = {
  title: 'Scenarios',
  controls: SCENARIOS.map(({ name }) => ({ label: name, run: () => showScenario(name) })),
};

function Preview(): ReactElement | null {
  const session = useSession();
  if (!session) return null;
  return (
    <>
      <App launch={session.launch} initialPath={session.initialPath} />
      {!parameters.has('hidePanel') && (
        <SimulatorPanel
          simulation={session.simulation}
          groups={[...CONTROL_GROUPS, scenarioControls]}
        />
      )}
    </>
  );
}

window.camberPreview = { scenarioNames: SCENARIOS.map(({ name }) => name), showScenario };
registerRootComponent(Preview);
void showScenario(parameters.get('scenario'));
