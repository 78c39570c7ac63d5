import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { Role } from 'react-native';

import { flushPromises } from '../../dev/fakes/fakeTime';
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

/** Presses a control and lets the promises that it starts settle. */
export async function pressControl(role: Role, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
