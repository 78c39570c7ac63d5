import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { returnToForeground } from '../../dev/returnToForeground';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

const BOARD_SCREEN_TEXT = 'Scan for board';

function createFreshInstall() {
  return createTestApp({ settings: { hasCompletedOnboarding: false } });
}

async function pressButtons(...names: string[]) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

const STEPS = [
  {
    name: 'Bluetooth',
    path: '/onboarding',
    requestLabel: 'Allow Bluetooth',
    refuseRequest: ({ fakes }: TestApp) => fakes.boardLink.setPromptResult('denied'),
    grantAccess: ({ fakes }: TestApp) => fakes.boardLink.setAccess('granted'),
    getSettingsOpenCount: ({ fakes }: TestApp) => fakes.systemUi.openedUrls.length,
  },
  {
    name: 'Location',
    path: '/onboarding?step=1',
    requestLabel: 'Allow location',
    refuseRequest: ({ fakes }: TestApp) => fakes.locationSource.setRequestResult('denied'),
    grantAccess: ({ fakes }: TestApp) => fakes.locationSource.setAccess('granted'),
    getSettingsOpenCount: ({ fakes }: TestApp) => fakes.systemUi.openedUrls.length,
  },
  {
    name: 'Health',
    path: '/onboarding?step=2',
    requestLabel: 'Allow Health',
    refuseRequest: ({ fakes }: TestApp) => fakes.healthSink.setAccess('denied'),
    grantAccess: ({ fakes }: TestApp) => fakes.healthSink.setAccess('granted'),
    getSettingsOpenCount: ({ fakes }: TestApp) => fakes.healthSink.getSettingsOpenCount(),
  },
];

describe.each(STEPS)('the $name card', (step) => {
  async function renderRefusedStep() {
    const app = await createFreshInstall();
    step.refuseRequest(app);
    await renderApp(app, step.path);
    await pressButtons(step.requestLabel);
    return app;
  }

  test('confirms a granted permission', async () => {
    await renderApp(await createFreshInstall(), step.path);

    await pressButtons(step.requestLabel);

    expect(await screen.findByText(`${step.name} is allowed`)).toBeOnTheScreen();
  });

  test('explains a refusal', async () => {
    await renderRefusedStep();

    expect(await screen.findByText(`${step.name} isn't allowed`)).toBeOnTheScreen();
  });

  test('links to the system settings after a refusal', async () => {
    const app = await renderRefusedStep();

    await pressButtons('Open Settings');

    expect(step.getSettingsOpenCount(app)).toBe(1);
  });

  test('recovers when the rider returns with the permission granted', async () => {
    const app = await renderRefusedStep();

    await act(() => step.grantAccess(app));
    await act(() => returnToForeground(app));

    expect(await screen.findByText(`${step.name} is allowed`)).toBeOnTheScreen();
  });
});

test('a fresh install opens on the first card', async () => {
  await renderApp(await createFreshInstall());

  expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('a link to a step that does not exist opens the first card', async () => {
  await renderApp(await createFreshInstall(), '/onboarding?step=7');

  expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('granting every permission leads to Board', async () => {
  await renderApp(await createFreshInstall());

  await pressButtons('Allow Bluetooth', 'Continue', 'Allow location', 'Continue');
  await pressButtons('Allow Health', 'Get started');

  expect(await screen.findByText(BOARD_SCREEN_TEXT)).toBeOnTheScreen();
});

test('skipping every card leads to Board', async () => {
  await renderApp(await createFreshInstall());

  await pressButtons('Skip for now', 'Skip for now', 'Skip for now');

  expect(await screen.findByText(BOARD_SCREEN_TEXT)).toBeOnTheScreen();
});

test('completion leaves no screen to go back to', async () => {
  await renderApp(await createFreshInstall());

  await pressButtons('Skip for now', 'Skip for now', 'Skip for now');
  await screen.findByText(BOARD_SCREEN_TEXT);

  expect(router.canGoBack()).toBe(false);
});

test('skipping requests no permission', async () => {
  const app = await createFreshInstall();
  await renderApp(app);

  await pressButtons('Skip for now', 'Skip for now', 'Skip for now');

  expect(app.services.board.store.getState().access).toBe('undetermined');
  expect(app.services.location.store.getState().access).toBe('undetermined');
  expect(app.fakes.healthSink.getRequestCount()).toBe(0);
});

test('a skipped card says when the permission is requested again', async () => {
  await renderApp(await createFreshInstall());

  await pressButtons('Skip for now', 'Back');

  expect(await screen.findByText('Camber will ask when you pair your board.')).toBeOnTheScreen();
});

test('completion survives a relaunch', async () => {
  const app = await createFreshInstall();
  await renderApp(app, '/onboarding?step=2');
  await pressButtons('Skip for now');

  const { settings } = await app.relaunch();

  expect(settings.store.getState().hasCompletedOnboarding).toBe(true);
});

test('a failure to store the completion is reported', async () => {
  const app = await createFreshInstall();
  await renderApp(app, '/onboarding?step=2');
  app.setIsStorageFailing(true);

  await pressButtons('Skip for now');

  expect(await screen.findByText("Couldn't save that")).toBeOnTheScreen();
});

test('a failed permission request is reported', async () => {
  const app = await createFreshInstall();
  await renderApp(app, '/onboarding?step=2');
  app.setIsStorageFailing(true);

  await pressButtons('Allow Health');

  expect(await screen.findByText("Couldn't set up Health")).toBeOnTheScreen();
});

test('the location card says that rides are not backed up and how to move them', async () => {
  await renderApp(await createFreshInstall(), '/onboarding?step=1');

  expect(await screen.findByText(/outside cloud backups.*new phone, export/)).toBeOnTheScreen();
});

test('an approximate location asks for the precise one', async () => {
  const app = await createFreshInstall();
  app.fakes.locationSource.setRequestResult('approximate');
  await renderApp(app, '/onboarding?step=1');

  await pressButtons('Allow location');

  expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
});

test.each([
  { access: 'granted', finishLabel: 'Get started', expected: true },
  { access: 'partial', finishLabel: 'Get started', expected: true },
  { access: 'denied', finishLabel: 'Skip for now', expected: false },
  { access: 'unavailable', finishLabel: 'Get started', expected: false },
] as const)(
  'healthOn ends $expected when access is $access',
  async ({ access, finishLabel, expected }) => {
    const app = await createFreshInstall();
    app.fakes.healthSink.setAccess(access);
    await renderApp(app, '/onboarding?step=2');

    await pressButtons('Allow Health', finishLabel);

    expect(app.services.settings.store.getState().healthOn).toBe(expected);
  },
);

test("Health logging needs the rider's choice even when the permission already exists", async () => {
  const app = await createFreshInstall();
  app.fakes.healthSink.setAccess('granted');
  await app.relaunch();

  await renderApp(app, '/onboarding?step=2');

  expect(await screen.findByRole('button', { name: 'Allow Health' })).toBeOnTheScreen();
});
