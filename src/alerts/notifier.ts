export type NotificationAccess = 'undetermined' | 'granted' | 'denied';

export interface Alert {
  /** An alert replaces the previous one of its kind. */
  kind: 'lowBattery' | 'returnRange' | 'autoEnd' | 'charged';
  title: string;
  message: string;
}

export interface Notifier {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(): Promise<NotificationAccess>;
  showAlert(alert: Alert): Promise<void>;
}
