import { RIDE_MODES, type RideMode } from '../db/enums';
import type { BoardState, ControlSupport } from './boardService.types';
import { isKnownFirmware } from './protocol/firmware';

/** Why a control cannot be used. The screen and the commands apply the same rules. */
export type ControlLock = 'disconnected' | 'unknownBoard' | 'absent' | 'readOnly';

type ControlState = Pick<
  BoardState,
  'connection' | 'board' | 'modeCount' | 'modeSupport' | 'lightsSupport'
>;

const MAX_MODE_CHANGE_SPEED_MPS = 1;

/** The protocol is documented only for the supported models on known firmware. */
export function isKnownBoard(board: BoardState['board']): boolean {
  return board !== null && board.model !== null && isKnownFirmware(board.firmware);
}

function getControlLock(state: ControlState, support: ControlSupport | null): ControlLock | null {
  if (state.connection !== 'connected' || support === null) return 'disconnected';
  if (!isKnownBoard(state.board)) return 'unknownBoard';
  return support === 'writable' ? null : support;
}

export function getLightsLock(state: ControlState): ControlLock | null {
  return getControlLock(state, state.lightsSupport);
}

export function getModeLock(state: ControlState, mode: RideMode): ControlLock | null {
  const lock = getControlLock(state, state.modeSupport);
  if (lock === 'absent') return 'readOnly';
  if (lock) return lock;
  // Without the count, no mode index is known to be valid.
  if (state.modeCount === null) return 'readOnly';
  return RIDE_MODES.indexOf(mode) < state.modeCount ? null : 'absent';
}

/** `gpsSpeedMps` is null unless the last fix is recent. */
export function isTooFastForModeChange(
  boardSpeedMps: number | null,
  gpsSpeedMps: number | null,
): boolean {
  return (boardSpeedMps ?? gpsSpeedMps ?? 0) > MAX_MODE_CHANGE_SPEED_MPS;
}
