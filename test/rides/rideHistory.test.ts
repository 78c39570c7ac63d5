import { flushPromises } from '../../dev/fakes/fakeTime';
import { HOUR_MS } from '../../src/device/durations';
import { PAGE_SIZE } from '../../src/rides/history/rideHistory';
import { buildRide } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';

/** A Wednesday. */
const NOW_MS = Date.parse('2027-06-16T12:00:00Z');

function buildRideAt(startedAt, changes = {}) {
  return buildRide({ id: startedAt, startedAtMs: Date.parse(startedAt), ...changes });
}

function buildHourlyRides(rideCount) {
  return Array.from({ length: rideCount }, (_, index) =>
    buildRide({ id: `ride-${index}`, startedAtMs: NOW_MS - (index + 1) * HOUR_MS }),
  );
}

async function observeHistory(storedRides) {
  const app = await createTestApp({ startTimeMs: NOW_MS });
  const { rides, history } = app.services;
  storedRides.forEach((ride) => rides.insertRide(ride, []));
  const stopObserving = history.startObserving();
  const getSnapshot = () => history.store.getState().snapshot;
  const listItems = (type) => getSnapshot().items.filter((item) => item.type === type);
  const listIds = (type) => listItems(type).map((item) => item.ride.id);
  return { app, rides, history, stopObserving, getSnapshot, listItems, listIds };
}

describe('totals', () => {
  test('sum the count, distance and duration of saved rides', async () => {
    const { getSnapshot } = await observeHistory([
      buildRide({ id: 'first', distanceM: 1200, durationSec: 300 }),
      buildRide({ id: 'second', distanceM: 800, durationSec: 200 }),
    ]);

    expect(getSnapshot().totals).toEqual({ rideCount: 2, distanceM: 2000, durationSec: 500 });
  });

  test.each(['recording', 'paused', 'ended', 'importing'])(
    'exclude a ride in state %s',
    async (state) => {
      const { getSnapshot } = await observeHistory([buildRide({ state })]);

      expect(getSnapshot().totals).toEqual({ rideCount: 0, distanceM: 0, durationSec: 0 });
    },
  );
});

describe('weekly distances', () => {
  test('divide at midnight between Sunday and Monday', async () => {
    const { getSnapshot } = await observeHistory([
      buildRideAt('2027-06-13T23:59:59Z', { distanceM: 1000 }),
      buildRideAt('2027-06-14T00:00:00Z', { distanceM: 2000 }),
    ]);

    expect(getSnapshot().weeklyDistancesM.slice(-2)).toEqual([1000, 2000]);
  });

  test('cover twelve weeks', async () => {
    const { getSnapshot } = await observeHistory([
      buildRideAt('2027-03-28T12:00:00Z', { distanceM: 1000 }),
      buildRideAt('2027-03-29T12:00:00Z', { distanceM: 2000 }),
    ]);

    expect(getSnapshot().weeklyDistancesM).toEqual([2000, ...Array(11).fill(0)]);
  });

  test('move to the next week when the app returns to the foreground', async () => {
    const { app, getSnapshot } = await observeHistory([buildRide({ distanceM: 1000 })]);
    app.fakes.lifecycle.setIsForeground(false);
    app.fakes.time.advance(7 * 24 * HOUR_MS);
    app.fakes.lifecycle.setIsForeground(true);

    expect(getSnapshot().weeklyDistancesM.slice(-2)).toEqual([1000, 0]);
  });
});

describe('month headings', () => {
  test('assign a ride to the month at its own UTC offset', async () => {
    const { listItems } = await observeHistory([
      buildRideAt('2027-05-31T23:00:00Z', { utcOffsetMin: 120, distanceM: 1000 }),
      buildRideAt('2027-05-31T12:00:00Z', { utcOffsetMin: 120, distanceM: 2000 }),
    ]);

    expect(listItems('month')).toMatchObject([
      { localStartMs: Date.parse('2027-06-01'), distanceM: 1000 },
      { localStartMs: Date.parse('2027-05-01'), distanceM: 2000 },
    ]);
  });

  test('include the distance of rides on pages that are not loaded', async () => {
    const { listItems } = await observeHistory(buildHourlyRides(PAGE_SIZE + 1));

    expect(listItems('month')).toMatchObject([{ distanceM: (PAGE_SIZE + 1) * 5000 }]);
  });

  test('are not repeated where a page begins', async () => {
    const { history, listItems } = await observeHistory(buildHourlyRides(PAGE_SIZE + 1));
    history.loadNextPage();

    expect(listItems('month')).toHaveLength(1);
  });
});

describe('paging', () => {
  test('starts with one page', async () => {
    const { listIds } = await observeHistory(buildHourlyRides(PAGE_SIZE + 1));

    expect(listIds('ride')).toHaveLength(PAGE_SIZE);
  });

  test('lists every ride once, newest first', async () => {
    const storedRides = buildHourlyRides(PAGE_SIZE + 5);
    const { history, listIds } = await observeHistory([...storedRides].reverse());
    history.loadNextPage();
    history.loadNextPage();

    expect(listIds('ride')).toEqual(storedRides.map((ride) => ride.id));
  });

  test('lists every ride once when all have the same start time', async () => {
    const storedRides = buildHourlyRides(PAGE_SIZE + 5).map(({ id }) => buildRide({ id }));
    const { history, listIds } = await observeHistory(storedRides);
    history.loadNextPage();

    expect(listIds('ride').sort()).toEqual(storedRides.map((ride) => ride.id).sort());
  });

  test('keeps the loaded pages after a write', async () => {
    const { rides, history, listIds } = await observeHistory(buildHourlyRides(PAGE_SIZE + 5));
    history.loadNextPage();
    rides.deleteRide('ride-0');
    await flushPromises();

    expect(listIds('ride')).toHaveLength(PAGE_SIZE + 4);
  });
});

describe('observation', () => {
  test('lists ended rides before newer saved rides', async () => {
    const { getSnapshot } = await observeHistory([
      buildRideAt('2027-06-15T08:00:00Z'),
      buildRideAt('2027-06-01T08:00:00Z', { state: 'ended' }),
    ]);

    const types = getSnapshot().items.map((item) => item.type);
    expect(types).toEqual(['reviewHeading', 'review', 'month', 'ride']);
  });

  test('merges consecutive writes into one refresh', async () => {
    const { rides, history } = await observeHistory([]);
    const listener = jest.fn();
    history.store.subscribe(listener);
    buildHourlyRides(3).forEach((ride) => rides.insertRide(ride, []));
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not refresh after it has stopped', async () => {
    const { rides, stopObserving, listIds } = await observeHistory([]);
    stopObserving();
    rides.insertRide(buildRide(), []);
    await flushPromises();

    expect(listIds('ride')).toEqual([]);
  });

  test('loads no page after it has stopped', async () => {
    const { history, stopObserving, listIds } = await observeHistory(
      buildHourlyRides(PAGE_SIZE + 1),
    );
    stopObserving();
    history.loadNextPage();

    expect(listIds('ride')).toHaveLength(PAGE_SIZE);
  });

  test('includes the writes that it missed when it starts again', async () => {
    const { rides, history, stopObserving, listIds } = await observeHistory([]);
    stopObserving();
    rides.insertRide(buildRide({ id: 'missed' }), []);
    history.startObserving();

    expect(listIds('ride')).toEqual(['missed']);
  });
});
