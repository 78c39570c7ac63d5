import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import { startPreview, type Preview } from './support/preview';

interface Format {
  size: string;
  themes: ('dark' | 'light')[];
  /** The safe area of a phone of this size. */
  insets: { top: number; bottom: number };
}

const FORMATS: Format[] = [
  { size: '390x844', themes: ['dark', 'light'], insets: { top: 47, bottom: 34 } },
  { size: '320x568', themes: ['light'], insets: { top: 20, bottom: 0 } },
  { size: '440x956', themes: ['dark'], insets: { top: 62, bottom: 34 } },
];

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--tile-directory DIRECTORY] [--filter REGEX] ' +
  '[--size WIDTHxHEIGHT] [--theme dark|light] [--font-scale FACTOR] [--preview-url URL]';

/** Longer than every transition in the app. */
const SETTLE_DURATION_MS = 600;
const READY_TIMEOUT_MS = 45_000;
/** Scenarios that fail on purpose mark their errors with this word. */
const EXPECTED_ERROR_PATTERN = /Simulated/;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'tile-directory': { type: 'string' },
    'preview-url': { type: 'string' },
    'font-scale': { type: 'string', default: '1' },
    filter: { type: 'string', default: '' },
    size: { type: 'string' },
    theme: { type: 'string' },
  },
});
const [outputDirectory] = positionals;

async function listScenarioNames(preview: Preview): Promise<string[]> {
  const { page, errors } = await preview.openPage({ scenario: 'app-splash' });
  const names = await page.locator('body').getAttribute('data-scenarios');
  await page.close();
  if (!names) throw new Error(`The preview did not start: ${errors.join('\n')}`);
  return names.split(',').filter((name) => new RegExp(options.filter).test(name));
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction(() => !document.querySelector('[data-loading="true"]'));
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/** Writes one picture per theme and returns the page's unexpected errors. */
async function captureScenario(preview: Preview, name: string, format: Format): Promise<string[]> {
  const themes = format.themes.filter((theme) => theme === (options.theme ?? theme));
  if (themes.length === 0) return [];
  const [width, height] = format.size.split('x').map(Number);
  const fontScale = options['font-scale'];
  const { page, errors } = await preview.openPage(
    { scenario: name, fontScale, hidePanel: '' },
    {
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme: themes[0],
      insets: format.insets,
    },
  );
  try {
    await page.waitForSelector('body[data-is-ready]', {
      state: 'attached',
      timeout: READY_TIMEOUT_MS,
    });
    // The dev server's error overlay is not part of the app.
    await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await waitUntilSettled(page);
      const suffix = fontScale === '1' ? '' : `.text${fontScale}`;
      const fileName = `${name}.${theme}.${format.size}${suffix}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
      console.log(fileName);
    }
  } catch (error) {
    errors.push(String(error));
  }
  await page.close();
  return errors.filter((error) => !EXPECTED_ERROR_PATTERN.test(error));
}

async function captureScreenshots(): Promise<void> {
  if (!outputDirectory) throw new Error(USAGE);
  const preview = await startPreview({
    previewUrl: options['preview-url'],
    tileDirectory: options['tile-directory'],
  });
  try {
    const formats = FORMATS.filter(({ size }) => size === (options.size ?? size));
    for (const name of await listScenarioNames(preview)) {
      for (const format of formats) {
        for (const error of await captureScenario(preview, name, format)) {
          console.error(`${name}: ${error}`);
          process.exitCode = 1;
        }
      }
    }
  } finally {
    await preview.close();
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
