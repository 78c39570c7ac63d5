import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from '../../dev/fakes/fakeTime';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';
import { deliverFile, sendRide } from './watchSupport';

test('History names the cause of a rejected ride', async () => {
  const app = await createTestApp();
  await deliverFile(app, '{"version":2}');
  await renderApp(app, '/history');

  expect(await screen.findByText(/^Update Camber on this phone/)).toBeOnTheScreen();
});

test('"Try again" stores a ride whose write had failed', async () => {
  const app = await createTestApp();
  app.setIsStorageFailing(true);
  await sendRide(app);
  app.setIsStorageFailing(false);
  await renderApp(app, '/history');
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await act(flushPromises);

  expect(await screen.findByText('Morning ride')).toBeOnTheScreen();
  expect(screen.queryByText("A watch ride wasn't saved")).toBeNull();
});
