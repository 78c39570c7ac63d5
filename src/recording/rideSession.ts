import type { BoardService } from '../board/boardService.types';
import type { EndReason, StartSource } from '../db/enums';
import type { Clock } from '../device/clock';
import type { Haptics } from '../device/system';
import type { LocationService } from '../location/locationService.types';
import { createEmptyRide, type Pause, type Ride, type TrackPoint } from '../rides/ride';
import type { RideRepository } from '../rides/rideRepository';
import type { SettingsService } from '../settings/settingsService';
import { createActiveRide, type ActiveRide } from './activeRide';
import { createEndedRide, type RideWithTrack } from './endedRide';
import type { MachineEvent } from './machine/machine.types';
import type { TrackEvent } from './recorder.types';
import type { RideWriter } from './rideWriter';
import { settleUndecidedRides } from './undecidedRides';

/** Carries out the machine's events: holds the ride in progress and decides when to write it. */
interface RideSession {
  getRide(): Ride | null;
  handleEvent(event: MachineEvent): void;
  /** Continues a ride that the database holds. */
  continueRide(stored: RideWithTrack): void;
  setLastMovement(timeMs: number): void;
  sampleBoard(): void;
  /** Writes the batch once a crash would lose a full one, counting the filter's held fixes. */
  flushFullBatch(heldFixCount: number): void;
  flushBatch(): void;
  /** Drops the ride from memory without a write. */
  closeRide(): void;
}

export interface SessionDependencies {
  clock: Clock;
  haptics: Haptics;
  settings: SettingsService;
  rides: RideRepository;
  location: LocationService;
  board: Pick<BoardService, 'store' | 'getBoard'>;
  createId(): string;
}

const BATCH_POINT_COUNT = 10;

export function createRideSession(
  { clock, haptics, settings, rides, location, board, createId }: SessionDependencies,
  writer: RideWriter,
  onTrackEvent: (event: TrackEvent) => void,
): RideSession {
  let active: ActiveRide | null = null;
  let isGeoidHeightRequested = false;

  function sampleBoard(): void {
    active?.addBoardState(board.store.getState());
  }

  function flushBatch(): void {
    if (active) writer.writeRide({ ride: active.getRide(), points: active.points });
  }

  function openRide(recording: RideWithTrack): void {
    active = createActiveRide(recording);
    isGeoidHeightRequested = recording.ride.geoidHeightM !== null;
    sampleBoard();
    flushBatch();
    onTrackEvent({ type: 'reset', points: recording.points, pauses: recording.ride.pauses });
  }

  function closeRide(): void {
    active = null;
    onTrackEvent({ type: 'reset', points: [], pauses: [] });
  }

  function startRide(startSource: StartSource, startedAtMs: number): void {
    settleUndecidedRides(rides, settings.store.getState().healthOn);
    const utcOffsetMin = clock.getUtcOffsetMin(startedAtMs);
    const identity = { id: createId(), startSource, startedAtMs, utcOffsetMin };
    openRide({ ride: createEmptyRide({ ...identity, state: 'recording' }), points: [] });
    haptics.playHaptic('success');
  }

  function recordPoint(ride: ActiveRide, point: TrackPoint): void {
    ride.addPoint(point);
    sampleBoard();
    onTrackEvent({ type: 'append', point, pauses: ride.getRide().pauses });
    if (isGeoidHeightRequested || point.altM === null) return;
    isGeoidHeightRequested = true;
    void location.getGeoidHeightM().then((geoidHeightM) => ride.updateRide({ geoidHeightM }));
  }

  function changePauses(ride: ActiveRide, pauses: Pause[]): void {
    ride.updateRide({ pauses });
    sampleBoard();
    flushBatch();
    haptics.playHaptic('impact');
  }

  function endRide(ride: ActiveRide, endReason: EndReason, endedAtMs: number): void {
    const { riderWeightKg } = settings.store.getState();
    const recording = { ride: ride.getRide(), points: ride.points };
    closeRide();
    writer.writeRide(createEndedRide(recording, { endedAtMs, endReason, riderWeightKg }));
    // An automatic end has its own alert, which the rider can switch off.
    if (endReason === 'manual') haptics.playHaptic('success');
  }

  return {
    sampleBoard,
    flushBatch,
    closeRide,
    getRide: () => active?.getRide() ?? null,
    setLastMovement: (timeMs) => active?.updateRide({ endedAtMs: timeMs }),

    handleEvent(event) {
      if (event.type === 'started') return startRide(event.startSource, event.startedAtMs);
      if (!active) throw new Error(`Event ${event.type} arrived with no active ride`);
      if (event.type === 'pointRecorded') recordPoint(active, event.point);
      if (event.type === 'pausesChanged') changePauses(active, event.pauses);
      if (event.type === 'ended') endRide(active, event.endReason, event.endedAtMs);
    },

    continueRide(stored) {
      writer.markStored(stored);
      openRide(stored);
    },

    flushFullBatch(heldFixCount) {
      // After a failure the writer retries on its own schedule.
      if (!active || writer.hasFailure()) return;
      const batchSize = active.points.length - writer.getStoredPointCount(active.getRide().id);
      if (batchSize + heldFixCount >= BATCH_POINT_COUNT) flushBatch();
    },
  };
}
