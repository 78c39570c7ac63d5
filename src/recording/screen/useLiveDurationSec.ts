import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Cancel, Clock } from '../../device/clock';
import { getDurationSec } from '../../rides/ride';
import { useServices } from '../../ServicesContext';
import { useIsScreenVisible } from '../../shell/useVisibleStore';

/** Several ticks a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(clock: Clock, listener: () => void): Cancel {
  let cancelTick: Cancel;
  function scheduleTick(): void {
    cancelTick = clock.setDeadline(clock.getNowMs() + TICK_INTERVAL_MS, () => {
      scheduleTick();
      listener();
    });
  }
  scheduleTick();
  return () => cancelTick();
}

/** The duration of the ride in progress. Its timer runs only while recording and visible. */
export function useLiveDurationSec(): number {
  const { clock, recorder } = useServices();
  const ride = useStore(recorder.store, (state) => state.ride);
  const isRecording = useStore(recorder.store, (state) => state.phase === 'recording');
  const isTicking = useIsScreenVisible() && isRecording;
  const subscribe = useCallback(
    (listener: () => void) => (isTicking ? subscribeToTicks(clock, listener) : () => undefined),
    [clock, isTicking],
  );
  return useSyncExternalStore(subscribe, () => (ride ? getDurationSec(ride, clock.getNowMs()) : 0));
}
