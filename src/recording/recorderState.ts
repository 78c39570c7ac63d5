import { shallow } from 'zustand/vanilla/shallow';

import type { Ride } from '../rides/ride';
import type { RecorderState } from './recorder.types';

type RideFields = Pick<RecorderState, 'phase' | 'ride' | 'distanceM' | 'elevGainM'>;

const NO_RIDE: RideFields = { phase: 'idle', ride: null, distanceM: 0, elevGainM: 0 };

export const INITIAL_RECORDER_STATE: RecorderState = {
  ...NO_RIDE,
  isMonitoring: false,
  summaryRideId: null,
  hasStorageFailure: false,
};

/** The store's fields for `ride`. Keeps `previous.ride` if it is equal, to spare a re-render. */
export function toRideFields(ride: Ride | null, previous: RecorderState): RideFields {
  if (!ride) return NO_RIDE;
  const { id, startedAtMs, startSource, pauses, distanceM, elevGainM } = ride;
  const identity = { id, startedAtMs, startSource, pauses };
  return {
    phase: ride.state === 'paused' ? 'paused' : 'recording',
    ride: shallow(identity, previous.ride) ? previous.ride : identity,
    distanceM,
    elevGainM,
  };
}
