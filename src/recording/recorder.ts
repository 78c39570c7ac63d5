import { createStore } from 'zustand/vanilla';

import { createDeadlineSlot } from '../device/deadlineSlot';
import { MINUTE_MS } from '../device/durations';
import type { AppLifecycle, SystemUi } from '../device/system';
import { getSavedRideFields, type Ride, type TrackPoint } from '../rides/ride';
import { isBoardMoving } from './boardLog';
import type { RideWithTrack } from './endedRide';
import { getNextTickAtMs, getTransition, IDLE_STATE } from './machine/machine';
import type { MachineInput, MachineRules, RideCommand } from './machine/machine.types';
import { createMonitoring } from './monitoring';
import type { Recorder, TrackEvent } from './recorder.types';
import { INITIAL_RECORDER_STATE, toRideFields } from './recorderState';
import { recoverInterruptedRides, restoreTimeline } from './recovery';
import { createRideSession, type SessionDependencies } from './rideSession';
import { createRideWriter } from './rideWriter';

interface Dependencies extends SessionDependencies {
  lifecycle: AppLifecycle;
  systemUi: SystemUi;
}

export function createRecorder(dependencies: Dependencies): Recorder {
  const { clock, lifecycle, systemUi, haptics, settings, rides, location, board } = dependencies;
  const store = createStore(() => INITIAL_RECORDER_STATE);
  const trackListeners = new Set<(event: TrackEvent) => void>();
  const tickSlot = createDeadlineSlot(clock, dispatchTick);
  const monitoring = createMonitoring(clock, dispatchTick);
  const writer = createRideWriter({
    rides,
    clock,
    hasBoard: (boardId) => board.getBoard(boardId) !== undefined,
    onEndedRideStored: (ride) => (summaryRideId = ride.id),
    onRetried: publishState,
  });
  const session = createRideSession(dependencies, writer, (event) => {
    trackListeners.forEach((listener) => listener(event));
  });
  let machineState = IDLE_STATE;
  let summaryRideId: string | null = null;

  function getRules(): MachineRules {
    const { autoEnd, autoEndMin } = settings.store.getState();
    const autoEndTimeoutMs = autoEnd ? autoEndMin * MINUTE_MS : null;
    return { canAutoStart: monitoring.isActive(), autoEndTimeoutMs };
  }

  function updateMonitoring(): void {
    const hasAccess = location.store.getState().access === 'granted';
    monitoring.updateConditions({
      isEnabled: settings.store.getState().autoStart && hasAccess,
      isForeground: lifecycle.getState().isForeground,
      isBoardConnected: board.store.getState().connection === 'connected',
      isRiding: machineState.timeline !== null,
    });
  }

  /** Brings GPS, the next tick and the store into line with the machine, in one store update. */
  function publishState(): void {
    const ride = session.getRide();
    if (ride) summaryRideId = null;
    updateMonitoring();
    location.setTracking(ride !== null || monitoring.isActive());
    tickSlot.setDeadline(getNextTickAtMs(machineState, getRules()));
    store.setState((previous) => ({
      ...toRideFields(ride, previous),
      isMonitoring: !ride && monitoring.isActive(),
      summaryRideId,
      hasStorageFailure: writer.hasFailure(),
    }));
  }

  function applyInput(input: MachineInput): void {
    const { state, events } = getTransition(machineState, input, getRules());
    machineState = state;
    if (state.timeline) session.setLastMovement(state.timeline.lastMovementAtMs);
    events.forEach(session.handleEvent);
  }

  function dispatchCommand(type: RideCommand): void {
    applyInput({ type, timeMs: clock.getNowMs() });
    publishState();
  }

  function dispatchTick(): void {
    updateMonitoring();
    dispatchCommand('tick');
  }

  function handlePoints(points: TrackPoint[], heldFixCount: number): void {
    for (const point of points) applyInput({ type: 'point', point });
    session.flushFullBatch(heldFixCount);
    publishState();
  }

  function handleBoardChange(): void {
    const isMoving = isBoardMoving(board.store.getState());
    applyInput({ type: 'boardMotion', isBoardMoving: isMoving, timeMs: clock.getNowMs() });
    session.sampleBoard();
    publishState();
  }

  function continueRide(stored: RideWithTrack): void {
    applyInput({ type: 'restore', timeline: restoreTimeline(stored), timeMs: clock.getNowMs() });
    session.continueRide(stored);
  }

  function findEndedRide(rideId: string | null): Ride | undefined {
    const ride = rideId === null ? undefined : rides.getRide(rideId);
    return ride?.state === 'ended' ? ride : undefined;
  }

  function dismissSummary(): void {
    summaryRideId = null;
    store.setState({ summaryRideId });
  }

  store.subscribe(({ phase }, previous) => {
    if (phase !== previous.phase) systemUi.setKeepAwake(phase === 'recording');
  });
  rides.store.subscribe(() => {
    if (summaryRideId !== null && !findEndedRide(summaryRideId)) dismissSummary();
  });

  return {
    store,
    dismissSummary,
    startRide: () => dispatchCommand('start'),
    pauseRide: () => dispatchCommand('pause'),
    resumeRide: () => dispatchCommand('resume'),
    endRide: () => dispatchCommand('end'),

    start() {
      const recovery = { rides, writer, settings: settings.store.getState() };
      const resumable = recoverInterruptedRides({ ...recovery, nowMs: clock.getNowMs() });
      if (resumable) continueRide(resumable);
      location.subscribeToPoints(handlePoints);
      location.store.subscribe(({ access }, previous) => {
        if (access !== previous.access) dispatchTick();
      });
      board.store.subscribe(handleBoardChange);
      settings.store.subscribe(dispatchTick);
      lifecycle.subscribe(({ isForeground }) => {
        if (!isForeground) session.flushBatch();
        dispatchTick();
      });
      handleBoardChange();
    },

    subscribeToTrack(listener) {
      trackListeners.add(listener);
      return () => void trackListeners.delete(listener);
    },

    resumeEndedRide() {
      const ride = findEndedRide(summaryRideId);
      if (!ride) return;
      const endedAtMs = Math.max(clock.getNowMs(), ride.endedAtMs);
      const pauses = [...ride.pauses, { startedAtMs: ride.endedAtMs, endedAtMs }];
      continueRide({ ride: { ...ride, pauses }, points: rides.getTrackPoints(ride.id) });
      haptics.playHaptic('impact');
      publishState();
    },

    saveRide(rideId) {
      const { healthOn } = settings.store.getState();
      if (findEndedRide(rideId)) rides.updateRide(rideId, getSavedRideFields(healthOn));
    },

    discardRide(rideId) {
      if (findEndedRide(rideId)) rides.deleteRide(rideId);
    },

    abortRide() {
      applyInput({ type: 'abort', timeMs: clock.getNowMs() });
      session.closeRide();
      writer.dropPendingWrites();
      summaryRideId = null;
      publishState();
    },
  };
}
