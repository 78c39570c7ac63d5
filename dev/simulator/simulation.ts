import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeApp, type FakeAppOptions } from '../createFakeApp';
import type { DevContext } from '../devContext';
import type { Scenario } from '../scenarios/scenario';
import { createSimulatedRider } from '../simulatedRider';

export interface Simulation {
  context: DevContext;
  /** Simulated seconds per real second. */
  timeScale: StoreApi<number>;
  stop(): void;
}

const TICK_INTERVAL_MS = 20;
/** Long enough to see the connecting and pending states. */
const BLUETOOTH_LATENCY_MS = 60;

async function createDevContext(options: FakeAppOptions): Promise<DevContext> {
  const app = await createFakeApp(options);
  const rider = createSimulatedRider(app.fakes);
  rider.subscribe(() => app.fakes.boardLink.board.setSpeedMps(rider.getSpeedMps()));
  return Object.assign(app, { rider });
}

/** Makes Start and End enough to record a ride, with no visit to the panel. */
function followRecorder({ services, rider }: DevContext): void {
  services.recorder.store.subscribe(({ phase }, previous) => {
    if (phase === previous.phase) return;
    if (phase === 'recording') rider.startMoving();
    else rider.stopMoving();
  });
}

function driveTime(context: DevContext, initialTimeScale: number): Simulation {
  const timeScale = createStore(() => initialTimeScale);
  let previousTickMs = performance.now();
  const timer = setInterval(() => {
    const elapsedMs = Math.round(performance.now() - previousTickMs);
    previousTickMs += elapsedMs;
    if (timeScale.getState() > 0) context.fakes.time.advance(elapsedMs * timeScale.getState());
  }, TICK_INTERVAL_MS);
  followRecorder(context);
  return { context, timeScale, stop: () => clearInterval(timer) };
}

/** A fresh install, starting at the current time. */
export async function startSimulation(options: FakeAppOptions): Promise<Simulation> {
  const context = await createDevContext({
    ...options,
    startTimeMs: Date.now(),
    utcOffsetMin: -new Date().getTimezoneOffset(),
  });
  context.fakes.boardLink.setConditions({ latencyMs: BLUETOOTH_LATENCY_MS });
  return driveTime(context, 1);
}

export async function startScenario(
  scenario: Scenario,
  options: FakeAppOptions,
): Promise<Simulation> {
  const context = await createDevContext(options);
  context.services.settings.updateSettings({ hasCompletedOnboarding: true });
  await scenario.prepare?.(context);
  return driveTime(context, 0);
}
