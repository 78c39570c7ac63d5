import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pairBoard } from '../../dev/pairBoard';
import { changeLocationAccess } from '../../dev/simulator/controls/rider';
import { createTestApp } from '../support/createTestApp';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { openRideScreen, startRide, travelDistance } from './rideScreenSupport';

describe('location access', () => {
  test('one press on a fresh install requests access and starts the ride', async () => {
    await renderApp(await createTestApp(), '/ride');
    await pressButton('Start');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('a refusal starts no ride', async () => {
    const app = await createTestApp();
    app.fakes.locationSource.setRequestResult('denied');
    await renderApp(app, '/ride');
    await pressButton('Start');

    expect(app.services.recorder.store.getState().phase).toBe('idle');
  });

  test.each([
    ['denied', 'Location is needed to ride'],
    ['approximate', 'Turn on precise location'],
    ['servicesOff', 'Location is switched off'],
  ])('%s is explained, with a link to the settings', async (access, title) => {
    const app = await openRideScreen();
    const openSettings = jest.spyOn(app.services.systemUi, 'openSettings');
    await act(() => changeLocationAccess(app, access));
    await pressButton('Open Settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });

  test('a grant in the settings brings Start back', async () => {
    const app = await openRideScreen();
    await act(() => changeLocationAccess(app, 'denied'));
    await act(() => changeLocationAccess(app, 'granted'));

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('a ride can still be ended after access is withdrawn', async () => {
    const app = await startRide();
    await act(() => changeLocationAccess(app, 'denied'));

    expect(screen.getByText('Location is needed to ride')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  test.each([
    ['metric', 'Speed, 18 km/h', 'Distance, 1.00 km'],
    ['imperial', 'Speed, 11 mph', 'Distance, 0.62 mi'],
  ])('show speed and distance in %s units', async (units, speedLabel, distanceLabel) => {
    await travelDistance(await startRide({ units }), 1005);

    expect(screen.getByLabelText(speedLabel)).toBeOnTheScreen();
    expect(screen.getByLabelText(distanceLabel)).toBeOnTheScreen();
  });

  test('show the elevation gain', async () => {
    const { fakes } = await startRide();
    const movement = { distanceM: 1000, speedMps: 5, climbM: 50 };
    await act(async () => fakes.locationSource.emitFixes(movement));

    expect(screen.getByLabelText(/^Elevation gain, 4\d m$/)).toBeOnTheScreen();
  });

  test('the speed is "—" once the last fix is 5 s old', async () => {
    const app = await startRide();
    await travelDistance(app, 30, 3);
    await advanceTime(app, 5000);

    expect(screen.getByLabelText('Speed, unknown')).toHaveTextContent('— km/h');
  });

  test('the duration advances without fixes', async () => {
    await advanceTime(await startRide(), 7000);

    expect(screen.getByLabelText('Duration, 0:07')).toBeOnTheScreen();
  });

  test('the duration excludes a pause', async () => {
    const app = await startRide();
    await advanceTime(app, 7000);
    await pressButton('Pause');
    await advanceTime(app, 60_000);
    await pressButton('Resume');
    await advanceTime(app, 2000);

    expect(screen.getByLabelText('Duration, 0:09')).toBeOnTheScreen();
  });

  test('the battery tile shows the level and the remaining range', async () => {
    const app = await startRide();
    await act(() => pairBoard(app, { batteryPct: 74, mode: 'Pro' }));

    expect(screen.getByLabelText('Battery, 74 %, 14.5 km left')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('the Auto badge shows while auto-start is on', async () => {
    await openRideScreen({ autoStart: true });

    expect(screen.getByText('Auto')).toBeOnTheScreen();
  });

  test('a resumed ride says that it waits for GPS until a fix arrives', async () => {
    const app = await createTestApp();
    await app.services.location.requestAccess();
    app.services.recorder.startRide();
    await advanceTime(app, 0);
    await travelDistance(app, 500);
    await app.relaunch(10_000);
    await renderApp(app, '/ride');
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();

    await travelDistance(app, 5);
    expect(screen.queryByText('Waiting for GPS')).toBeNull();
  });

  test('a failed write is reported', async () => {
    const app = await startRide();
    app.setIsStorageFailing(true);
    await travelDistance(app, 100);

    expect(screen.getByText("Can't save your ride right now")).toBeOnTheScreen();
  });
});

describe('map', () => {
  const getCamera = () => screen.getByTestId('route-map').props.camera;

  function getRiderLonLat({ fakes }) {
    const { lon, lat } = fakes.locationSource.createFix();
    return [lon, lat];
  }

  test('centres on the rider before a ride', async () => {
    const app = await openRideScreen();
    await travelDistance(app, 5);

    expect(getCamera().center).toEqual(getRiderLonLat(app));
  });

  test('stops following after a gesture', async () => {
    const app = await startRide();
    await travelDistance(app, 50);
    await fireEvent(screen.getByTestId('route-map'), 'gesture');
    await travelDistance(app, 50);

    expect(getCamera()).toBeNull();
  });

  test('follows again after recentring', async () => {
    const app = await startRide();
    await travelDistance(app, 50);
    await fireEvent(screen.getByTestId('route-map'), 'gesture');
    await pressButton('Recentre map');
    await travelDistance(app, 50);

    expect(getCamera().center).toEqual(getRiderLonLat(app));
  });

  test('follows again when a ride starts', async () => {
    const app = await openRideScreen();
    await travelDistance(app, 5);
    await fireEvent(screen.getByTestId('route-map'), 'gesture');
    await pressButton('Start');

    expect(getCamera().center).toEqual(getRiderLonLat(app));
  });

  test('links to the licence of the map data', async () => {
    const app = await startRide();
    const openUrl = jest.spyOn(app.services.systemUi, 'openUrl');
    await travelDistance(app, 50);
    await fireEvent.press(screen.getByRole('link', { name: 'Data from OpenStreetMap' }));

    expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});
