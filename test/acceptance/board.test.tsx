import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPairedApp, getBoardState, listOperations } from '../board/boardSupport';
import { travelDistance } from '../ride-screen/rideScreenSupport';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

test('choosing Pro selects its chip after confirmation and lowers the range by the factor ratio', async () => {
  const app = await createPairedApp({ mode: 'Eco', pack: 'Extended', batteryPct: 100 });
  app.fakes.boardLink.setConditions({ latencyMs: 100 });
  await renderApp(app);
  expect(screen.getByLabelText('Range in Eco, 24.0 km')).toBeOnTheScreen(); // 22 km × 1.1

  await fireEvent.press(screen.getByRole('radio', { name: /^Pro/ }));
  expect(screen.getByRole('radio', { name: /^Pro/ })).not.toBeChecked();
  await advanceTime(app, 500);

  expect(screen.getByRole('radio', { name: /^Pro/ })).toBeChecked();
  expect(screen.getByLabelText('Range in Pro, 20.0 km')).toBeOnTheScreen(); // 22 km × 0.9
});

test('the lights toggle reverts with a message after 2 s without a response', async () => {
  const app = await createPairedApp({ isIgnoringWrites: true });
  await renderApp(app);

  await fireEvent.press(screen.getByRole('switch', { name: 'Headlights' }));
  await advanceTime(app, 1_999);
  expect(screen.getByRole('switch', { name: 'Headlights' })).toBeChecked();
  await advanceTime(app, 1);

  expect(screen.getByRole('switch', { name: 'Headlights' })).not.toBeChecked();
  expect(screen.getByText("Board didn't respond")).toBeOnTheScreen();
});

test('a ride continues without a battery value while the app tries to reconnect', async () => {
  const app = await createPairedApp({ batteryPct: 82 });
  await app.services.location.requestAccess();
  await renderApp(app, '/ride');
  await pressButton('Start');
  await travelDistance(app, 100);
  expect(screen.getByTestId('battery-tile')).toHaveTextContent(/82/);

  app.fakes.boardLink.operations.length = 0;
  await act(async () => app.fakes.boardLink.board.stop());
  for (let intervalIndex = 0; intervalIndex < 4; intervalIndex += 1) {
    await advanceTime(app, 0);
    await travelDistance(app, 25);
  }
  await advanceTime(app, 0);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Distance, 0\.(19|20) km/)).toBeOnTheScreen();
  expect(screen.getByTestId('battery-tile')).toHaveTextContent(/—/);
  expect(getBoardState(app).connection).toBe('lost');
  expect(listOperations(app, 'connect')).toHaveLength(5);
});
