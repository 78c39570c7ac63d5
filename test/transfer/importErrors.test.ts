import { describeOutcome } from '../../src/transfer/describeOutcome';
import { MAX_FILE_BYTES, MAX_POINTS_PER_RIDE } from '../../src/transfer/importResult';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { buildEntry, createAppWithImport, importFile, listSavedRideIds } from './transferSupport';

function getOutcomeText({ services }) {
  return describeOutcome(services.transfer.store.getState());
}

function buildEntryWithPoint(pointChanges) {
  const entry = buildEntry();
  return { ...entry, points: entry.points.with(1, { ...entry.points[1], ...pointChanges }) };
}

describe('an invalid ride', () => {
  test.each([
    ['the distance is missing', buildEntry({ distanceM: undefined })],
    ['the calorie count is unreadable', buildEntry({ kcal: '59' })],
    ['the distance is unreadable or impossible', buildEntry({ distanceM: -1 })],
    ["the ride's ID is unreadable", buildEntry({ id: '../settings' })],
    ['the mark of a finished ride is unreadable', buildEntry({ state: 'recording' })],
    ['the name is too long', buildEntry({ name: 'x'.repeat(61) })],
    [
      'the start time is unreadable or has no time zone',
      buildEntry({ startedAt: '2027-06-15T08:00:00' }),
    ],
    ['the ride ends before it starts', buildEntry({ endedAt: '2027-06-15T07:00:00Z' })],
    ['the route is missing', { ride: buildEntry().ride }],
    ['the route is unreadable', { ...buildEntry(), points: [null] }],
    ['a latitude along the route is unreadable or impossible', buildEntryWithPoint({ lat: 91 })],
    ['a time along the route is unreadable', buildEntryWithPoint({ t: '2027-02-30T08:00:00Z' })],
    ['it holds no ride details', 42],
  ])('is skipped because %s', async (expectedCause, entry) => {
    const app = await createAppWithImport([entry, buildEntry({ id: 'valid' })]);

    expect(getOutcomeText(app).details).toEqual([expect.stringContaining(expectedCause)]);
    expect(listSavedRideIds(app)).toEqual(['valid']);
  });

  test('is skipped when it has more points than the limit', async () => {
    const points = Array(MAX_POINTS_PER_RIDE + 1).fill(0);

    const app = await createAppWithImport({ ...buildEntry(), points });

    expect(getOutcomeText(app).details).toEqual([
      expect.stringContaining('more than 250,000 points'),
    ]);
  });
});

test('the result counts the rides and names each cause once, with a position', async () => {
  const app = await createAppWithImport([
    buildEntry({ id: 'first' }),
    buildEntry({ id: 'first' }),
    buildEntry({ kcal: undefined }),
    buildEntry({ id: 'second' }),
    buildEntry({ kcal: undefined }),
    buildEntryWithPoint({ lon: 181 }),
  ]);

  expect(getOutcomeText(app)).toEqual({
    kind: 'warning',
    title: '2 imported, 1 already here, 3 skipped',
    details: [
      '2 skipped because the calorie count is missing (the first is ride 3 in the file).',
      '1 skipped because a longitude along the route is unreadable or impossible (ride 6 in the file).',
    ],
  });
});

describe('an unsupported file', () => {
  test.each([
    ['nothing', '', 'is empty'],
    ['GPX', '<?xml version="1.0"?><gpx></gpx>', "can't read this kind of file"],
    ['ZIP', new Uint8Array([0x50, 0x4b, 3, 4, 0, 0]), "can't read this kind of file"],
    ['CSV', '47.26,11.39\n47.27,11.39', "can't read this kind of file"],
    [
      'UTF-16',
      Buffer.from(`\uFEFF${JSON.stringify(buildEntry())}`, 'utf16le'),
      'another app has converted',
    ],
    ['GeoJSON', { type: 'FeatureCollection', features: [] }, 'holds no rides'],
    ['only whitespace', '\r\n', 'is empty'],
    ['the points of another app', { path: { points: [{ latE7: 472600000 }] } }, 'holds no rides'],
    ['an empty array', [], 'holds no rides'],
  ])('with %s gets a message that names the cause', async (_, content, expectedCause) => {
    const app = await createAppWithImport(content);

    expect(getOutcomeText(app)).toEqual({
      kind: 'warning',
      title: 'Nothing imported',
      details: [expect.stringContaining(expectedCause)],
    });
  });

  test('is refused before its end when it is large', async () => {
    const app = await createTestApp();
    let lastProgressPct = 0;
    app.services.transfer.store.subscribe(({ progressPct = lastProgressPct }) => {
      lastProgressPct = progressPct;
    });

    const result = await importFile(app, { locations: Array(100_000).fill('x'.repeat(100)) });

    expect(result.stopCause).toBe('noRides');
    expect(lastProgressPct).toBeLessThan(10);
  });

  test('is refused without a read when it exceeds the size limit', async () => {
    const app = await createTestApp();
    app.fakes.fileSystem.setPickedFile('[]', { sizeBytes: MAX_FILE_BYTES + 1 });
    app.fakes.fileSystem.setIsFailing(true);

    await app.services.transfer.importRides();

    expect(getOutcomeText(app).details).toEqual([expect.stringContaining('larger than 4 GB')]);
  });
});

describe('a truncated file', () => {
  const text = JSON.stringify([buildEntry({ id: 'whole' }), buildEntry()]);

  test('is reported as cut off wherever it ends', async () => {
    const app = await createTestApp();
    const stopCauses = new Set();

    for (let length = 1; length < text.length; length += 7) {
      stopCauses.add((await importFile(app, text.slice(0, length))).stopCause);
    }

    expect([...stopCauses]).toEqual(['truncated']);
  });

  test('imports only the rides that are complete', async () => {
    const app = await createAppWithImport(text.slice(0, -40));

    expect(listSavedRideIds(app)).toEqual(['whole']);
  });

  test('changes no existing ride', async () => {
    const app = await createTestApp();
    app.services.rides.insertRide(buildRide(), buildTrackPoints(10));

    await importFile(app, text.slice(0, -40));

    expect(app.services.rides.getRide('ride-1')).toEqual(buildRide());
    expect(app.services.rides.getTrackPoints('ride-1')).toHaveLength(10);
  });
});

test('a damaged file imports the rides before the damage', async () => {
  const { result } = await createAppWithImport(`[${JSON.stringify(buildEntry())},{"ride":###}]`);

  expect(result).toMatchObject({ importedCount: 1, stopCause: 'damaged' });
});

test('a ride that is too large for memory stops the import', async () => {
  const text = `[${JSON.stringify(buildEntry())},{"ride":{},${' '.repeat(65_000_000)}`;

  const { result } = await createAppWithImport(text);

  expect(result).toMatchObject({ importedCount: 1, stopCause: 'rideTooLarge' });
});

test('a failed read is reported', async () => {
  const app = await createTestApp();
  app.fakes.fileSystem.setIsFailing(true);

  expect((await importFile(app, buildEntry())).stopCause).toBe('readFailed');
});

test('a file that cannot be closed keeps its result', async () => {
  const app = await createTestApp();
  const { fileSystem } = app.fakes;
  const { pickFile } = fileSystem;
  fileSystem.pickFile = async () => ({
    ...(await pickFile()),
    close() {
      throw new Error('Descriptor is invalid');
    },
  });

  expect(await importFile(app, buildEntry())).toMatchObject({ importedCount: 1, stopCause: null });
});

test('a failed database write is reported', async () => {
  const app = await createTestApp();
  app.setIsStorageFailing(true);

  const result = await importFile(app, buildEntry());

  expect(result).toMatchObject({ importedCount: 0, stopCause: 'writeFailed' });
});
