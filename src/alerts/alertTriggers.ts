import type { BoardService } from '../board/boardService.types';
import { formatDistance, formatRange, joinMeasurement } from '../format/measurements';
import { getPackKey } from '../range/packSamples';
import type { RangeService } from '../range/rangeService.types';
import { getRangeM } from '../range/rangeTable';
import { describeReturnWarning } from '../range/returnRange';
import type { RoundTripService } from '../range/roundTripService';
import type { Recorder } from '../recording/recorder.types';
import type { RideRepository } from '../rides/rideRepository';
import type { SettingsService } from '../settings/settingsService';
import { createChargedDetector, createLowBatteryDetector } from './batteryCrossings';
import type { Alert } from './notifier';

export interface AlertSources {
  settings: SettingsService;
  rides: RideRepository;
  board: BoardService;
  range: RangeService;
  recorder: Recorder;
  roundTrip: RoundTripService;
}

type AlertListener = (alert: Alert) => void;

const LOW_BATTERY_LEVELS_PCT = [20, 10];

function describeRemainingRange({ settings, board, range }: AlertSources): string {
  const { batteryPct, mode } = board.store.getState();
  const { estimate } = range.store.getState();
  if (batteryPct === null || mode === null || !estimate) return 'Range unknown.';
  const rangeM = getRangeM(estimate.baseRangeM, batteryPct, mode);
  return `About ${joinMeasurement(formatRange(rangeM, settings.store.getState().units))} in ${mode}.`;
}

function subscribeToBatteryAlerts(sources: AlertSources, listener: AlertListener): void {
  const { settings, board } = sources;
  let lowBatteryDetectors = LOW_BATTERY_LEVELS_PCT.map(createLowBatteryDetector);
  let detectCharged = createChargedDetector(settings.store.getState().chargedAlertPct);

  settings.store.subscribe(({ chargedAlertPct }, previous) => {
    if (chargedAlertPct === previous.chargedAlertPct) return;
    detectCharged = createChargedDetector(chargedAlertPct);
  });

  board.store.subscribe((state, previous) => {
    const { batteryPct, isCharging } = state;
    if (getPackKey(state.board) !== getPackKey(previous.board)) {
      lowBatteryDetectors = LOW_BATTERY_LEVELS_PCT.map(createLowBatteryDetector);
      detectCharged = createChargedDetector(settings.store.getState().chargedAlertPct);
    }
    const hasChanged = batteryPct !== previous.batteryPct || isCharging !== previous.isCharging;
    if (batteryPct === null || !hasChanged) return;

    const reading = { batteryPct, isCharging: isCharging === true };
    // Every detector sees every reading, so a drop past both levels alerts once.
    if (lowBatteryDetectors.map((detect) => detect(reading)).includes(true)) {
      const title = `Battery at ${batteryPct} %`;
      listener({ kind: 'lowBattery', title, message: describeRemainingRange(sources) });
    }
    if (detectCharged(reading)) {
      const title = `Charged to ${batteryPct} %`;
      listener({ kind: 'charged', title, message: describeRemainingRange(sources) });
    }
  });
}

/** Reports every event that has an alert, whatever its switch says. */
export function subscribeToAlerts(sources: AlertSources, listener: AlertListener): void {
  const { settings, rides, recorder, roundTrip } = sources;
  subscribeToBatteryAlerts(sources, listener);

  roundTrip.store.subscribe(({ warning }, previous) => {
    if (!warning || previous.warning) return;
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
