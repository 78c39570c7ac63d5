import { MINUTE_MS } from '../device/durations';
import type { RideRepository } from '../rides/rideRepository';
import type { Settings } from '../settings/settingsService';
import { createEndedRide, type RideWithTrack } from './endedRide';
import type { RideTimeline } from './machine/machine.types';
import { addMovement, addPoint, createTimeline, getLastActivityAtMs } from './machine/timeline';
import { isPaused } from './pauses';
import type { RideWriter } from './rideWriter';

interface Dependencies {
  rides: RideRepository;
  writer: RideWriter;
  settings: Settings;
  nowMs: number;
}

/** Rebuilds the machine's view of a stored ride. */
export function restoreTimeline({ ride, points }: RideWithTrack): RideTimeline {
  const timeline = points.reduce(addPoint, createTimeline(ride.startedAtMs, ride.pauses));
  // Until a ride ends, `endedAtMs` holds its last movement, including that of the board.
  return addMovement(timeline, ride.endedAtMs);
}

function isResumable(timeline: RideTimeline, { settings, nowMs }: Dependencies): boolean {
  const lastActivityAtMs = Math.max(getLastActivityAtMs(timeline), timeline.lastMovementAtMs);
  return isPaused(timeline.pauses) || nowMs - lastActivityAtMs <= settings.autoEndMin * MINUTE_MS;
}

/** Ends the rides that a crash interrupted too long ago. Returns the one to continue, if any. */
export function recoverInterruptedRides(dependencies: Dependencies): RideWithTrack | null {
  const { rides, writer, settings } = dependencies;
  let resumable: RideWithTrack | null = null;
  for (const ride of rides.listRidesInStates(['recording', 'paused'])) {
    const stored = { ride, points: rides.getTrackPoints(ride.id) };
    const timeline = restoreTimeline(stored);
    if (!resumable && isResumable(timeline, dependencies)) {
      resumable = stored;
      continue;
    }
    const ending = { endedAtMs: timeline.lastMovementAtMs, riderWeightKg: settings.riderWeightKg };
    writer.markStored(stored);
    writer.writeRide(createEndedRide(stored, { ...ending, endReason: 'recovery' }));
  }
  return resumable;
}
