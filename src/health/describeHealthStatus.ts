import type { Ride } from '../rides/ride';
import type { HealthAccess } from './healthService';
import { listPartNames } from './listPartNames';
import { isTooLongForWorkout, MAX_WORKOUT_HOURS } from './workout';

interface HealthStatusDescription {
  kind: 'synced' | 'pending' | 'warning' | 'off';
  title: string;
  message?: string;
  /** The label of the button that writes the workout. */
  writeLabel?: string;
  hasSettingsLink?: boolean;
}

interface HealthContext {
  storeName: string;
  access: HealthAccess;
  isLoggingOn: boolean;
}

type RideHealth = Pick<Ride, 'healthStatus' | 'healthOmissions' | 'startedAtMs' | 'endedAtMs'>;

function describeSyncedRide(ride: RideHealth, context: HealthContext): HealthStatusDescription {
  const title = `Saved to ${context.storeName}`;
  if (ride.healthOmissions.length === 0) return { kind: 'synced', title };
  const omittedNames = listPartNames(ride.healthOmissions);
  return {
    kind: 'synced',
    title,
    message: `Without ${omittedNames}, which Camber wasn't allowed to write.`,
    ...(context.isLoggingOn && {
      writeLabel: 'Save again',
      hasSettingsLink: context.access !== 'granted',
    }),
  };
}

export function describeHealthStatus(
  ride: RideHealth,
  context: HealthContext,
): HealthStatusDescription {
  const { storeName, access, isLoggingOn } = context;
  if (ride.healthStatus === 'synced') return describeSyncedRide(ride, context);
  if (ride.healthStatus === 'pending') return { kind: 'pending', title: `Saving to ${storeName}…` };

  const title = `Not saved to ${storeName}`;
  if (access === 'unavailable') {
    return { kind: 'off', title, message: `${storeName} isn't available on this phone.` };
  }
  if (!isLoggingOn) return { kind: 'off', title, message: 'Health logging is off in Settings.' };
  if (isTooLongForWorkout(ride)) {
    const message = `A workout can't span more than ${MAX_WORKOUT_HOURS} hours, pauses included.`;
    return { kind: 'off', title, message };
  }

  switch (ride.healthStatus) {
    case 'off':
      return { kind: 'off', title, writeLabel: `Save to ${storeName}` };
    case 'denied':
      return {
        kind: 'warning',
        title: `${storeName} access denied`,
        message: 'Your ride is saved. Allow Camber to write workouts, and it will be added.',
        writeLabel: 'Try again',
        hasSettingsLink: true,
      };
    case 'failed':
      return {
        kind: 'warning',
        title: `Couldn't save to ${storeName}`,
        message: 'Your ride is saved. Trying again never adds a second workout.',
        writeLabel: 'Try again',
      };
  }
}
