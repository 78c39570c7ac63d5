import { createStore } from 'zustand/vanilla';

import type { Clock } from '../device/clock';
import { createDeadlineSlot } from '../device/deadlineSlot';
import type { AppLifecycle } from '../device/system';
import { createClockOffset } from './clockOffset';
import { createFixPipeline } from './fixPipeline';
import { createGpsSession } from './gpsSession';
import type {
  LocationAccess,
  LocationService,
  LocationState,
  PointListener,
} from './locationService.types';
import type { Fix, LocationSource } from './locationSource';

interface Dependencies {
  locationSource: LocationSource;
  clock: Clock;
  lifecycle: AppLifecycle;
}

const MAX_DISPLAY_SPEED_MPS = 20;
const FIX_LIFETIME_MS = 5000;
const LOCATE_TIMEOUT_MS = 30_000;

export function createLocationService(dependencies: Dependencies): LocationService {
  const { locationSource, clock, lifecycle } = dependencies;
  const store = createStore<LocationState>(() => ({
    access: 'undetermined',
    signal: 'off',
    position: null,
    speedMps: null,
  }));
  const listeners = new Set<PointListener>();
  const session = createGpsSession({ ...dependencies, onFixes: handleFixes });
  const staleSlot = createDeadlineSlot(clock, () => {
    store.setState({ signal: 'lost', speedMps: null });
  });
  const locateSlot = createDeadlineSlot(clock, updateSession);
  let pipeline = createFixPipeline();
  let clockOffset = createClockOffset();
  let lastPoint: Fix | undefined;
  let isTracking = false;

  function openSession(): void {
    pipeline = createFixPipeline();
    clockOffset = createClockOffset();
    lastPoint = undefined;
    staleSlot.setDeadline(null);
    session.openSession();
    store.setState({ signal: 'waiting', speedMps: null });
  }

  function closeSession(): void {
    staleSlot.setDeadline(null);
    session.closeSession();
    store.setState({ signal: 'off', speedMps: null });
  }

  function updateSession(): void {
    const isNeeded = isTracking || locateSlot.isSet();
    if (!isNeeded && session.isOpen()) closeSession();
    if (isNeeded && !session.isOpen() && store.getState().access === 'granted') openSession();
  }

  function stopLocating(): void {
    locateSlot.setDeadline(null);
    updateSession();
  }

  function setAccess(access: LocationAccess): void {
    if (access === store.getState().access) return;
    // The OS may have ended the updates while access was withdrawn.
    if (access === 'granted' && session.isOpen()) openSession();
    store.setState({ access });
    updateSession();
  }

  /** A failed query keeps the last known access, which the next foreground reads again. */
  function readAccess(): Promise<void> {
    return locationSource.getAccess().then(setAccess, () => undefined);
  }

  function publishFix({ timeMs, lat, lon, speedMps }: Fix): void {
    const staleAtMs = timeMs + FIX_LIFETIME_MS;
    if (staleAtMs <= clock.getNowMs()) return store.setState({ position: { lat, lon } });
    staleSlot.setDeadline(staleAtMs);
    store.setState({
      signal: 'good',
      position: { lat, lon },
      speedMps: Math.min(speedMps ?? 0, MAX_DISPLAY_SPEED_MPS),
    });
    stopLocating();
  }

  function handleFix(fix: Fix): void {
    // The offset is constant from the first point on, so that it changes no interval.
    if (!lastPoint) clockOffset.addDelivery(fix, clock.getNowMs());
    const points = pipeline.addFix(fix);
    const heldFixes = pipeline.getHeldFixes();
    lastPoint = points.at(-1) ?? lastPoint;
    // With nothing recent to contradict it, a held fix is shown although it is not yet recorded.
    const hasRecentPoint = lastPoint && fix.timeMs - lastPoint.timeMs < FIX_LIFETIME_MS;
    const fixToShow = hasRecentPoint ? points.at(-1) : heldFixes.at(-1);
    if (fixToShow) publishFix(clockOffset.toClockTime(fixToShow));
    const clockPoints = points.map(clockOffset.toClockTime);
    listeners.forEach((listener) => listener(clockPoints, heldFixes.length));
  }

  function handleFixes(fixes: Fix[]): void {
    for (const fix of fixes) if (session.isOpen()) handleFix(fix);
    clock.runOverdueDeadlines();
  }

  return {
    store,
    getGeoidHeightM: () => locationSource.getGeoidHeightM().catch(() => null),
    requestAccess: () => locationSource.requestAccess().then(setAccess, readAccess),

    start() {
      // The OS keeps the updates of a process that was killed during a ride registered.
      if (!session.isOpen()) session.closeSession();
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground) void readAccess();
        else stopLocating();
      });
      return readAccess();
    },

    locateRider() {
      locateSlot.setDeadline(clock.getNowMs() + LOCATE_TIMEOUT_MS);
      updateSession();
    },

    setTracking(newIsTracking) {
      isTracking = newIsTracking;
      updateSession();
    },

    subscribeToPoints(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
