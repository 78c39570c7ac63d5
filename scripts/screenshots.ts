import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import { startPreview, type Preview } from './support/preview';
import { resolveArgumentPath } from './support/resolveArgumentPath';
import { runCommand } from './support/runCommand';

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
const SETTLE_DURATION_MS = 400;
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

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction(() => !document.querySelector('[data-loading="true"]'));
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/** Opens the scenario in the running page and writes one picture per theme. */
async function captureScenario(page: Page, name: string, format: Format): Promise<void> {
  await page.emulateMedia({ colorScheme: format.themes[0] });
  await page.evaluate((scenarioName) => window.camberPreview.showScenario(scenarioName), name);
  for (const theme of format.themes) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilSettled(page);
    const suffix = options['font-scale'] === '1' ? '' : `.text${options['font-scale']}`;
    const fileName = `${name}.${theme}.${format.size}${suffix}.png`;
    await page.screenshot({ path: path.join(resolveArgumentPath(outputDirectory), fileName) });
    console.log(fileName);
  }
}

async function captureFormat(preview: Preview, format: Format): Promise<void> {
  const [width, height] = format.size.split('x').map(Number);
  const { page, errors } = await preview.openPage(
    { scenario: 'app-splash', fontScale: options['font-scale'], hidePanel: '' },
    { viewport: { width, height }, deviceScaleFactor: 2, insets: format.insets },
  );
  if (errors.length > 0) throw new Error(`The preview did not start: ${errors.join('\n')}`);
  // The dev server's error overlay is not part of the app.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });

  const allNames = await page.evaluate(() => window.camberPreview.scenarioNames);
  const names = allNames.filter((name) => new RegExp(options.filter).test(name));
  if (names.length === 0) throw new Error(`--filter ${options.filter} matches no scenario`);
  for (const name of names) {
    await captureScenario(page, name, format).catch((error: Error) => errors.push(error.message));
    for (const error of errors.splice(0).filter((text) => !EXPECTED_ERROR_PATTERN.test(text))) {
      console.error(`${name}: ${error}`);
      process.exitCode = 1;
    }
  }
  await page.close();
}

function selectFormats(): Format[] {
  const formats = FORMATS.filter(({ size }) => size === (options.size ?? size))
    .map((format) => ({
      ...format,
      themes: format.themes.filter((theme) => theme === (options.theme ?? theme)),
    }))
    .filter(({ themes }) => themes.length > 0);
  if (formats.length > 0) return formats;
  const choices = FORMATS.map(({ size, themes }) => `${size} (${themes.join(', ')})`);
  throw new Error(`--size and --theme must match one of ${choices.join(', ')}`);
}

async function captureScreenshots(): Promise<void> {
  if (!outputDirectory) throw new Error(USAGE);
  const formats = selectFormats();
  const preview = await startPreview({
    previewUrl: options['preview-url'],
    tileDirectory: options['tile-directory'],
  });
  try {
    for (const format of formats) await captureFormat(preview, format);
  } finally {
    await preview.close();
  }
}

runCommand(captureScreenshots);
