import type { EndReason, StartSource } from '../../db/enums';
import type { TrackPoint } from '../../rides/ride';
import { isPaused } from '../pauses';
import { getAutoEndAtMs, hasEndedInSignalLoss } from './autoEnd';
import { addRecentPoint, findAutoStartMs, getBoardStartAtMs, isRiderMoving } from './autoStart';
import type {
  MachineInput,
  MachineRules,
  MachineState,
  RideTimeline,
  Transition,
} from './machine.types';
import {
  addMovement,
  addPoint,
  createTimeline,
  getManualEndMs,
  isPointInRide,
  setPaused,
} from './timeline';

export const IDLE_STATE: MachineState = {
  timeline: null,
  recentPoints: [],
  isAutoStartArmed: true,
  boardMovingSinceMs: null,
};

function startRide(state: MachineState, startSource: StartSource, startedAtMs: number): Transition {
  const triggerPoints = state.recentPoints.filter(({ timeMs }) => timeMs >= startedAtMs);
  const points = startSource === 'auto' ? triggerPoints : [];
  const timeline = points.reduce(addPoint, createTimeline(startedAtMs, []));
  return {
    state: { ...state, timeline },
    events: [
      { type: 'started', startSource, startedAtMs },
      ...points.map((point) => ({ type: 'pointRecorded' as const, point })),
    ],
  };
}

function endRide(state: MachineState, endReason: EndReason, endedAtMs: number): Transition {
  const isAutoStartArmed = endReason === 'inactivity' || !isRiderMoving(state);
  return {
    state: { ...state, timeline: null, isAutoStartArmed },
    events: [{ type: 'ended', endReason, endedAtMs }],
  };
}

function applyPoint(state: MachineState, point: TrackPoint): Transition {
  const { timeline } = state;
  const updated = { ...state, recentPoints: addRecentPoint(state.recentPoints, point) };
  if (!timeline || !isPointInRide(timeline, point)) return { state: updated, events: [] };
  return {
    state: { ...updated, timeline: addPoint(timeline, point) },
    events: [{ type: 'pointRecorded', point }],
  };
}

function applyBoardMotion(state: MachineState, isBoardMoving: boolean, timeMs: number): Transition {
  const { timeline, boardMovingSinceMs } = state;
  const isMovement = isBoardMoving || boardMovingSinceMs !== null;
  const isRecording = timeline && !isPaused(timeline.pauses);
  return {
    state: {
      ...state,
      timeline: isRecording && isMovement ? addMovement(timeline, timeMs) : timeline,
      boardMovingSinceMs: isBoardMoving ? (boardMovingSinceMs ?? timeMs) : null,
    },
    events: [],
  };
}

function applyTimeline(state: MachineState, timeline: RideTimeline): Transition {
  if (timeline === state.timeline) return { state, events: [] };
  const events = [{ type: 'pausesChanged' as const, pauses: timeline.pauses }];
  return { state: { ...state, timeline }, events };
}

function applyInput(state: MachineState, input: MachineInput): Transition {
  const { timeline } = state;
  const unchanged = { state, events: [] };
  switch (input.type) {
    case 'point':
      return applyPoint(state, input.point);
    case 'boardMotion':
      return applyBoardMotion(state, input.isBoardMoving, input.timeMs);
    case 'start':
      return timeline ? unchanged : startRide(state, 'manual', input.timeMs);
    case 'pause':
    case 'resume':
      if (!timeline) return unchanged;
      return applyTimeline(state, setPaused(timeline, input.type === 'pause', input.timeMs));
    case 'end':
      return timeline
        ? endRide(state, 'manual', getManualEndMs(timeline, input.timeMs))
        : unchanged;
    case 'restore':
      return { state: { ...state, timeline: input.timeline }, events: [] };
    case 'abort':
      return { state: { ...state, timeline: null, isAutoStartArmed: false }, events: [] };
    case 'tick':
      return unchanged;
  }
}

/** Runs before the input, because a suspended timer can leave the deadline in the past. */
function applyAutoEnd(state: MachineState, input: MachineInput, rules: MachineRules): Transition {
  const isDue =
    getInputTimeMs(input) >= (getAutoEndAtMs(state, rules) ?? Infinity) ||
    (input.type === 'point' && hasEndedInSignalLoss(state, rules, input.point));
  if (!state.timeline || !isDue) return { state, events: [] };
  return endRide(state, 'inactivity', state.timeline.lastMovementAtMs);
}

function applyAutoStart(state: MachineState, input: MachineInput, rules: MachineRules): Transition {
  if (!state.isAutoStartArmed) {
    return { state: { ...state, isAutoStartArmed: !isRiderMoving(state) }, events: [] };
  }
  const startedAtMs = findAutoStartMs(state, rules, getInputTimeMs(input));
  return startedAtMs === null ? { state, events: [] } : startRide(state, 'auto', startedAtMs);
}

function getInputTimeMs(input: MachineInput): number {
  return input.type === 'point' ? input.point.timeMs : input.timeMs;
}

export function getTransition(
  state: MachineState,
  input: MachineInput,
  rules: MachineRules,
): Transition {
  const autoEnd = applyAutoEnd(state, input, rules);
  const applied = applyInput(autoEnd.state, input);
  const autoStart = applyAutoStart(applied.state, input, rules);
  return {
    state: autoStart.state,
    events: [...autoEnd.events, ...applied.events, ...autoStart.events],
  };
}

/** When the machine needs a `tick` input if no other input arrives, or null. */
export function getNextTickAtMs(state: MachineState, rules: MachineRules): number | null {
  return getAutoEndAtMs(state, rules) ?? getBoardStartAtMs(state, rules);
}
