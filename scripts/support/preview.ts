import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import { startDevServer } from './devServer';
import { startTileServer } from './tileServer';

interface PreviewOptions {
  /** A running `npm run dev`. Without it, one is started. */
  previewUrl?: string;
  tileDirectory?: string;
}

export interface PreviewPage {
  page: Page;
  /** Console errors, uncaught exceptions and requests to other hosts. */
  errors: string[];
}

interface PageOptions extends BrowserContextOptions {
  /** The safe area to emulate. */
  insets?: { top: number; bottom: number };
}

export interface Preview {
  /** `parameters` are the preview's query parameters, such as `scenario`. */
  openPage(parameters?: Record<string, string>, options?: PageOptions): Promise<PreviewPage>;
  close(): Promise<void>;
}

/** The first request waits for Metro to bundle the app. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 90_000;
const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

async function collectErrors(page: Page): Promise<string[]> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.route(
    (url) => url.protocol.startsWith('http') && !LOCAL_HOSTNAMES.includes(url.hostname),
    (route) => {
      errors.push(`Blocked a request to ${route.request().url()}`);
      return route.abort();
    },
  );
  return errors;
}

/** Opens the browser preview in headless Chromium, with tiles from this machine only. */
export async function startPreview({
  previewUrl,
  tileDirectory,
}: PreviewOptions): Promise<Preview> {
  const executablePath = findChromium();
  const tileServer = await startTileServer(tileDirectory);
  let devServer = { url: previewUrl ?? '', close: () => {} };
  let browser: Browser;

  function closeServers(): void {
    tileServer.close();
    devServer.close();
  }

  try {
    if (!previewUrl) devServer = await startDevServer();
    browser = await chromium.launch({
      executablePath,
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    });
  } catch (error) {
    // An open server would keep the process from exiting.
    closeServers();
    throw error;
  }

  return {
    async openPage(parameters, { insets = {}, ...options } = {}) {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const errors = await collectErrors(page);
      // Cuts off Fast Refresh, so that an edit cannot reload the page in the middle of a run.
      await page.routeWebSocket(/./, () => {});
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      const query = new URLSearchParams({ ...parameters, tiles: tileServer.origin });
      await page.goto(`${devServer.url}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
      return { page, errors };
    },

    async close() {
      await browser.close();
      closeServers();
    },
  };
}
