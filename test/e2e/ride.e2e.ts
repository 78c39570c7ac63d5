import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pressSimulatorControl, setUpPreview } from './setUpPreview';

const preview = setUpPreview();

const ONBOARDING_STEP_COUNT = 3;

test('a new rider records and saves a ride with no console error', async () => {
  const { page, errors } = await preview.openPage();
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  for (let step = 1; step <= ONBOARDING_STEP_COUNT; step += 1) {
    await page.getByLabel(`Step ${step} of ${ONBOARDING_STEP_COUNT}`).waitFor();
    await pressButton('Skip for now');
  }
  await page.getByRole('tab', { name: 'Ride' }).click();
  await pressButton('Start');
  await pressSimulatorControl(page, '10×');
  await page.getByLabel(/^Duration, [1-9]/).waitFor();
  await pressButton('End');
  await pressButton('Save ride');
  await page.getByRole('button', { name: /^Rename / }).waitFor();
  await pressButton('Back');
  await page.getByRole('tab', { name: 'History' }).click();

  const row = await page.getByRole('button', { name: / ride, Today/ }).getAttribute('aria-label');
  const distance = Number(/, ([\d.]+) (km|mi),/.exec(row ?? '')?.[1]);
  assert.ok(distance >= 0.2, `Expected a distance of at least 0.2 in "${row}"`);
  assert.deepEqual(errors, []);
});
