import { createStore } from 'zustand/vanilla';

import type { Cancel } from '../src/device/clock';
import type { ReadonlyStore } from '../src/device/system';
import type { FakeLocationSource } from './fakes/fakeLocationSource';
import type { FakeTime } from './fakes/fakeTime';
import { createRiderMotion } from './riderMotion';

interface RiderState {
  /** Also true while the rider waits at a red light. */
  isMoving: boolean;
  hasSignal: boolean;
  speedMps: number;
}

export interface SimulatedRider {
  store: ReadonlyStore<RiderState>;
  startMoving(): void;
  /** Brakes to a standstill over a few seconds. */
  stopMoving(): void;
  /** Without a signal the rider keeps moving, but no fix is delivered. */
  setHasSignal(hasSignal: boolean): void;
  getSpeedMps(): number;
  /** Calls `listener` every simulated second and after every command. */
  subscribe(listener: () => void): Cancel;
}

interface Dependencies {
  time: FakeTime;
  locationSource: FakeLocationSource;
}

const FIX_INTERVAL_MS = 1000;
const MOTION_SEED = 0;

/** The rider holds one timer on `time` from creation, and offers a fix every second. */
export function createSimulatedRider({ time, locationSource }: Dependencies): SimulatedRider {
  const store = createStore<RiderState>(() => ({ isMoving: false, hasSignal: true, speedMps: 0 }));
  const motion = createRiderMotion(MOTION_SEED);

  function simulateSecond(): void {
    time.startTimer(simulateSecond, FIX_INTERVAL_MS);
    const { isMoving, hasSignal } = store.getState();
    const fix = motion.advance(time.getNowMs(), isMoving);
    store.setState({ speedMps: fix.speedMps });
    if (hasSignal) locationSource.emitFix(fix);
  }

  time.startTimer(simulateSecond, FIX_INTERVAL_MS);

  return {
    store,
    startMoving: () => store.setState({ isMoving: true }),
    stopMoving: () => store.setState({ isMoving: false }),
    setHasSignal: (hasSignal) => store.setState({ hasSignal }),
    getSpeedMps: () => store.getState().speedMps,
    subscribe: store.subscribe,
  };
}
