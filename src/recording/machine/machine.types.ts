import type { EndReason, StartSource } from '../../db/enums';
import type { Pause, TrackPoint } from '../../rides/ride';

/** What the machine knows about the ride in progress. It is paused if its last pause is open. */
export interface RideTimeline {
  startedAtMs: number;
  pauses: Pause[];
  lastPoint: TrackPoint | null;
  /** The start of the ride until the rider moves. */
  lastMovementAtMs: number;
}

export interface MachineState {
  /** Null while idle. */
  timeline: RideTimeline | null;
  /** The points of the last few seconds, which an automatic start includes. */
  recentPoints: TrackPoint[];
  /** False from an End on the move until the rider stops. */
  isAutoStartArmed: boolean;
  /** Null while the board reports no motion. */
  boardMovingSinceMs: number | null;
}

export interface MachineRules {
  canAutoStart: boolean;
  /** Null when auto-end is off. */
  autoEndTimeoutMs: number | null;
}

/** `tick` carries nothing but the time. */
export type RideCommand = 'start' | 'pause' | 'resume' | 'end' | 'abort' | 'tick';

export type MachineInput =
  | { type: 'point'; point: TrackPoint }
  | { type: 'boardMotion'; isBoardMoving: boolean; timeMs: number }
  | { type: RideCommand; timeMs: number }
  | { type: 'restore'; timeline: RideTimeline; timeMs: number };

export type MachineEvent =
  | { type: 'started'; startSource: StartSource; startedAtMs: number }
  | { type: 'pointRecorded'; point: TrackPoint }
  | { type: 'pausesChanged'; pauses: Pause[] }
  | { type: 'ended'; endReason: EndReason; endedAtMs: number };

export interface Transition {
  state: MachineState;
  events: MachineEvent[];
}
