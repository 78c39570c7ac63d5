import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pressButton, pressSimulatorControl, setUpPreview, skipOnboarding } from './setUpPreview';

const preview = setUpPreview();

test('a new rider records and saves a ride with no console error', async () => {
  const { page, errors } = await preview.openPage();

  await skipOnboarding(page);
  await page.getByRole('tab', { name: 'Ride' }).click();
  await pressButton(page, 'Start');
  await pressSimulatorControl(page, '10×');
  await page.getByLabel(/^Duration, [1-9]/).waitFor();
  await pressButton(page, 'End');
  await pressButton(page, 'Save ride');
  await page.getByRole('button', { name: /^Rename / }).waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'History' }).click();

  const row = await page.getByRole('button', { name: / ride, Today/ }).getAttribute('aria-label');
  const distance = Number(/, ([\d.]+) (km|mi),/.exec(row ?? '')?.[1]);
  assert.ok(distance >= 0.2, `Expected a distance of at least 0.2 in "${row}"`);
  assert.deepEqual(errors, []);
});
