import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from '../../src/adapters/database';
import { createRideRepository } from '../../src/rides/rideRepository';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { openSqliteFile } from '../support/createTestApp';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** The part of expo-sqlite that Drizzle calls, on sql.js. */
async function createConnection() {
  const sqlite = await openSqliteFile();
  const prepareSync = jest.fn((source) => {
    function executeStatement(parameters) {
      const rows = sqlite.exec(source, parameters)[0]?.values ?? [];
      return { getAllSync: () => rows };
    }
    return { executeSync: executeStatement, executeForRawResultSync: executeStatement };
  });
  return { prepareSync };
}

test('prepares no new statement for later batches of a ride', async () => {
  const connection = await createConnection();
  jest.mocked(openDatabaseSync).mockReturnValue(connection);
  const rides = createRideRepository({ database: await openDatabase('test.db') });
  const [firstPoint, ...laterPoints] = buildTrackPoints(20);
  rides.insertRide(buildRide(), []);
  rides.appendTrackPoints('ride-1', [firstPoint], { distanceM: 0 });
  connection.prepareSync.mockClear();

  laterPoints.forEach((point, index) =>
    rides.appendTrackPoints('ride-1', [point], { distanceM: index }),
  );

  expect(connection.prepareSync).not.toHaveBeenCalled();
});
