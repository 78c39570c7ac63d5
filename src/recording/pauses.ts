import type { Pause, TrackPoint } from '../rides/ride';

export function isPaused(pauses: Pause[]): boolean {
  return pauses.at(-1)?.endedAtMs === null;
}

export function isDuringPause(timeMs: number, pauses: Pause[]): boolean {
  return pauses.some(
    (pause) => pause.startedAtMs < timeMs && timeMs < (pause.endedAtMs ?? Infinity),
  );
}

export function isAcrossPause(from: TrackPoint, to: TrackPoint, pauses: Pause[]): boolean {
  return pauses.some(({ startedAtMs }) => from.timeMs <= startedAtMs && startedAtMs < to.timeMs);
}

/** Returns the pauses that began before `timeMs`, none of them ending after it. */
export function clipPauses(pauses: Pause[], timeMs: number): Pause[] {
  return pauses
    .filter(({ startedAtMs }) => startedAtMs < timeMs)
    .map((pause) => ({ ...pause, endedAtMs: Math.min(pause.endedAtMs ?? timeMs, timeMs) }));
}
