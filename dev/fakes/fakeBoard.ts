import { createStore } from 'zustand/vanilla';

import type { WritableName } from '../../src/board/protocol/uuids';
import { RIDE_MODES } from '../../src/db/enums';
import type { Cancel } from '../../src/device/clock';
import type { ReadonlyStore } from '../../src/device/system';
import { getRangeM, getRatedBaseRangeM } from '../../src/range/rangeTable';
import type { FakeBoardState } from './fakeBoardValues';
import type { FakeTime } from './fakeTime';

/** A simulated board. It drains and counts mileage while it moves, and charges on request. */
export interface FakeBoard {
  store: ReadonlyStore<FakeBoardState>;
  /** A change of hardware, such as `model` or `firmware`, shows at the next connection. */
  update(changes: Partial<FakeBoardState>): void;
  setSpeedMps(speedMps: number): void;
  /** Switches the board off, which drops the connection. */
  stop(): void;
  start(): void;
  applyWrite(name: WritableName, value: Uint8Array): void;
}

const DEFAULT_STATE: FakeBoardState = {
  bleId: 'C4:7C:8D:69:A1:0A',
  name: 'Boosted Stealth',
  model: 'Stealth',
  serial: '69A10A2A',
  firmware: 'v2.7.2',
  modeCount: 5,
  isModeWritable: true,
  hasLights: true,
  hasSensors: false,
  pack: 'Extended',
  batterySerial: '5C20B7E4',
  batteryPct: 82,
  isCharging: false,
  isPairing: true,
  mode: 'Eco',
  lightsOn: false,
  speedMps: 0,
  odometerKm: 1284,
  isPoweredOn: true,
  isIgnoringWrites: false,
  isNotifying: true,
  rawValues: {},
};

const UPDATE_INTERVAL_MS = 1_000;
const CHARGE_PCT_PER_SEC = 1 / 60;
/** The share of its rated range that the simulated pack still holds. */
const PACK_HEALTH = 0.8;

function simulateInterval(state: FakeBoardState, elapsedSec: number): FakeBoardState {
  if (!state.isPoweredOn) return state;
  const baseRangeM = getRatedBaseRangeM(state.pack, state.model === 'Rev' ? null : state.model);
  const distanceM = Math.abs(state.speedMps) * elapsedSec;
  const usedPct = (100 * distanceM) / getRangeM(baseRangeM * PACK_HEALTH, 100, state.mode);
  const chargedPct = state.isCharging ? elapsedSec * CHARGE_PCT_PER_SEC : 0;
  return {
    ...state,
    odometerKm: state.odometerKm + distanceM / 1000,
    batteryPct: Math.min(100, Math.max(0, state.batteryPct - usedPct + chargedPct)),
  };
}

export function createFakeBoard({ time }: { time: FakeTime }): FakeBoard {
  const store = createStore(() => DEFAULT_STATE);
  let updatedAtMs = time.getNowMs();
  let cancelUpdate: Cancel | null = null;

  function update(changes: Partial<FakeBoardState>): void {
    const elapsedSec = (time.getNowMs() - updatedAtMs) / 1000;
    const state = { ...simulateInterval(store.getState(), elapsedSec), ...changes };
    const isChanging = state.speedMps !== 0 || (state.isCharging && state.batteryPct < 100);
    updatedAtMs = time.getNowMs();
    cancelUpdate?.();
    if (isChanging) cancelUpdate = time.startTimer(() => update({}), UPDATE_INTERVAL_MS);
    store.setState(state);
  }

  return {
    store,
    update,
    setSpeedMps: (speedMps) => update({ speedMps }),
    stop: () => update({ isPoweredOn: false }),
    start: () => update({ isPoweredOn: true }),

    applyWrite(name, [byte]) {
      if (store.getState().isIgnoringWrites) return;
      update(name === 'mode' ? { mode: RIDE_MODES[byte] } : { lightsOn: byte === 1 });
    },
  };
}
