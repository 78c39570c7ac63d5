import { act } from 'expo-router/testing-library';

import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('a fresh install has the default settings', async () => {
  const { services } = await createTestApp();

  expect(services.settings.store.getState()).toMatchObject({
    autoStart: false,
    autoEnd: false,
    autoEndMin: 3,
    healthOn: false,
    haptics: true,
    theme: 'system',
    riderWeightKg: 75,
    roundTrip: false,
  });
});

test.each(['metric', 'imperial'])('a region with %s units sets them', async (defaultUnits) => {
  const locale = { defaultUnits, uses24HourClock: true };
  const { services } = await createTestApp({ device: { locale } });

  expect(services.settings.store.getState().units).toBe(defaultUnits);
});

test('switching auto-start on also switches auto-end on', async () => {
  const { settings } = (await createTestApp()).services;
  settings.updateSettings({ autoStart: true });

  expect(settings.store.getState().autoEnd).toBe(true);
});

test('no haptic plays while haptics are off', async () => {
  const { services, fakes } = await createTestApp({ settings: { haptics: false } });
  services.recorder.startRide();

  expect(fakes.haptics.playedKinds).toEqual([]);
});

test('the chosen appearance reaches the system', async () => {
  const app = await createTestApp();
  const setColorScheme = jest.spyOn(app.fakes.systemUi, 'setColorScheme');
  await renderApp(app);
  await act(() => app.services.settings.updateSettings({ theme: 'dark' }));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
