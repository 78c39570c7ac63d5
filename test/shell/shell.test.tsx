import { act, screen } from 'expo-router/testing-library';

import { flushPromises } from '../../dev/fakes/fakeTime';
import { startLaunch } from '../../src/shell/launch';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';
import { createAppWithBoard, startRide, travelDistance } from '../support/rideWithBoard';

describe('launch', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  async function startFailingLaunch(services) {
    const start = jest
      .fn()
      .mockRejectedValueOnce(new Error('disk full'))
      .mockResolvedValue(services);
    const launch = startLaunch(start);
    await flushPromises();
    return launch;
  }

  test('reports a database that fails to open', async () => {
    const launch = await startFailingLaunch({});

    expect(launch.store.getState()).toEqual({ services: null, hasFailed: true });
  });

  test('recovers on a retry', async () => {
    const { services } = await createTestApp();
    const launch = await startFailingLaunch(services);

    launch.retry();
    await flushPromises();

    expect(launch.store.getState().services).toBe(services);
  });
});

test('explains an unknown route', async () => {
  await renderApp(await createTestApp(), '/no-such-screen');

  expect(screen.getByRole('button', { name: 'Go to Board' })).toBeOnTheScreen();
});

test('marks the Ride tab while a ride is in progress', async () => {
  const app = await createTestApp();
  await app.services.location.requestAccess();
  await renderApp(app, '/history');

  await act(() => app.services.recorder.startRide());

  expect(screen.getByHintText('A ride is in progress')).toBeOnTheScreen();
});

test('a ride keeps recording after a screen fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const BoardView = () => {
    throw new Error('Simulated render failure');
  };
  const app = await createAppWithBoard();
  await startRide(app);
  await renderApp({ ...app, services: { ...app.services, BoardView } });
  await act(async () => travelDistance(app, 500));
  consoleError.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(app.services.recorder.store.getState().distanceM).toBeCloseTo(500, -1);
});
