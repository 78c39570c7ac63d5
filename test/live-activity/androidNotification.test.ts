import { Location } from 'expo-location/next';

import { startSession, stopSession } from '../../src/adapters/androidLocationSession';
// The extension selects the Android adapter, because Jest resolves modules for iOS.
import { createLockScreenDisplay } from '../../src/adapters/lockScreenDisplay.ts';

jest.mock('expo-location/next', () => ({
  Location: {
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
    // The prompt stays unanswered.
    requestNotificationPermissions: jest.fn(() => new Promise(() => {})),
  },
}));

const content = { status: 'Recording · Pro', summary: '27 km/h · 2.41 km · 7 min' };

beforeEach(async () => {
  await stopSession();
  jest.clearAllMocks();
});

test("shows the status and summary in the session's notification", async () => {
  await startSession();
  await createLockScreenDisplay().showContent(content);

  expect(Location.ensureBackgroundSessionStarted).toHaveBeenLastCalledWith({
    notificationTitle: 'Recording · Pro',
    notificationBody: '27 km/h · 2.41 km · 7 min',
  });
});

test('does not start a stopped session', async () => {
  await createLockScreenDisplay().showContent(content);

  expect(Location.ensureBackgroundSessionStarted).not.toHaveBeenCalled();
});

test('requests the notification permission once', async () => {
  const display = createLockScreenDisplay();
  await display.showContent(content);
  await display.showContent(content);

  expect(Location.requestNotificationPermissions).toHaveBeenCalledTimes(1);
});

test('requests the notification permission only after the session has started', async () => {
  void startSession();
  await createLockScreenDisplay().showContent(content);

  const [startOrder] = Location.ensureBackgroundSessionStarted.mock.invocationCallOrder;
  const [requestOrder] = Location.requestNotificationPermissions.mock.invocationCallOrder;
  expect(requestOrder).toBeGreaterThan(startOrder);
});
