import { sql } from 'drizzle-orm';

import { returnToForeground } from '../../dev/returnToForeground';
import { createLoggingApp } from '../health/healthSupport';
import { createTestApp } from '../support/createTestApp';
import { buildPayload, listRideIds, resendRides, sendRide } from './watchSupport';

function expectOneSyncedRide(app, rideId) {
  expect(listRideIds(app)).toEqual([rideId]);
  expect(app.fakes.healthSink.getWorkouts()).toHaveLength(1);
  expect(app.fakes.watchLink.getUnacknowledgedRideIds()).toEqual([]);
  expect(app.fakes.watchLink.listInboxFiles()).toEqual([]);
}

test('acknowledges a ride and empties the inbox', async () => {
  const app = await createLoggingApp();
  const { id } = await sendRide(app);

  expectOneSyncedRide(app, id);
});

test('a ride that arrives twice at once is stored and written to Health once', async () => {
  const app = await createLoggingApp();
  app.fakes.watchLink.sendRide(buildPayload());
  const { id } = await sendRide(app);

  expectOneSyncedRide(app, id);
  expect(app.fakes.healthSink.getWriteCount()).toBe(1);
});

test('a ride resent after a lost acknowledgement is acknowledged again', async () => {
  const app = await createLoggingApp();
  app.fakes.watchLink.setDropsAcknowledgements(true);
  const { id } = await sendRide(app);
  app.fakes.watchLink.setDropsAcknowledgements(false);
  await resendRides(app);

  expectOneSyncedRide(app, id);
});

test('a resent ride keeps the edits made on the phone', async () => {
  const app = await createTestApp();
  const payload = await sendRide(app);
  app.services.rides.updateRide(payload.id, { name: 'To work' });
  await sendRide(app, payload);

  expect(app.services.rides.getRide(payload.id).name).toBe('To work');
});

test('a ride deleted on the phone is acknowledged and stays deleted', async () => {
  const app = await createTestApp();
  app.fakes.watchLink.setDropsAcknowledgements(true);
  const { id } = await sendRide(app);
  app.services.rides.deleteRide(id);
  app.fakes.watchLink.setDropsAcknowledgements(false);
  await app.relaunch();
  await resendRides(app);

  expect(listRideIds(app)).toEqual([]);
  expect(app.fakes.watchLink.getUnacknowledgedRideIds()).toEqual([]);
});

test('does not acknowledge a ride that could not be stored', async () => {
  const app = await createTestApp();
  app.setIsStorageFailing(true);
  const { id } = await sendRide(app);

  expect(app.fakes.watchLink.getUnacknowledgedRideIds()).toEqual([id]);
  expect(app.services.watchSync.store.getState().failure).toBe('storage');
});

test('retries a failed write on return to the foreground', async () => {
  const app = await createLoggingApp();
  app.setIsStorageFailing(true);
  const { id } = await sendRide(app);
  app.setIsStorageFailing(false);
  await returnToForeground(app);

  expectOneSyncedRide(app, id);
  expect(app.services.watchSync.store.getState().failure).toBeNull();
});

test('clearInbox deletes the files that have not been imported', async () => {
  const app = await createTestApp();
  app.setIsStorageFailing(true);
  await sendRide(app);
  app.services.watchSync.clearInbox();

  expect(app.fakes.watchLink.listInboxFiles()).toEqual([]);
});

describe('one ride and one workout result when the phone is killed', () => {
  test('before the file arrives', async () => {
    const app = await createLoggingApp();
    app.fakes.watchLink.killProcess();
    const { id } = await sendRide(app);
    expect(listRideIds(app)).toEqual([]);
    await app.relaunch();

    expectOneSyncedRide(app, id);
  });

  test('while it reads the file', async () => {
    const app = await createLoggingApp();
    app.fakes.watchLink.suspendCall('readInboxFile');
    const { id } = await sendRide(app);
    await app.relaunch();

    expectOneSyncedRide(app, id);
  });

  test('between the commit of the ride and its receipt', async () => {
    const app = await createLoggingApp();
    app.database.run(sql`
      CREATE TRIGGER reject_receipt BEFORE INSERT ON watch_receipts
      BEGIN SELECT RAISE(ABORT, 'Simulated kill'); END`);
    const { id } = await sendRide(app);
    expect(app.fakes.watchLink.getUnacknowledgedRideIds()).toEqual([id]);
    app.database.run(sql`DROP TRIGGER reject_receipt`);
    await app.relaunch();

    expectOneSyncedRide(app, id);
  });

  test('before the acknowledgement', async () => {
    const app = await createLoggingApp();
    app.fakes.watchLink.suspendCall('acknowledgeRide');
    const { id } = await sendRide(app);
    await app.relaunch();

    expectOneSyncedRide(app, id);
  });

  test('between the acknowledgement and the deletion of the file', async () => {
    const app = await createLoggingApp();
    const payload = await sendRide(app);
    app.fakes.watchLink.killProcess();
    app.fakes.watchLink.deliverFile(JSON.stringify(payload));
    await app.relaunch();

    expectOneSyncedRide(app, payload.id);
  });

  test('after the Health write and before its result is stored', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setWriteDelayMs(1000);
    const { id } = await sendRide(app);
    expect(app.services.rides.getRide(id).healthStatus).toBe('pending');
    app.fakes.healthSink.setWriteDelayMs(0);
    await app.relaunch();

    expectOneSyncedRide(app, id);
    expect(app.services.rides.getRide(id).healthStatus).toBe('synced');
  });
});
