import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, HapticKind, Haptics, SystemUi } from '../../src/device/system';

export interface FakeLifecycle extends AppLifecycle {
  setIsForeground(isForeground: boolean): void;
  killProcess(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  let store = createStore(() => ({ isForeground: true }));
  return {
    getState: () => store.getState(),
    getInitialState: () => store.getInitialState(),
    subscribe: (listener) => store.subscribe(listener),
    setIsForeground(isForeground) {
      if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
    },
    killProcess() {
      store = createStore(() => ({ isForeground: true }));
    },
  };
}

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playHaptic: (kind) => void playedKinds.push(kind) };
}

export interface FakeSystemUi extends SystemUi {
  /** `app-settings:` stands for the app's page in the system settings. */
  openedUrls: string[];
  isKeptAwake: boolean;
}

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    openedUrls: [],
    isKeptAwake: false,
    accessibility: createStore(() => ({ isReduceTransparencyOn: false })),
    openSettings: () => systemUi.openUrl('app-settings:'),
    openUrl: (url) => void systemUi.openedUrls.push(url),
    setColorScheme: () => {},
    setKeepAwake(isEnabled) {
      systemUi.isKeptAwake = isEnabled;
    },
  };
  return systemUi;
}
