import { act, fireEvent, screen } from 'expo-router/testing-library';

import { REMOTE_ADVERTISEMENT } from '../../dev/fakes/fakeBoardLink';
import { createTestApp } from '../support/createTestApp';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createPairedApp } from './boardSupport';

async function renderPairedApp(boardState = {}, path = '/') {
  const app = await createPairedApp(boardState);
  await renderApp(app, path);
  return app;
}

async function openScan(app) {
  await renderApp(app);
  await pressButton('Scan for board');
  await advanceTime(app, 1_000);
}

const listEnabledChips = () => screen.queryAllByRole('radio', { disabled: false });

describe('Board', () => {
  test("shows the range of each mode in the rider's unit", async () => {
    const app = await renderPairedApp({ batteryPct: 100 });
    await act(async () => app.services.settings.updateSettings({ units: 'imperial' }));

    expect(screen.getAllByRole('radio')).toHaveLength(5);
    for (const name of [
      'Beginner, 15.5 mi',
      'Eco, 15.0 mi',
      'Expert, 13.5 mi',
      'Pro, 12.5 mi',
      'Hyper, 11.0 mi',
    ]) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  test('asks the rider to slow down before a mode change', async () => {
    await renderPairedApp({ speedMps: 4 });
    await pressControl('radio', /^Pro/);

    expect(screen.getByText('Slow down to change mode')).toBeOnTheScreen();
  });

  test('disables a mode beyond the mode count, with the reason', async () => {
    await renderPairedApp({ modeCount: 4 });

    expect(screen.getByRole('radio', { name: /^Hyper/ })).toBeDisabled();
    expect(screen.getByText("This board doesn't offer Hyper.")).toBeOnTheScreen();
  });

  test('disables the lights of a board without them, with the reason', async () => {
    await renderPairedApp({ hasLights: false });

    expect(screen.getByRole('switch', { name: 'Headlights' })).toBeDisabled();
    expect(screen.getByText('Not on this board')).toBeOnTheScreen();
  });

  test('disables every control on unknown firmware, with the reason', async () => {
    await renderPairedApp({ firmware: 'v3.0.1' });

    expect(listEnabledChips()).toEqual([]);
    expect(screen.getByRole('switch', { name: 'Headlights' })).toBeDisabled();
    expect(screen.getByText('Unknown firmware')).toBeOnTheScreen();
  });

  test('shows the last known values with locked chips while disconnected', async () => {
    const app = await renderPairedApp({ batteryPct: 40 });
    await act(async () => app.services.board.disconnect());

    expect(screen.getByLabelText('Last known, 40 %')).toBeOnTheScreen();
    expect(listEnabledChips()).toEqual([]);
  });

  test('connects again by hand after the reconnection period', async () => {
    const app = await renderPairedApp();
    await act(async () => app.fakes.boardLink.board.stop());
    await advanceTime(app, 120_000);
    app.fakes.boardLink.board.start();
    await pressButton('Try again');

    expect(screen.getByText('Connected · Extended Range')).toBeOnTheScreen();
  });

  test('links to the system settings when Bluetooth is denied', async () => {
    const app = await renderPairedApp();
    await act(async () => app.fakes.boardLink.setAccess('denied'));
    await pressButton('Open Settings');

    expect(app.fakes.systemUi.openedUrls).toEqual(['app-settings:']);
  });

  test('does not re-render the 3D view for a speed notification', async () => {
    const BoardView = jest.fn(() => null);
    const app = await createPairedApp();
    await renderApp({ ...app, services: { ...app.services, BoardView } });
    BoardView.mockClear();
    await act(async () => app.fakes.boardLink.board.setSpeedMps(5));
    await advanceTime(app, 5_000);

    expect(BoardView).not.toHaveBeenCalled();
  });
});

describe('Scan', () => {
  test('pairs the tapped board and returns to Board', async () => {
    const app = await createTestApp();
    await openScan(app);
    await pressButton(/^Boosted Stealth, Strong signal/);

    expect(screen.getByText('Connected · Extended Range')).toBeOnTheScreen();
    expect(screen.queryByText('How to pair')).not.toBeOnTheScreen();
  });

  test('disables an unsupported peripheral', async () => {
    const app = await createTestApp();
    app.fakes.boardLink.setOtherPeripherals([REMOTE_ADVERTISEMENT]);
    await openScan(app);

    expect(screen.getByRole('button', { name: /Not a supported board/ })).toBeDisabled();
  });

  test('offers a retry after 20 s without a board', async () => {
    const app = await createTestApp();
    app.fakes.boardLink.board.stop();
    await openScan(app);
    await advanceTime(app, 19_000);
    expect(screen.getByText('No boards found')).toBeOnTheScreen();

    app.fakes.boardLink.board.start();
    await pressButton('Try again');
    await advanceTime(app, 1_000);
    expect(screen.getByText('Boosted Stealth')).toBeOnTheScreen();
  });

  test('starts searching once the rider grants access in the system settings', async () => {
    const app = await createTestApp();
    app.fakes.boardLink.setPromptResult('denied');
    await openScan(app);
    await act(async () => app.fakes.boardLink.setAccess('granted'));
    await advanceTime(app, 1_000);

    expect(screen.getByText('Boosted Stealth')).toBeOnTheScreen();
  });

  test('stops searching when the rider leaves', async () => {
    const app = await createTestApp();
    await openScan(app);
    await pressButton('Back');

    expect(app.fakes.time.getTimerCount()).toBe(0);
  });
});

describe('Diagnostics', () => {
  test.each(['V2 Dual+', '1,284 km', '69A10A2A', 'v2.7.2', 'Extended Range', '4.03 V', '25 °C'])(
    'shows %s',
    async (text) => {
      await renderPairedApp({ model: 'V2DualPlus', hasSensors: true }, '/diagnostics');

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('omits the sensor rows of a board without sensors', async () => {
    await renderPairedApp({}, '/diagnostics');

    expect(screen.queryByText(/Cell voltage|Temperature/)).not.toBeOnTheScreen();
  });

  test('shows the last connection time after Disconnect', async () => {
    await renderPairedApp({}, '/diagnostics');
    await pressButton('Disconnect');

    expect(screen.getByText('16 June 2027, 8:00')).toBeOnTheScreen();
  });

  test('renames the board', async () => {
    await renderPairedApp({}, '/diagnostics');
    await pressButton('Nickname, None');
    await fireEvent.changeText(screen.getByPlaceholderText('Stealth'), 'Commuter');
    await pressButton('Save');

    expect(screen.getByText('Connected · Commuter')).toBeOnTheScreen();
  });

  test('forgets the board after confirmation', async () => {
    await renderPairedApp();
    await pressButton('Diagnostics');
    await pressButton('Forget board');
    await pressButton('Forget');

    expect(screen.getByText('Connect your board')).toBeOnTheScreen();
  });
});
