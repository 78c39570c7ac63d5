import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressButton } from '../support/renderApp';
import { openRideScreen, startRide, travelDistance } from './rideScreenSupport';

/** Returns the labels of the views that `action` rendered again, which gives them new props. */
async function getRenderedLabels(action) {
  const views = screen.getAllByLabelText(/./, { includeHiddenElements: true });
  const previousProps = views.map((view) => view.props);
  await action();
  return views
    .filter((view, index) => view.props !== previousProps[index])
    .map((view) => (view.props['aria-label'] ?? view.props.accessibilityLabel).split(',')[0]);
}

async function startMovingRide() {
  const app = await startRide();
  await travelDistance(app, 500, 10);
  return app;
}

test('a fix at constant speed renders only the map, the distance and the duration', async () => {
  const app = await startMovingRide();

  expect(await getRenderedLabels(() => travelDistance(app, 10, 10))).toEqual([
    'Map of your position and route',
    'Distance',
    'Duration',
  ]);
});

test('a fix changes only the tail and the rider among the overlays', async () => {
  const app = await startMovingRide();
  const getOverlays = () => screen.getByTestId('route-map').props.overlays;
  const previousOverlays = getOverlays();
  await travelDistance(app, 10, 10);

  const changed = getOverlays().filter(({ data }, index) => data !== previousOverlays[index].data);
  expect(changed.map(({ id }) => id)).toEqual(['tail', 'rider']);
});

test('a fix renders nothing while the phone is locked', async () => {
  const app = await startMovingRide();
  await act(async () => app.fakes.lifecycle.setIsForeground(false));

  expect(await getRenderedLabels(() => travelDistance(app, 100, 5))).toEqual([]);
});

test('a fix renders nothing while another tab is open', async () => {
  const app = await startMovingRide();
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await getRenderedLabels(() => travelDistance(app, 100, 5))).toEqual([]);
});

test('the tiles catch up when the phone is unlocked', async () => {
  const app = await startMovingRide();
  await act(async () => app.fakes.lifecycle.setIsForeground(false));
  await travelDistance(app, 510, 10);
  await act(async () => app.fakes.lifecycle.setIsForeground(true));

  expect(screen.getByLabelText('Distance, 1.00 km')).toBeOnTheScreen();
});

test('no timer or GPS runs once the idle screen has a position', async () => {
  const app = await openRideScreen();
  await travelDistance(app, 5);

  expect(app.getTimerCount()).toBe(0);
  expect(app.fakes.locationSource.isRunning()).toBe(false);
});

test('no timer or GPS runs after a ride has ended', async () => {
  const app = await startMovingRide();
  await pressButton('End');
  await advanceTime(app, 0);

  expect(app.getTimerCount()).toBe(0);
  expect(app.fakes.locationSource.isRunning()).toBe(false);
});
