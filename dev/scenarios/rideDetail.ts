import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type Ride,
  type TrackPoint,
} from '../../src/rides/ride';
import type { DevContext } from '../devContext';
import type { FakeHealthSink } from '../fakes/fakeHealthSink';
import { flushPromises } from '../fakes/fakeTime';
import { pairBoard } from '../pairBoard';
import { insertSampleRide } from '../sampleRides';
import type { Scenario } from './scenario';

const RIDE_ID = '00000000-0000-4000-a000-000000000001';
const PATH = `/rides/${RIDE_ID}`;

const LONGEST_NAME = 'Sunday morning along the river to the old market and back up';
const LONGEST_NOTES = (
  'Fresh tarmac from the bridge to the university, then wet leaves on every corner. ' +
  'The new bushings feel much calmer above 30 km/h. '
).repeat(4);

function insertRide({ services }: DevContext, changes: Partial<Ride> = {}): Ride {
  return insertSampleRide(services, { id: RIDE_ID, ...changes });
}

/** Stores the ride again with the points that `transformPoints` returns. */
function insertRideWithTrack(
  context: DevContext,
  changes: Partial<Ride>,
  transformPoints: (points: TrackPoint[]) => TrackPoint[],
): void {
  const { rides } = context.services;
  const ride = insertRide(context, changes);
  const points = rides.getTrackPoints(RIDE_ID);
  rides.deleteRide(RIDE_ID);
  rides.insertRide(ride, transformPoints(points));
}

/** The ride starts as `pending`, and the state that `prepareSink` leaves decides its status. */
function createHealthScenario(
  status: string,
  prepareSink: (sink: FakeHealthSink) => void,
): Scenario {
  return {
    name: `ride-detail-health-${status}`,
    path: PATH,
    async prepare(context) {
      prepareSink(context.fakes.healthSink);
      await context.services.health.enableLogging();
      insertRide(context, { healthStatus: 'pending' });
      await flushPromises();
    },
    scrollTo: status === 'failed' || status === 'denied' ? undefined : 'Delete ride',
  };
}

function createSheetScenario(name: string, press: string, changes?: Partial<Ride>): Scenario {
  return {
    name: `ride-detail-${name}`,
    path: PATH,
    prepare: (context) => void insertRide(context, changes),
    presses: [press],
  };
}

const longestText = {
  name: LONGEST_NAME.slice(0, MAX_NAME_LENGTH),
  notes: LONGEST_NOTES.slice(0, MAX_NOTES_LENGTH),
};

export const rideDetailScenarios: Scenario[] = [
  {
    name: 'ride-detail',
    path: PATH,
    async prepare(context) {
      await pairBoard(context);
      const { serial } = context.fakes.boardLink.board.store.getState();
      const boardId = context.services.board.findBoardBySerial(serial)?.id;
      insertRide(context, { boardId, healthStatus: 'synced' });
    },
  },
  {
    name: 'ride-detail-health-off',
    path: PATH,
    prepare: (context) => void insertRide(context),
    scrollTo: 'Delete ride',
  },
  createHealthScenario('pending', (sink) => sink.setIsLocked(true)),
  createHealthScenario('synced', (sink) => sink.setAccess('granted')),
  createHealthScenario('partial', (sink) => sink.setAccess('partial')),
  createHealthScenario('failed', (sink) => sink.setIsFailing(true)),
  createHealthScenario('denied', (sink) => sink.setAccess('denied')),
  {
    name: 'ride-detail-no-points',
    path: PATH,
    prepare: (context) =>
      insertRideWithTrack(context, { thumbnailPath: '', elevGainM: 0 }, () => []),
  },
  {
    name: 'ride-detail-no-altitude',
    path: PATH,
    prepare: (context) =>
      insertRideWithTrack(context, { elevGainM: 0 }, (points) =>
        points.map((point) => ({ ...point, altM: null })),
      ),
    scrollTo: 'Add notes',
  },
  {
    name: 'ride-detail-signal-gap',
    path: PATH,
    prepare: (context) =>
      insertRideWithTrack(context, {}, (points) => [...points.slice(0, 260), ...points.slice(380)]),
  },
  {
    name: 'ride-detail-longest-name',
    path: PATH,
    prepare: (context) => void insertRide(context, { ...longestText, durationSec: 5 * 3600 }),
  },
  {
    name: 'ride-detail-longest-notes',
    path: PATH,
    prepare: (context) => void insertRide(context, longestText),
    scrollTo: 'Delete ride',
  },
  {
    name: 'ride-detail-to-review',
    path: PATH,
    prepare: (context) =>
      void insertRide(context, {
        state: 'ended',
        startSource: 'watch',
        discardReason: 'duplicate',
      }),
  },
  createSheetScenario('rename', 'Rename River loop', { name: 'River loop' }),
  createSheetScenario('edit-notes', 'Add notes'),
  createSheetScenario('export', 'Export'),
  createSheetScenario('delete-confirmation', 'Delete ride', { healthStatus: 'synced' }),
  {
    name: 'ride-detail-full-screen-map',
    path: `${PATH}/map`,
    prepare: (context) => void insertRide(context),
  },
  { name: 'ride-detail-not-found', path: PATH },
];
