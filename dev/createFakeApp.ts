import { sql } from 'drizzle-orm';

import type { Database } from '../src/db/database';
import { createClock, type Cancel, type TimeSource } from '../src/device/clock';
import { startServices, type Device, type Services } from '../src/services';
import { createFakeBoardLink, type FakeBoardLink } from './fakes/fakeBoardLink';
import { createFakeFileSystem, type FakeFileSystem } from './fakes/fakeFileSystem';
import { createFakeHealthSink, type FakeHealthSink } from './fakes/fakeHealthSink';
import { createFakeLocationSource, type FakeLocationSource } from './fakes/fakeLocationSource';
import {
  createFakeLockScreenDisplay,
  type FakeLockScreenDisplay,
} from './fakes/fakeLockScreenDisplay';
import { createFakeNotifier, type FakeNotifier } from './fakes/fakeNotifier';
import {
  createFakeHaptics,
  createFakeLifecycle,
  createFakeSystemUi,
  type FakeHaptics,
  type FakeLifecycle,
  type FakeSystemUi,
} from './fakes/fakeSystem';
import { createFakeTileCache, type FakeTileCache } from './fakes/fakeTileCache';
import { createFakeTime, flushPromises, type FakeTime } from './fakes/fakeTime';
import { createFakeWatchLink, type FakeWatchLink } from './fakes/fakeWatchLink';

/** The world outside the app's process. It survives a relaunch. */
export interface Fakes {
  time: FakeTime;
  lifecycle: FakeLifecycle;
  haptics: FakeHaptics;
  systemUi: FakeSystemUi;
  locationSource: FakeLocationSource;
  boardLink: FakeBoardLink;
  healthSink: FakeHealthSink;
  lockScreenDisplay: FakeLockScreenDisplay;
  notifier: FakeNotifier;
  fileSystem: FakeFileSystem;
  watchLink: FakeWatchLink;
  tileCache: FakeTileCache;
}

/** The real services on fake hardware, for the preview, tests and scripts. */
export interface FakeApp {
  database: Database;
  fakes: Fakes;
  /** Replaced by `relaunch`. */
  services: Services;
  /** Kills the process without warning, waits `downtimeMs`, and starts the app again. */
  relaunch(downtimeMs?: number): Promise<Services>;
  /** While true, SQLite rejects every write, as on a full disk. */
  setIsStorageFailing(isFailing: boolean): void;
  /** The app's own pending timers, without those of the fakes. */
  getTimerCount(): number;
}

export interface FakeAppOptions {
  database: Database;
  startTimeMs?: number;
  utcOffsetMin?: number;
  /** Replaces parts of the fake device. */
  device?: Partial<Device>;
}

const DEFAULT_START_TIME_MS = Date.parse('2027-06-16T08:00:00Z');

function createFakes(time: FakeTime): Fakes {
  return {
    time,
    lifecycle: createFakeLifecycle(),
    haptics: createFakeHaptics(),
    systemUi: createFakeSystemUi(),
    locationSource: createFakeLocationSource({ time }),
    boardLink: createFakeBoardLink({ time }),
    healthSink: createFakeHealthSink({ time }),
    lockScreenDisplay: createFakeLockScreenDisplay(),
    notifier: createFakeNotifier(),
    fileSystem: createFakeFileSystem({ time }),
    watchLink: createFakeWatchLink(),
    tileCache: createFakeTileCache(),
  };
}

/** Records each pending timer in `timers`, so that the death of the process can cancel them. */
function trackTimers(time: TimeSource, timers: Set<Cancel>): TimeSource {
  return {
    ...time,
    startTimer(callback, delayMs) {
      const cancelTimer = time.startTimer(() => {
        timers.delete(cancelTimer);
        callback();
      }, delayMs);
      timers.add(cancelTimer);
      return () => {
        timers.delete(cancelTimer);
        cancelTimer();
      };
    },
  };
}

export async function createFakeApp(options: FakeAppOptions): Promise<FakeApp> {
  const { database, startTimeMs = DEFAULT_START_TIME_MS, utcOffsetMin } = options;
  const fakes = createFakes(createFakeTime(startTimeMs, utcOffsetMin));
  const timers = new Set<Cancel>();
  let idCount = 0;

  async function launchServices(): Promise<Services> {
    const services = await startServices({
      ...fakes,
      database,
      clock: createClock(trackTimers(fakes.time, timers)),
      locale: { defaultUnits: 'metric', uses24HourClock: true },
      createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
      RouteMap: () => null,
      BoardView: () => null,
      ...options.device,
    });
    await flushPromises();
    return services;
  }

  const app: FakeApp = {
    database,
    fakes,
    services: await launchServices(),
    getTimerCount: () => timers.size,
    setIsStorageFailing: (isFailing) => database.all(sql.raw(`PRAGMA query_only = ${isFailing}`)),

    async relaunch(downtimeMs = 0) {
      for (const fake of Object.values(fakes)) fake.killProcess?.();
      await flushPromises();
      timers.forEach((cancelTimer) => cancelTimer());
      timers.clear();
      fakes.time.advance(downtimeMs);
      app.services = await launchServices();
      return app.services;
    },
  };
  return app;
}
