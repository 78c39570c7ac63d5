import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../../src/ServicesContext';
import type { TestApp } from './createTestApp';

export function renderApp({ services }: TestApp, initialUrl = '/') {
  return renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

/** Advances the app's clock and lets the screens update. */
export function advanceTime({ fakes }: TestApp, durationMs: number) {
  return act(() => fakes.time.advanceAsync(durationMs));
}
