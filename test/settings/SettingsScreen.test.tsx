import { fireEvent, screen } from '@testing-library/react-native';

import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildEntry, listSavedRideIds } from '../transfer/transferSupport';

async function renderSettings(settings = {}) {
  const app = await createTestApp({ settings });
  app.services.rides.insertRide(buildRide(), buildTrackPoints(3));
  await renderApp(app, '/settings');
  return { ...app, getSettings: app.services.settings.store.getState };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test.each([
  ['radio', 'Imperial', { units: 'imperial' }],
  ['radio', 'Dark', { theme: 'dark' }],
  ['switch', 'Haptics', { haptics: false }],
  ['switch', 'Auto-start', { autoStart: true }],
  ['switch', 'Auto-end', { autoEnd: true }],
])('the %s %s stores its setting', async (role, name, expected) => {
  const { getSettings } = await renderSettings();

  await pressControl(role, name);

  expect(getSettings()).toMatchObject(expected);
});

test('the auto-end timeout stops at 15 minutes', async () => {
  const { getSettings } = await renderSettings({ autoEnd: true, autoEndMin: 14 });

  await pressControl('button', 'Increase auto-end timeout');
  await pressControl('button', 'Increase auto-end timeout');

  expect(getSettings().autoEndMin).toBe(15);
});

test('a weight entered in pounds is stored in kilograms', async () => {
  const { getSettings } = await renderSettings({ units: 'imperial' });

  await pressControl('button', 'Your weight, 165 lb');
  await fireEvent.changeText(screen.getByLabelText('Weight in lb'), '180');
  await pressControl('button', 'Save');

  expect(getSettings().riderWeightKg).toBeCloseTo(81.65);
});

test('a setting that cannot be stored is reported and stays as it was', async () => {
  const app = await renderSettings();
  app.setIsStorageFailing(true);

  await pressControl('switch', 'Haptics');

  expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test('shows the date of the last full export', async () => {
  await renderSettings();

  await pressControl('button', 'Export all rides');
  await pressControl('button', 'Done');

  expect(screen.getByText('Last exported 16 June 2027')).toBeOnTheScreen();
});

test('Cancel stops a running export', async () => {
  const app = await renderSettings();
  app.fakes.fileSystem.setLatencyMs(100);

  await pressControl('button', 'Export all rides');
  await pressControl('button', 'Cancel');
  await advanceTime(app, 1000);

  expect(app.fakes.fileSystem.sharedFiles).toEqual([]);
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
});

test('shows the result of an import', async () => {
  const { fakes } = await renderSettings();
  fakes.fileSystem.setPickedFile(JSON.stringify([buildEntry(), buildEntry({ id: 'new' })]));

  await pressControl('button', 'Import rides');

  expect(await screen.findByText('1 imported, 1 already here')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('deletes nothing when cancelled', async () => {
    const app = await renderSettings();

    await pressControl('button', 'Delete all data');
    await pressControl('button', 'Cancel');

    expect(listSavedRideIds(app)).toEqual(['ride-1']);
  });

  test('says that workouts remain', async () => {
    await renderSettings();

    await pressControl('button', 'Delete all data');

    expect(screen.getByText(/Workouts in Health .* remain/)).toBeOnTheScreen();
  });

  test('deletes the rides once confirmed, and says so', async () => {
    const app = await renderSettings();

    await pressControl('button', 'Delete all data');
    await pressControl('button', 'Delete everything');

    expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
    expect(listSavedRideIds(app)).toEqual([]);
  });

  test('reports a failure', async () => {
    const app = await renderSettings();
    app.setIsStorageFailing(true);

    await pressControl('button', 'Delete all data');
    await pressControl('button', 'Delete everything');

    expect(await screen.findByText("Couldn't delete everything")).toBeOnTheScreen();
  });
});

test('the privacy page names the map service', async () => {
  await renderSettings();

  await pressControl('button', 'Privacy');

  expect(await screen.findByText(/OpenFreeMap/)).toBeOnTheScreen();
});
