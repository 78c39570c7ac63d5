import { fireEvent, screen } from '@testing-library/react-native';

import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { advanceTime, renderApp } from '../support/renderApp';

test('the share sheet receives valid JSON with a ride object and a points array', async () => {
  const app = await createTestApp();
  app.services.rides.insertRide(buildRide(), buildTrackPoints(100));
  await renderApp(app, '/rides/ride-1');

  await fireEvent.press(await screen.findByRole('button', { name: 'Export' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Export JSON' }));
  await advanceTime(app, 0);

  const [sharedFile] = app.fakes.fileSystem.sharedFiles;
  const { ride, points } = JSON.parse(sharedFile.text);
  expect(sharedFile.mimeType).toBe('application/json');
  expect(ride).toMatchObject({ id: 'ride-1', distanceM: 5000 });
  expect(points).toHaveLength(100);
});
