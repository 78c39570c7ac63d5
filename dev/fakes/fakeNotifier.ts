import type { Alert, NotificationAccess, Notifier } from '../../src/alerts/notifier';

export interface FakeNotifier extends Notifier {
  shownAlerts: Alert[];
  getRequestCount(): number;
  setAccess(access: NotificationAccess): void;
}

export function createFakeNotifier(): FakeNotifier {
  const shownAlerts: Alert[] = [];
  let access: NotificationAccess = 'undetermined';
  let requestCount = 0;

  return {
    shownAlerts,
    getRequestCount: () => requestCount,
    getAccess: async () => access,

    setAccess(changedAccess) {
      access = changedAccess;
    },

    async requestAccess() {
      requestCount += 1;
      if (access === 'undetermined') access = 'granted';
      return access;
    },

    async showAlert(alert) {
      if (access === 'granted') shownAlerts.push(alert);
    },
  };
}
