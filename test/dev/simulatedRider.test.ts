import { createSimulatedRider } from '../../dev/simulatedRider';
import { createTestApp } from '../support/createTestApp';
import { generateTrack } from '../map/mapSupport';

const points = generateTrack(3600);

test('the rider accelerates and brakes no harder than a board can', () => {
  const changesMps = points.slice(1).map((point, index) => point.speedMps - points[index].speedMps);

  expect(Math.max(...changesMps.map(Math.abs))).toBeLessThan(1.5);
});

test('the rider waits at red lights for a small part of the ride', () => {
  const stoppedShare = points.filter(({ speedMps }) => speedMps === 0).length / points.length;

  expect(stoppedShare).toBeGreaterThan(0.02);
  expect(stoppedShare).toBeLessThan(0.2);
});

async function startSimulatedRide() {
  const { services, fakes } = await createTestApp();
  const rider = createSimulatedRider(fakes);
  await services.location.requestAccess();
  services.recorder.startRide();
  rider.startMoving();
  await fakes.time.advanceAsync(60_000);
  return { services, fakes, rider };
}

test('a moving rider is recorded', async () => {
  const { services } = await startSimulatedRide();

  expect(services.recorder.store.getState().distanceM).toBeGreaterThan(200);
});

test('a rider without a signal delivers no fix', async () => {
  const { services, fakes, rider } = await startSimulatedRide();
  rider.setHasSignal(false);
  fakes.time.advance(6000);

  expect(services.location.store.getState().signal).toBe('lost');
});
