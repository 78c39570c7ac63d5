import type { StoreApi } from 'zustand/vanilla';

import type { ThemePreference, UnitSystem } from '../db/enums';

/** The side of a zustand store that consumers see. Only the owning service writes to it. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type AppLifecycle = ReadonlyStore<{ isForeground: boolean }>;

export interface DeviceLocale {
  defaultUnits: UnitSystem;
  uses24HourClock: boolean;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

export interface SystemUi {
  accessibility: ReadonlyStore<{ isReduceTransparencyOn: boolean }>;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  openUrl(url: string): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the theme to what the system draws: keyboard, share sheet and dialogs. */
  setColorScheme(theme: ThemePreference): void;
}
