import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { createFakeApp, type FakeAppOptions } from '../../dev/createFakeApp';
import { FakeRouteMap } from '../../dev/fakes/fakeRouteMap';
import { prepareDatabase } from '../../src/db/prepareDatabase';
import type { Settings } from '../../src/settings/settingsService';

interface TestAppOptions extends Omit<FakeAppOptions, 'database'> {
  settings?: Partial<Settings>;
  /** The bytes of a database file to open instead of an empty database. */
  databaseFile?: Uint8Array;
}

export async function openSqliteFile(databaseFile?: Uint8Array) {
  return new (await initSqlJs()).Database(databaseFile);
}

/** The real services on real SQLite, past onboarding, with every permission still undetermined. */
export async function createTestApp({ settings, databaseFile, ...options }: TestAppOptions = {}) {
  const sqlite = await openSqliteFile(databaseFile);
  const app = await createFakeApp({
    ...options,
    database: await prepareDatabase(drizzle(sqlite)),
    device: { RouteMap: FakeRouteMap, ...options.device },
  });
  app.services.settings.updateSettings({ hasCompletedOnboarding: true, ...settings });
  return Object.assign(app, { sqlite });
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
