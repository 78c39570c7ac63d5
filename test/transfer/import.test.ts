import { pairBoard } from '../../dev/pairBoard';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { buildEntry, createAppWithImport, importFile, listSavedRideIds } from './transferSupport';

async function importRide(content) {
  const { services } = await createAppWithImport(content);
  return {
    ride: services.rides.getRide('ride-1'),
    points: services.rides.getTrackPoints('ride-1'),
  };
}

test('imports a ride with only the basic fields', async () => {
  const { ride, points } = await importRide(buildEntry());

  expect(ride).toMatchObject({ state: 'saved', name: 'River loop', distanceM: 5000 });
  expect(points).toHaveLength(3);
});

test('calculates a missing duration from the start and end', async () => {
  expect((await importRide(buildEntry())).ride.durationSec).toBe(1000);
});

test('names a ride with a blank name after its time of day', async () => {
  expect((await importRide(buildEntry({ name: ' ' }))).ride.name).toBe('Morning ride');
});

test('draws the thumbnail of an imported ride', async () => {
  expect((await importRide(buildEntry())).ride.thumbnailPath).toMatch(/^M\d+ \d+L/);
});

describe('a file saved in another way', () => {
  const entry = buildEntry({ notes: 'Grüße 🛹' });
  const indented = JSON.stringify(entry, null, 2);
  const escapeCharacter = (character) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

  test.each([
    ['indentation', indented],
    ['CRLF', `${indented}\n`.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${indented}`],
    ['escaped characters', indented.replace(/[^\x00-\x7F]/g, escapeCharacter)],
    ['a space in each time', indented.replaceAll('T08', ' 08')],
    ['offsets without a colon', indented.replaceAll('Z"', '+0000"')],
    ['points before the ride', { points: entry.points, ride: entry.ride }],
    ['unknown keys', { ...entry, app: { points: [1] }, ride: { ...entry.ride, points: [2] } }],
    ['null for absent fields', buildEntry({ notes: entry.ride.notes, state: null, pauses: null })],
    ['an enclosing array', [entry]],
    ['points out of order', { ...entry, points: entry.points.toReversed() }],
    ['repeated points', { ...entry, points: [...entry.points, ...entry.points] }],
  ])('imports the same ride with %s', async (_, content) => {
    const expected = await importRide(entry);

    expect(expected.ride.notes).toBe('Grüße 🛹');
    expect(await importRide(content)).toEqual(expected);
  });

  test('imports a character whose bytes span two reads', async () => {
    const notes = '🛹'.repeat(250);
    const padding = ' '.repeat(16 * 1024 - 500);
    const texts = ['', ' '].map((shift) => shift + padding + JSON.stringify(buildEntry({ notes })));

    for (const text of texts) expect((await importRide(text)).ride.notes).toBe(notes);
  });

  test('keeps the first of the points that share a time', async () => {
    const [first, second] = entry.points;

    const { points } = await importRide({
      ...entry,
      points: [second, first, { ...second, lat: 0 }],
    });

    expect(points.map(({ lat }) => lat)).toEqual([first.lat, second.lat]);
  });

  test('imports several exports joined into one file', async () => {
    const exports = [buildEntry({ id: 'first' }), [buildEntry({ id: 'second' })]];

    const { result } = await createAppWithImport(
      exports.map((value) => JSON.stringify(value)).join('\n'),
    );

    expect(result).toMatchObject({ importedCount: 2, stopCause: null });
  });
});

describe('time zones', () => {
  test('reads a time with an offset as the same instant', async () => {
    const { ride } = await importRide(buildEntry({ startedAt: '2027-06-15T04:30:00-03:30' }));

    expect(ride.startedAtMs).toBe(Date.parse('2027-06-15T08:00:00Z'));
  });

  test('takes the local time of the ride from the offset of its start', async () => {
    const { ride } = await importRide(buildEntry({ startedAt: '2027-06-15T04:30:00-03:30' }));

    expect(ride.utcOffsetMin).toBe(-210);
  });

  test("uses the phone's offset when the file has none", async () => {
    const app = await createTestApp({ utcOffsetMin: 120 });

    await importFile(app, buildEntry());

    expect(app.services.rides.getRide('ride-1').utcOffsetMin).toBe(120);
  });
});

describe('a ride that is already stored', () => {
  test('stays unchanged', async () => {
    const app = await createTestApp();
    const storedRide = buildRide({ name: 'Renamed since' });
    app.services.rides.insertRide(storedRide, []);

    const result = await importFile(app, buildEntry());

    expect(result).toMatchObject({ importedCount: 0, existingCount: 1 });
    expect(app.services.rides.getRide('ride-1')).toEqual(storedRide);
  });

  test('is stored once when the file repeats it', async () => {
    const app = await createAppWithImport([buildEntry(), buildEntry()]);

    expect(listSavedRideIds(app)).toEqual(['ride-1']);
  });
});

describe('the board', () => {
  test('is linked by serial', async () => {
    const app = await createTestApp();
    await pairBoard(app);
    const { board } = app.services.board.store.getState();

    await importFile(app, buildEntry({ boardId: 'other-phone', boardSerial: board.serial }));

    expect(app.services.rides.getRide('ride-1').boardId).toBe(board.id);
  });

  test('is null when no board has the serial', async () => {
    const { ride } = await importRide(buildEntry({ boardId: 'other-phone', boardSerial: '1234' }));

    expect(ride.boardId).toBeNull();
  });
});

describe('health', () => {
  test.each([
    ['synced', 'synced'],
    ['pending', 'off'],
    ['failed', 'off'],
    ['denied', 'off'],
  ])('the status %s becomes %s', async (healthStatus, expected) => {
    expect((await importRide(buildEntry({ healthStatus }))).ride.healthStatus).toBe(expected);
  });

  test('no workout is written while logging is on', async () => {
    const app = await createTestApp();
    await app.services.health.enableLogging();

    await importFile(app, buildEntry({ healthStatus: 'pending' }));
    await app.relaunch();

    expect(app.fakes.healthSink.getWriteCount()).toBe(0);
  });
});

describe('a long ride', () => {
  const longEntry = buildEntry({}, buildTrackPoints(6000));

  /** Returns while the import yields between two transactions of the ride. */
  async function startLongImport() {
    const app = await createTestApp();
    const isYielding = new Promise((resolve) => {
      const unsubscribe = app.services.rides.store.subscribe(() => {
        unsubscribe();
        app.fakes.time.skip(100);
        resolve();
      });
    });
    const resultPromise = importFile(app, longEntry);
    await isYielding;
    return Object.assign(app, { resultPromise });
  }

  test('is hidden until its last point is stored', async () => {
    const app = await startLongImport();
    expect(listSavedRideIds(app)).toEqual([]);

    await app.fakes.time.advanceAsync(0);

    expect(listSavedRideIds(app)).toEqual(['ride-1']);
    expect(app.services.rides.getTrackPoints('ride-1')).toHaveLength(6000);
  });

  test('leaves nothing when the import is cancelled', async () => {
    const app = await startLongImport();

    app.services.transfer.cancelTransfer();
    await app.fakes.time.advanceAsync(0);

    expect(await app.resultPromise).toMatchObject({ importedCount: 0, stopCause: 'cancelled' });
    expect(app.services.rides.getRide('ride-1')).toBeUndefined();
  });

  test('leaves nothing when the process is killed', async () => {
    const app = await startLongImport();

    await app.relaunch();

    expect(app.services.rides.getRide('ride-1')).toBeUndefined();
  });

  test('imports whole at the second attempt after a failed write', async () => {
    const app = await startLongImport();
    app.setIsStorageFailing(true);
    await app.fakes.time.advanceAsync(0);
    app.setIsStorageFailing(false);

    const result = await importFile(app, longEntry);

    expect(result).toMatchObject({ importedCount: 1, existingCount: 0 });
    expect(app.services.rides.getTrackPoints('ride-1')).toHaveLength(6000);
  });
});

test('reports progress as the share of the file that has been read', async () => {
  const app = await createTestApp();
  app.fakes.fileSystem.setLatencyMs(10);

  void importFile(app, JSON.stringify(buildEntry()).padEnd(64 * 1024));
  await app.fakes.time.advanceAsync(20);

  expect(app.services.transfer.store.getState()).toEqual({ phase: 'importing', progressPct: 50 });
});

test('publishes no result when the rider cancels the picker', async () => {
  const { services } = await createTestApp();

  await services.transfer.importRides();

  expect(services.transfer.store.getState()).toEqual({ phase: 'idle' });
});
