import { createStore } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import type { Cancel, Clock } from '../../device/clock';
import type { AppLifecycle, ReadonlyStore } from '../../device/system';
import { getLocalDate } from '../../format/time';
import type { Ride } from '../ride';
import type { RideRepository } from '../rideRepository';
import { getMonthPeriod, getRecentWeekPeriods } from './calendarPeriods';
import { createHistoryQueries, type HistoryTotals, type ListedRide } from './historyQueries';

export type HistoryItem =
  | { type: 'reviewHeading'; key: string; rideCount: number }
  | { type: 'review'; key: string; ride: Ride }
  | { type: 'month'; key: string; localStartMs: number; distanceM: number }
  | { type: 'ride'; key: string; ride: ListedRide };

export interface HistorySnapshot {
  /** The device's local date at the time of loading, as YYYY-MM-DD. */
  localDay: string;
  revision: number;
  totals: HistoryTotals;
  /** Oldest first. The last is the current week. */
  weeklyDistancesM: number[];
  /** The rides to review, then the loaded pages of saved rides under their month headings. */
  items: HistoryItem[];
  loadedRideCount: number;
}

export interface RideHistory {
  /** `snapshot` is null until the first `startObserving`. */
  store: ReadonlyStore<{ snapshot: HistorySnapshot | null }>;
  /** Keeps `snapshot` current until cancelled. No query runs at any other time. */
  startObserving(): Cancel;
  loadNextPage(): void;
}

interface Dependencies {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  rides: RideRepository;
}

export const PAGE_SIZE = 40;
const WEEK_COUNT = 12;

export function createRideHistory(dependencies: Dependencies): RideHistory {
  const { database, clock, lifecycle, rides } = dependencies;
  const queries = createHistoryQueries(database);
  const store = createStore<{ snapshot: HistorySnapshot | null }>(() => ({ snapshot: null }));
  let isObserving = false;

  function appendRides(previousItems: HistoryItem[], page: ListedRide[]): HistoryItem[] {
    const items = [...previousItems];
    let monthStartMs = items.findLast((item) => item.type === 'month')?.localStartMs;
    for (const ride of page) {
      const month = getMonthPeriod(ride.startedAtMs, ride.utcOffsetMin);
      if (month.startMs !== monthStartMs) {
        monthStartMs = month.startMs;
        const distanceM = queries.getDistanceM(month);
        items.push({
          type: 'month',
          key: `month:${ride.id}`,
          localStartMs: monthStartMs,
          distanceM,
        });
      }
      items.push({ type: 'ride', key: `ride:${ride.id}`, ride });
    }
    return items;
  }

  function listReviewItems(): HistoryItem[] {
    const endedRides = rides.listRidesInStates(['ended']);
    if (endedRides.length === 0) return [];
    return [
      { type: 'reviewHeading', key: 'reviewHeading', rideCount: endedRides.length },
      ...endedRides.map((ride) => ({ type: 'review', key: `review:${ride.id}`, ride }) as const),
    ];
  }

  function refreshIfStale(): void {
    const { snapshot } = store.getState();
    const { revision } = rides.store.getState();
    const nowMs = clock.getNowMs();
    const utcOffsetMin = clock.getUtcOffsetMin(nowMs);
    const localDay = getLocalDate(nowMs, utcOffsetMin).toISOString().slice(0, 10);
    if (snapshot?.revision === revision && snapshot.localDay === localDay) return;

    // Reloading as many rides as before preserves the scroll position.
    const limit = Math.max(PAGE_SIZE, snapshot?.loadedRideCount ?? 0);
    const page = queries.listRides({ offset: 0, limit });
    const weeks = getRecentWeekPeriods(nowMs, utcOffsetMin, WEEK_COUNT);
    store.setState({
      snapshot: {
        localDay,
        revision,
        totals: queries.getTotals(),
        weeklyDistancesM: weeks.map(queries.getDistanceM),
        items: appendRides(listReviewItems(), page),
        loadedRideCount: page.length,
      },
    });
  }

  return {
    store,

    startObserving() {
      isObserving = true;
      refreshIfStale();
      const cancellations = [
        // Deferring to a microtask merges consecutive writes into one refresh.
        rides.store.subscribe(() => void Promise.resolve().then(refreshIfStale)),
        lifecycle.subscribe(({ isForeground }) => isForeground && refreshIfStale()),
      ];
      return () => {
        isObserving = false;
        cancellations.forEach((cancel) => cancel());
      };
    },

    loadNextPage() {
      if (!isObserving) return;
      refreshIfStale();
      const { snapshot } = store.getState();
      if (!snapshot || snapshot.loadedRideCount >= snapshot.totals.rideCount) return;
      const page = queries.listRides({ offset: snapshot.loadedRideCount, limit: PAGE_SIZE });
      const items = appendRides(snapshot.items, page);
      const loadedRideCount = snapshot.loadedRideCount + page.length;
      store.setState({ snapshot: { ...snapshot, items, loadedRideCount } });
    },
  };
}
