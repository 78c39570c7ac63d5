import { getBatteryTone } from '../board/batteryTone';
import type { BoardState } from '../board/boardService.types';
import type { UnitSystem } from '../db/enums';
import {
  formatLiveDistance,
  formatLiveSpeed,
  formatPercent,
  joinMeasurement,
} from '../format/measurements';
import { formatDuration, formatShortDuration } from '../format/time';
import type { LocationState } from '../location/locationService.types';
import type { RecorderState } from '../recording/recorder.types';
import { getDurationSec } from '../rides/ride';
import type { LockScreenContent } from './lockScreenDisplay';

export interface LockScreenInputs {
  recorder: Pick<RecorderState, 'phase' | 'ride' | 'distanceM' | 'isMonitoring'>;
  location: Pick<LocationState, 'signal' | 'speedMps'>;
  board: Pick<BoardState, 'connection' | 'batteryPct' | 'mode'>;
  units: UnitSystem;
}

const STALE_AFTER_MS = 90_000;

function getStatusDetail({ recorder, location, board }: LockScreenInputs): string | null {
  if (recorder.phase === 'recording' && location.signal === 'lost') return 'No GPS signal';
  return board.connection === 'lost' ? 'Board connection lost' : board.mode;
}

/** Returns null when there is nothing to show. Cheap enough to call for every fix. */
export function getStatus(inputs: LockScreenInputs): string | null {
  const { phase, isMonitoring } = inputs.recorder;
  if (phase === 'idle' && !isMonitoring) return null;
  const title = { idle: 'Ready to ride', recording: 'Recording', paused: 'Paused' }[phase];
  const detail = getStatusDetail(inputs);
  return detail ? `${title} · ${detail}` : title;
}

export function buildLockScreenContent(
  inputs: LockScreenInputs,
  nowMs: number,
): LockScreenContent | null {
  const status = getStatus(inputs);
  if (status === null) return null;

  const { recorder, location, board, units } = inputs;
  const isRecording = recorder.phase === 'recording';
  const speed = formatLiveSpeed(isRecording ? location.speedMps : null, units);
  const distance = formatLiveDistance(recorder.distanceM, units);
  const battery = formatPercent(board.batteryPct);
  const durationSec = recorder.ride ? getDurationSec(recorder.ride, nowMs) : 0;

  const summaryParts = recorder.ride
    ? [joinMeasurement(distance), formatShortDuration(durationSec)]
    : ['Recording starts when you ride off'];
  if (isRecording && location.speedMps !== null) summaryParts.unshift(joinMeasurement(speed));
  if (board.batteryPct !== null) summaryParts.push(`${joinMeasurement(battery)} battery`);

  return {
    phase: recorder.phase === 'idle' ? 'monitoring' : recorder.phase,
    status,
    speed: speed.value,
    speedUnit: speed.unit,
    distance: distance.value,
    distanceUnit: distance.unit,
    duration: formatDuration(durationSec),
    timerStartMs: isRecording ? nowMs - durationSec * 1000 : null,
    battery: battery.value,
    batteryTone: board.batteryPct === null ? null : getBatteryTone(board.batteryPct),
    summary: summaryParts.join(' · '),
    staleAtMs: nowMs + STALE_AFTER_MS,
  };
}
