/** Keep in step with `RideActivityAttributes.ContentState` in Swift. */
export interface LockScreenContent {
  phase: 'monitoring' | 'recording' | 'paused';
  /** For example "Recording · Pro". */
  status: string;
  speed: string;
  speedUnit: string;
  distance: string;
  distanceUnit: string;
  /** For example "7:12". It shows while `timerStartMs` is null. */
  duration: string;
  /** While recording, the instant from which the system counts the duration by itself. */
  timerStartMs: number | null;
  /** The percentage, or a dash. */
  battery: string;
  /** Null while the battery level is unknown. */
  batteryTone: 'success' | 'warning' | 'danger' | null;
  /** The same values as one line, for a notification and for screen readers. */
  summary: string;
  /** Without an update by then, the app has stopped and the values are out of date. */
  staleAtMs: number;
}

/** A Live Activity on iOS, and the location session's notification on Android. */
export interface LockScreenDisplay {
  /** Starts or updates the display. iOS rejects a start while the app is in the background. */
  showContent(content: LockScreenContent): Promise<void>;
  /** Also removes what an earlier process left behind. */
  hideContent(): Promise<void>;
}
