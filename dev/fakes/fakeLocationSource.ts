import type { Coordinate } from '../../src/geo/geometry';
import type { LocationAccess } from '../../src/location/locationService.types';
import type { Fix, FixListener, LocationSource } from '../../src/location/locationSource';
import { offsetCoordinate } from '../offsetCoordinate';
import type { FakeTime } from './fakeTime';

interface Movement {
  distanceM: number;
  speedMps: number;
  /** Clockwise from north. Defaults to 0. */
  bearingDeg?: number;
  /** Altitude change over the whole distance. Defaults to 0. */
  climbM?: number;
  /** Replaces fields of every fix, for example `{ speedMps: null }`. */
  fixChanges?: Partial<Fix>;
}

export interface FakeLocationSource extends LocationSource {
  /** Delivers `fix` if updates are running. Does not advance time. */
  emitFix(fix: Fix): void;
  /** Delivers `fixes` in one callback, as the OS does after a delay. */
  emitBatch(fixes: Fix[]): void;
  /** Travels in a straight line, advancing time by 1 s before each fix. */
  emitFixes(movement: Movement): void;
  /** Stays at the current position, advancing time by 1 s before each fix. */
  emitStationaryFixes(stop: { durationSec: number }): void;
  /** Returns a fix at the current position and time, without delivering it. */
  createFix(changes?: Partial<Fix>): Fix;
  /** Moves without a fix and without advancing time. */
  setPosition(position: Coordinate): void;
  setAccess(access: LocationAccess): void;
  /** Sets the answer to later permission requests. Defaults to `granted`. */
  setRequestResult(access: LocationAccess): void;
  /** Makes `startUpdates` reject, as Android does in the background. */
  setStartFailure(isFailing: boolean): void;
  /** Whether the OS runs GPS for the app. This outlives the process, as the iOS task does. */
  isRunning(): boolean;
  killProcess(): void;
}

const INITIAL_POSITION = { lat: 37.7694, lon: -122.4762, altM: 20 };
const ACCURACY_M = 5;
const GEOID_HEIGHT_M = -32;
const FIX_INTERVAL_MS = 1000;

export function createFakeLocationSource({ time }: { time: FakeTime }): FakeLocationSource {
  let access: LocationAccess = 'undetermined';
  let requestResult: LocationAccess = 'granted';
  let position = INITIAL_POSITION;
  let listener: FixListener | undefined;
  let isRunning = false;
  let isStartFailing = false;

  function createFix(changes: Partial<Fix> = {}): Fix {
    return { timeMs: time.getNowMs(), ...position, speedMps: 0, accuracyM: ACCURACY_M, ...changes };
  }

  function emitBatch(fixes: Fix[]): void {
    if (access === 'granted') listener?.(fixes);
  }

  function emitFixes({
    distanceM,
    speedMps,
    bearingDeg = 0,
    climbM = 0,
    fixChanges,
  }: Movement): void {
    const fixCount = Math.round(distanceM / speedMps);
    const bearingRad = (bearingDeg * Math.PI) / 180;
    const northM = (distanceM / fixCount) * Math.cos(bearingRad);
    const eastM = (distanceM / fixCount) * Math.sin(bearingRad);
    for (let index = 0; index < fixCount; index += 1) {
      time.advance(FIX_INTERVAL_MS);
      const altM = position.altM + climbM / fixCount;
      position = { ...offsetCoordinate(position, northM, eastM), altM };
      emitBatch([createFix({ speedMps, ...fixChanges })]);
    }
  }

  return {
    createFix,
    emitBatch,
    emitFixes,
    emitFix: (fix) => emitBatch([fix]),
    isRunning: () => isRunning,
    getAccess: async () => access,
    getGeoidHeightM: async () => GEOID_HEIGHT_M,

    async requestAccess() {
      if (access === 'undetermined') access = requestResult;
      return access;
    },

    async startUpdates(newListener) {
      if (access !== 'granted') throw new Error(`startUpdates called with access ${access}`);
      if (isStartFailing) throw new Error('startUpdates is set to fail');
      listener = newListener;
      isRunning = true;
    },

    async stopUpdates() {
      listener = undefined;
      isRunning = false;
    },

    emitStationaryFixes({ durationSec }) {
      for (let index = 0; index < durationSec; index += 1) {
        time.advance(FIX_INTERVAL_MS);
        emitBatch([createFix()]);
      }
    },

    setPosition({ lat, lon }) {
      position = { ...position, lat, lon };
    },

    setAccess(newAccess) {
      access = newAccess;
    },

    setRequestResult(result) {
      requestResult = result;
    },

    setStartFailure(isFailing) {
      isStartFailing = isFailing;
    },

    killProcess() {
      listener = undefined;
    },
  };
}
