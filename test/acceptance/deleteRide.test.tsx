import { fireEvent, screen } from 'expo-router/testing-library';

import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('deleting one of two rides leaves the other with its track', async () => {
  const app = await createTestApp();
  const { rides } = app.services;
  const points = buildTrackPoints(50);
  rides.insertRide(buildRide({ id: 'deleted', name: 'Ride to delete' }), points);
  rides.insertRide(buildRide({ id: 'kept', name: 'Ride to keep' }), points);
  await renderApp(app, '/history');

  await fireEvent.press(await screen.findByText('Ride to delete'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Delete ride' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByLabelText('Ride, 1')).toBeOnTheScreen();
  expect(screen.queryByText('Ride to delete')).not.toBeOnTheScreen();

  await fireEvent.press(screen.getByText('Ride to keep'));

  expect(await screen.findByLabelText(/^Speed chart/)).toBeOnTheScreen();
  expect(rides.getTrackPoints('kept')).toEqual(points);
});
