import { CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT } from '../board/batteryTone';
import type { BoardService } from '../board/boardService.types';
import type { Database } from '../db/database';
import { formatRange, joinMeasurement } from '../format/measurements';
import { getPackKey } from '../range/packSamples';
import type { RangeService } from '../range/rangeService.types';
import { getRemainingRangeM } from '../range/rangeTable';
import type { Recorder } from '../recording/recorder.types';
import type { SettingsService } from '../settings/settingsService';
import { createAlertLatch } from './alertLatch';
import {
  type ArmedState,
  type BatteryReading,
  detectCharged,
  detectLowBattery,
} from './batteryCrossings';
import type { Alert } from './notifier';

export interface BatteryAlertSources {
  database: Database;
  settings: SettingsService;
  board: BoardService;
  range: RangeService;
  recorder: Recorder;
}

/** Returns true for the one reading that crosses the detector's level. */
type CrossingDetector = (reading: BatteryReading, isNewPack: boolean) => boolean;

function createLowBatteryDetector(
  { database, board, recorder }: BatteryAlertSources,
  levelPct: number,
): CrossingDetector {
  const latch = createAlertLatch(database, `lowBattery${levelPct}`);
  let isArmed = restoreArmedState();

  /** A ride that resumes at launch continues from the last reading before the crash. */
  function restoreArmedState(): ArmedState {
    const { ride } = recorder.store.getState();
    const lastBatteryPct = board.store.getState().board?.lastBatteryPct ?? null;
    if (!ride || lastBatteryPct === null) return null;
    return lastBatteryPct > levelPct && !latch.hasFired(ride.id);
  }

  return (reading, isNewPack) => {
    const crossing = detectLowBattery(levelPct, isNewPack ? null : isArmed, reading);
    isArmed = crossing.isArmed;
    const { ride } = recorder.store.getState();
    if (ride) latch.setHasFired(ride.id, !isArmed);
    return crossing.hasCrossed;
  };
}

function createChargedDetector({ settings }: BatteryAlertSources): CrossingDetector {
  let isArmed: ArmedState = null;
  let previous: BatteryReading | null = null;

  settings.store.subscribe(({ chargedAlertPct }, previousSettings) => {
    if (!previous || chargedAlertPct === previousSettings.chargedAlertPct) return;
    isArmed = previous.batteryPct < chargedAlertPct;
  });

  return (reading, isNewPack) => {
    // A full pack can report the end of charging just before its last percent.
    const isCharging = reading.isCharging || previous?.isCharging === true;
    const levelPct = settings.store.getState().chargedAlertPct;
    const crossing = detectCharged(levelPct, isNewPack ? null : isArmed, {
      ...reading,
      isCharging,
    });
    isArmed = crossing.isArmed;
    previous = reading;
    return crossing.hasCrossed;
  };
}

function describeRemainingRange({ settings, board, range }: BatteryAlertSources): string {
  const { batteryPct, mode } = board.store.getState();
  const rangeM = getRemainingRangeM(range.store.getState().estimate, { batteryPct, mode });
  if (rangeM === null) return 'Range unknown.';
  return `About ${joinMeasurement(formatRange(rangeM, settings.store.getState().units))} in ${mode}.`;
}

export function subscribeToBatteryAlerts(
  sources: BatteryAlertSources,
  listener: (alert: Alert) => void,
): void {
  const lowBatteryDetectors = [LOW_BATTERY_PCT, CRITICAL_BATTERY_PCT].map((levelPct) =>
    createLowBatteryDetector(sources, levelPct),
  );
  const chargedDetector = createChargedDetector(sources);
  let packKey = getPackKey(sources.board.store.getState().board);

  sources.board.store.subscribe(({ board, batteryPct, isCharging }, previous) => {
    const hasChanged = batteryPct !== previous.batteryPct || isCharging !== previous.isCharging;
    if (batteryPct === null || !hasChanged) return;
    const reading = { batteryPct, isCharging: isCharging === true };
    const isNewPack = getPackKey(board) !== packKey;
    packKey = getPackKey(board);

    // Every detector sees every reading, so a drop past both levels alerts once.
    if (lowBatteryDetectors.map((detect) => detect(reading, isNewPack)).includes(true)) {
      const title = `Battery at ${batteryPct} %`;
      listener({ kind: 'lowBattery', title, message: describeRemainingRange(sources) });
    }
    if (chargedDetector(reading, isNewPack)) {
      const title = `Charged to ${batteryPct} %`;
      listener({ kind: 'charged', title, message: describeRemainingRange(sources) });
    }
  });
}
