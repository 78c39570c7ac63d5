import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildRide } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { pressButton, renderApp } from '../support/renderApp';

async function renderHistory(storedRides, options = {}) {
  const app = await createTestApp(options);
  storedRides.forEach((ride) => app.services.rides.insertRide(ride, []));
  await renderApp(app, '/history');
  await screen.findByRole('heading', { name: 'History' });
  return app;
}

describe('a saved ride', () => {
  test('shows its date, distance, duration and average speed', async () => {
    await renderHistory([buildRide()]);

    expect(
      screen.getByLabelText('Morning ride, Yesterday, 8:00, 5.0 km, 17 min, average 18 km/h'),
    ).toBeOnTheScreen();
  });

  test('is in imperial units in the totals, the week and the month', async () => {
    await renderHistory([buildRide({ distanceM: 5000 })], { settings: { units: 'imperial' } });

    expect(screen.getByLabelText('Distance, 3.1 mi')).toBeOnTheScreen();
    expect(screen.getByText('3.1 mi this week')).toBeOnTheScreen();
    expect(screen.getByLabelText('June, 3.1 mi')).toBeOnTheScreen();
  });

  test('at 8:00 in London shows 8:00 in New York', async () => {
    const ride = buildRide({ startedAtMs: Date.parse('2027-06-10T07:00:00Z'), utcOffsetMin: 60 });
    await renderHistory([ride], { utcOffsetMin: -240 });

    expect(screen.getByText(/^Thu 10, 8:00 /)).toBeOnTheScreen();
  });

  test('is marked when the watch recorded it', async () => {
    await renderHistory([buildRide({ startSource: 'watch' })]);

    expect(screen.getByLabelText(/recorded on Apple Watch$/)).toBeOnTheScreen();
  });

  test('appears while History is open', async () => {
    const app = await renderHistory([]);

    await act(() => app.services.rides.insertRide(buildRide({ name: 'Commute' }), []));

    expect(await screen.findByText('Commute')).toBeOnTheScreen();
  });

  test('causes no refresh while another tab is open', async () => {
    const { services } = await renderHistory([]);
    await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    const listener = jest.fn();
    services.history.store.subscribe(listener);

    await act(() => services.rides.insertRide(buildRide(), []));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a ride to review', () => {
  const savedRide = buildRide({ id: 'saved' });
  const endedRide = buildRide({ id: 'ended', state: 'ended' });

  test('is listed outside the totals', async () => {
    await renderHistory([savedRide, endedRide]);

    expect(screen.getByLabelText('To review, 1 ride')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 5.0 km')).toBeOnTheScreen();
  });

  test('says why it may not be a ride', async () => {
    await renderHistory([{ ...endedRide, discardReason: 'vehicle' }]);

    expect(screen.getByText(/car or a train/)).toBeOnTheScreen();
  });

  test('joins the totals on Save', async () => {
    await renderHistory([savedRide, endedRide]);

    await pressButton('Save');

    expect(await screen.findByLabelText('Distance, 10.0 km')).toBeOnTheScreen();
    expect(screen.queryByText('To review')).not.toBeOnTheScreen();
  });

  test('stays, with a message, when Save fails', async () => {
    const app = await renderHistory([endedRide]);
    app.setIsStorageFailing(true);

    await pressButton('Save');

    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
    expect(screen.getByText('To review')).toBeOnTheScreen();
  });

  test('is deleted once Discard is confirmed', async () => {
    const { services } = await renderHistory([endedRide]);

    await pressButton('Discard');
    await pressButton('Discard ride');

    expect(services.rides.getRide('ended')).toBeUndefined();
  });

  test('is kept when Discard is cancelled', async () => {
    const { services } = await renderHistory([endedRide]);

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(services.rides.getRide('ended')).toEqual(endedRide);
  });
});
