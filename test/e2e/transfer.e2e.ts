import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';

import { pressButton, pressSimulatorControl, setUpPreview, skipOnboarding } from './setUpPreview';

const preview = setUpPreview();

async function skipOnboardingAndOpenSettings(page: Page) {
  await skipOnboarding(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('an exported history returns after Delete all data, with no console error', async () => {
  const { page, errors } = await preview.openPage();
  await skipOnboardingAndOpenSettings(page);
  await pressSimulatorControl(page, 'Load sample rides');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export all rides'),
  ]);
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await skipOnboardingAndOpenSettings(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import rides'),
  ]);
  await fileChooser.setFiles(await download.path());

  assert.equal(await page.getByText(/^\d+ imported/).textContent(), '48 imported');
  assert.deepEqual(errors, []);
});
