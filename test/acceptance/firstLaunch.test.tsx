import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('History shows the empty message on a fresh install', async () => {
  await renderApp(await createTestApp());

  await fireEvent.press(await screen.findByRole('tab', { name: 'History' }));

  expect(await screen.findByText('No rides yet. Start one from the Ride tab.')).toBeOnTheScreen();
});
