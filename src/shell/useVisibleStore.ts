import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Cancel } from '../device/clock';
import type { ReadonlyStore } from '../device/system';
import { useServices } from '../ServicesContext';

export function useIsScreenVisible(): boolean {
  const isForeground = useStore(useServices().lifecycle, (state) => state.isForeground);
  return useIsFocused() && isForeground;
}

function skipSubscription(): Cancel {
  return () => undefined;
}

/** Like `useStore`, but a fix renders nothing while the phone is locked or another tab is open. */
export function useVisibleStore<State, Slice>(
  store: ReadonlyStore<State>,
  selector: (state: State) => Slice,
): Slice {
  const subscribe = useIsScreenVisible() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
