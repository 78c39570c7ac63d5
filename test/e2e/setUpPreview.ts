import { after, before } from 'node:test';
import type { Page } from 'playwright-core';

import { startPreview, type Preview } from '../../scripts/support/preview';

const ONBOARDING_STEP_COUNT = 3;

/** Starts the preview for the tests of one file. PREVIEW_URL reuses a running `npm run dev`. */
export function setUpPreview(): Pick<Preview, 'openPage'> {
  let preview: Preview;
  before(async () => {
    preview = await startPreview({ previewUrl: process.env.PREVIEW_URL });
  });
  after(() => preview?.close());
  return { openPage: (parameters, options) => preview.openPage(parameters, options) };
}

export async function pressSimulatorControl(page: Page, label: string) {
  for (const name of ['Simulator', label, 'Hide simulator']) await pressButton(page, name);
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function skipOnboarding(page: Page) {
  for (let step = 1; step <= ONBOARDING_STEP_COUNT; step += 1) {
    await page.getByLabel(`Step ${step} of ${ONBOARDING_STEP_COUNT}`).waitFor();
    await pressButton(page, 'Skip for now');
  }
}
