import { createFixPipeline } from '../location/fixPipeline';
import type { Fix } from '../location/locationSource';
import { createEmptyRide, type Ride } from '../rides/ride';
import { createEndedRide, type RideWithTrack } from './endedRide';
import { isDuringPause } from './pauses';

interface RawRecording extends Pick<
  Ride,
  'id' | 'startSource' | 'startedAtMs' | 'endedAtMs' | 'utcOffsetMin' | 'pauses'
> {
  fixes: Fix[];
  riderWeightKg: number;
}

/** Runs fixes recorded elsewhere through the pipeline of a live ride. Returns an `ended` ride. */
export function buildRideFromFixes(recording: RawRecording): RideWithTrack {
  const { id, startSource, startedAtMs, endedAtMs, utcOffsetMin, pauses } = recording;
  const pipeline = createFixPipeline();
  const points = recording.fixes
    .flatMap((fix) => pipeline.addFix(fix))
    .filter(({ timeMs }) => timeMs >= startedAtMs && !isDuringPause(timeMs, pauses));
  const ride = createEmptyRide({ id, state: 'recording', startedAtMs, utcOffsetMin, startSource });
  return createEndedRide(
    { ride: { ...ride, pauses }, points },
    { endedAtMs, endReason: 'manual', riderWeightKg: recording.riderWeightKg },
  );
}
