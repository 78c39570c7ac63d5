import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pressSimulatorControl, setUpPreview } from './setUpPreview';

const preview = setUpPreview();

test('pairs a board, changes mode, loses the board during a ride and reconnects', async () => {
  const { page, errors } = await preview.openPage({ scenario: 'board-unpaired' });
  const batteryTile = page.getByTestId('battery-tile');
  await pressSimulatorControl(page, '1×');

  await page.getByRole('button', { name: 'Scan for board' }).click();
  await page.getByRole('button', { name: /^Boosted Stealth/ }).click();
  await page.getByRole('radio', { name: /^Pro/ }).click();
  await page.getByRole('radio', { name: /^Pro/, checked: true }).waitFor();

  await pressSimulatorControl(page, 'Grant location');
  await page.getByRole('tab', { name: 'Ride' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await batteryTile.getByText('%').waitFor();

  await pressSimulatorControl(page, 'Switch board off');
  await batteryTile.getByText('—').first().waitFor();
  await pressSimulatorControl(page, 'Switch board on');
  await batteryTile.getByText('%').waitFor();

  assert.ok(await page.getByRole('button', { name: 'Pause' }).isVisible());
  assert.deepEqual(errors, []);
});
