import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';
import { uses24HourClock, usesMetricSystem } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';

import type { TimeSource } from '../device/clock';
import type { AppLifecycle, DeviceLocale, SystemUi } from '../device/system';

const KEEP_AWAKE_TAG = 'ride';

export const systemTime: TimeSource = {
  getNowMs: Date.now,
  getUtcOffsetMin: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** iOS reports `inactive` under a permission prompt, which counts as the foreground. */
export function createAppLifecycle(): AppLifecycle {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (status) => {
    const isForeground = status !== 'background';
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
  });
  return store;
}

export function getDeviceLocale(): DeviceLocale {
  return {
    defaultUnits: usesMetricSystem() ? 'metric' : 'imperial',
    uses24HourClock: uses24HourClock(),
  };
}

export function createSystemUi(): SystemUi {
  const accessibility = createStore(() => ({ isReduceTransparencyOn: false }));
  const setReduceTransparency = (isReduceTransparencyOn: boolean): void =>
    accessibility.setState({ isReduceTransparencyOn });
  AccessibilityInfo.isReduceTransparencyEnabled().then(setReduceTransparency, console.warn);
  AccessibilityInfo.addEventListener('reduceTransparencyChanged', setReduceTransparency);

  return {
    accessibility,
    openSettings: () => void Linking.openSettings().catch(console.warn),
    openUrl: (url) => void Linking.openURL(url).catch(console.warn),
    setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
    setKeepAwake(isEnabled) {
      const applyKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      applyKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
    },
  };
}
