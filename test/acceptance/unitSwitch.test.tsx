import { fireEvent, screen, within } from 'expo-router/testing-library';

import { buildRide } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('History shows a ride of 5,000 m as 3.1 mi after a switch to Imperial', async () => {
  const app = await createTestApp({ settings: { units: 'metric' } });
  app.services.rides.insertRide(buildRide({ name: 'Commute', distanceM: 5000 }), []);
  await renderApp(app, '/history');

  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await fireEvent.press(await screen.findByText('Imperial'));
  await fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  const row = await screen.findByRole('button', { name: /^Commute/ });
  expect(within(row).getByText('3.1 mi')).toBeOnTheScreen();
});
