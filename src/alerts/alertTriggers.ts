import { formatDistance, joinMeasurement } from '../format/measurements';
import { describeReturnWarning } from '../range/returnRange';
import type { RoundTripService } from '../range/roundTripService';
import type { RideRepository } from '../rides/rideRepository';
import { type BatteryAlertSources, subscribeToBatteryAlerts } from './batteryAlerts';
import type { Alert } from './notifier';

export interface AlertSources extends BatteryAlertSources {
  rides: RideRepository;
  roundTrip: RoundTripService;
}

/** Reports every event that has an alert, whatever its switch says. */
export function subscribeToAlerts(sources: AlertSources, listener: (alert: Alert) => void): void {
  const { settings, rides, recorder, roundTrip } = sources;
  subscribeToBatteryAlerts(sources, listener);

  roundTrip.store.subscribe(({ warning, crossingCount }, previous) => {
    if (!warning || crossingCount === previous.crossingCount) return;
    const { units } = settings.store.getState();
    listener({ kind: 'returnRange', ...describeReturnWarning(warning, units) });
  });

  recorder.store.subscribe(({ summaryRideId }, previous) => {
    if (summaryRideId === null || summaryRideId === previous.summaryRideId) return;
    const ride = rides.getRide(summaryRideId);
    if (ride?.endReason !== 'inactivity') return;
    const distance = joinMeasurement(
      formatDistance(ride.distanceM, settings.store.getState().units),
    );
    const message = `You rode ${distance}. Open Camber to save or resume it.`;
    listener({ kind: 'autoEnd', title: 'Ride ended', message });
  });
}
