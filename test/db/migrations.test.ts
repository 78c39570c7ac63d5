import { drizzle } from 'drizzle-orm/sql-js';

import migrations from '../../src/db/migrations/migrations';
import { prepareDatabase } from '../../src/db/prepareDatabase';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';

function appendMigration(statements: string[]) {
  const { entries } = migrations.journal;
  const index = entries.length;
  const entry = { idx: index, when: entries.at(-1).when + 1, tag: 'next', breakpoints: true };
  return {
    journal: { entries: [...entries, entry] },
    migrations: {
      ...migrations.migrations,
      [`m${String(index).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
    },
  };
}

async function createAppWithRide() {
  const app = await createTestApp();
  app.services.rides.insertRide(buildRide(), buildTrackPoints(20));
  return app;
}

test('leaves the database file unchanged when a migration fails', async () => {
  const { sqlite } = await createAppWithRide();
  const expectedFile = sqlite.export();
  const failingMigrations = appendMigration(['DROP TABLE track_points', 'DROP TABLE missing']);

  await expect(prepareDatabase(drizzle(sqlite), failingMigrations)).rejects.toThrow('missing');

  expect(Buffer.compare(sqlite.export(), expectedFile)).toBe(0);
});

test('keeps the rides when an up-to-date database opens again', async () => {
  const { sqlite } = await createAppWithRide();

  const { services } = await createTestApp({ databaseFile: sqlite.export() });

  expect(services.rides.getTrackPoints('ride-1')).toEqual(buildTrackPoints(20));
});

test('deletes the track points with their ride', async () => {
  const { services, sqlite } = await createAppWithRide();

  services.rides.deleteRide('ride-1');

  expect(sqlite.exec('SELECT count(*) FROM track_points')[0].values).toEqual([[0]]);
});

test('stores nothing of a ride when one of its points is rejected', async () => {
  const { services } = await createTestApp();
  const [point] = buildTrackPoints(1);

  expect(() => services.rides.insertRide(buildRide(), [point, point])).toThrow();

  expect(services.rides.getRide('ride-1')).toBeUndefined();
});
