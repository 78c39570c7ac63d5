import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../device/system';
import type { Services } from '../services';

interface LaunchState {
  services: Services | null;
  hasFailed: boolean;
}

export interface Launch {
  store: ReadonlyStore<LaunchState>;
  retry(): void;
}

/** Starts the services outside React, so that a ride outlives every screen. */
export function startLaunch(start: () => Promise<Services>): Launch {
  const store = createStore<LaunchState>(() => ({ services: null, hasFailed: false }));

  function attemptLaunch(): void {
    store.setState({ hasFailed: false });
    start().then(
      (services) => store.setState({ services }),
      (error: unknown) => {
        console.warn('Starting the services failed', error);
        store.setState({ hasFailed: true });
      },
    );
  }

  attemptLaunch();
  return { store, retry: attemptLaunch };
}
