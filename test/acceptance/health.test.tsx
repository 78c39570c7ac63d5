import { screen } from 'expo-router/testing-library';

import { startRide, travelDistance } from '../ride-screen/rideScreenSupport';
import { pressButton } from '../support/renderApp';

test('with Health denied, the ride is saved with the status denied and a warning shows', async () => {
  const app = await startRide({ healthOn: true });
  app.fakes.healthSink.setAccess('denied');
  await travelDistance(app, 500);
  await pressButton('End');
  await pressButton('Save ride');

  expect(await screen.findByText('Health access denied')).toBeOnTheScreen();
  expect(app.services.rides.listRidesInStates(['saved'])).toMatchObject([
    { healthStatus: 'denied' },
  ]);
});
