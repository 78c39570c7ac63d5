import { after, before } from 'node:test';
import type { Page } from 'playwright-core';

import { startPreview, type Preview } from '../../scripts/support/preview';

/** Starts the preview for the tests of one file. PREVIEW_URL reuses a running `npm run dev`. */
export function setUpPreview(): Pick<Preview, 'openPage'> {
  let preview: Preview;
  before(async () => {
    preview = await startPreview({ previewUrl: process.env.PREVIEW_URL });
  });
  after(() => preview.close());
  return { openPage: (parameters, options) => preview.openPage(parameters, options) };
}

export async function pressSimulatorControl(page: Page, label: string) {
  await page.getByRole('button', { name: 'Simulator', exact: true }).click();
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('button', { name: 'Hide simulator' }).click();
}
