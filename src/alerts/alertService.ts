import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, Haptics, ReadonlyStore } from '../device/system';
import { subscribeToAlerts, type AlertSources } from './alertTriggers';
import type { NotificationAccess, Notifier } from './notifier';

export interface AlertService {
  store: ReadonlyStore<{ access: NotificationAccess }>;
  start(): void;
}

interface Dependencies extends AlertSources {
  notifier: Notifier;
  haptics: Haptics;
  lifecycle: AppLifecycle;
}

export function createAlertService(dependencies: Dependencies): AlertService {
  const { settings, board, notifier, haptics, lifecycle } = dependencies;
  const store = createStore<{ access: NotificationAccess }>(() => ({ access: 'undetermined' }));
  let hasRequestedAccess = false;

  /** True once an alert that is switched on could fire. */
  function isAccessNeeded(): boolean {
    const current = settings.store.getState();
    const isConnected = board.store.getState().connection === 'connected';
    return (
      (current.lowBatteryAlert && isConnected) ||
      (current.returnRangeAlert && current.roundTrip) ||
      (current.autoEndAlert && current.autoEnd) ||
      current.chargedAlert
    );
  }

  function publishAccess(request: Promise<NotificationAccess>): void {
    request.then(
      (access) => store.setState({ access }),
      (error: unknown) => console.warn('Reading the notification permission failed', error),
    );
  }

  function requestAccessIfNeeded(): void {
    if (hasRequestedAccess || !lifecycle.getState().isForeground || !isAccessNeeded()) return;
    hasRequestedAccess = true;
    publishAccess(notifier.requestAccess());
  }

  return {
    store,

    start() {
      subscribeToAlerts(dependencies, (alert) => {
        if (!settings.store.getState()[`${alert.kind}Alert`]) return;
        haptics.playHaptic(alert.kind === 'charged' ? 'success' : 'warning');
        notifier
          .showAlert(alert)
          .catch((error: unknown) => console.warn(`Showing the ${alert.kind} alert failed`, error));
      });
      settings.store.subscribe(requestAccessIfNeeded);
      board.store.subscribe(requestAccessIfNeeded);
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground && hasRequestedAccess) publishAccess(notifier.getAccess());
        requestAccessIfNeeded();
      });
      requestAccessIfNeeded();
    },
  };
}
