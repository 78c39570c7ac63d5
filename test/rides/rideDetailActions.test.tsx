import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildRide } from '../support/buildRide';
import { pressButton } from '../support/renderApp';
import { renderRide } from './renderRide';

describe('editing', () => {
  async function enterName(name) {
    await pressButton('Rename Morning ride');
    await fireEvent.changeText(screen.getByLabelText('Name'), name);
  }

  test('shows the new name after Save', async () => {
    await renderRide();

    await enterName('River loop');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Rename River loop' })).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    const { getRide } = await renderRide();

    await enterName('   ');
    await pressButton('Save');

    expect(screen.getByText('Give the ride a name.')).toBeOnTheScreen();
    expect(getRide().name).toBe('Morning ride');
  });

  test('stops a name at 60 characters', async () => {
    await renderRide();

    await enterName('x'.repeat(61));

    expect(screen.getByText('60 / 60')).toBeOnTheScreen();
  });

  test('keeps the typed name when the write fails', async () => {
    const { setIsStorageFailing } = await renderRide();
    setIsStorageFailing(true);

    await enterName('River loop');
    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('River loop');
  });

  test('asks before it drops a typed name', async () => {
    await renderRide();
    await enterName('River loop');
    await pressButton('Close');

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('River loop');
  });

  test('stores notes of at most 500 characters', async () => {
    const { getRide } = await renderRide();

    await pressButton('Add notes');
    await fireEvent.changeText(screen.getByLabelText('Notes'), 'x'.repeat(501));
    await pressButton('Save');

    expect(getRide().notes).toBe('x'.repeat(500));
  });
});

describe('export', () => {
  test('shares a GPX file', async () => {
    const { fakes } = await renderRide();

    await pressButton('Export');
    await pressButton('Export GPX');

    expect(fakes.fileSystem.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(/\.gpx$/) },
    ]);
  });

  test('keeps its sheet open after sharing', async () => {
    await renderRide();

    await pressButton('Export');
    await pressButton('Export GPX');

    expect(screen.getByRole('heading', { name: 'Export ride' })).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const { fakes } = await renderRide();
    fakes.fileSystem.setIsFailing(true);

    await pressButton('Export');
    await pressButton('Export JSON');

    expect(await screen.findByText("Couldn't export this ride")).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('says that the workout stays', async () => {
    const { services } = await renderRide({ healthStatus: 'synced' });

    await pressButton('Delete ride');

    const message = `Its workout stays in ${services.health.storeName}`;
    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
  });

  test('keeps the ride on Cancel', async () => {
    const { getRide } = await renderRide();

    await pressButton('Delete ride');
    await pressButton('Cancel');

    expect(getRide()).toEqual(buildRide());
  });

  test('reports a failed write', async () => {
    const { setIsStorageFailing } = await renderRide();
    setIsStorageFailing(true);

    await pressButton('Delete ride');
    await pressButton('Delete');

    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
  });

  test('from outside the screen shows "Ride not found"', async () => {
    const { services } = await renderRide();

    await act(() => services.rides.deleteRide('ride-1'));

    expect(screen.getByText('Ride not found')).toBeOnTheScreen();
  });
});

test('saves a ride under review', async () => {
  const { getRide } = await renderRide({ state: 'ended' });

  await pressButton('Save');

  expect(getRide().state).toBe('saved');
});
