import { TurboModuleRegistry } from 'react-native';
import { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';

import appConfig from '../../app.config';
import { createNotifier } from '../../src/adapters/notifier';

// The library's JavaScript runs unchanged, so its validators check every argument.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);

const ALERT = { kind: 'lowBattery', title: 'Battery at 20 %', message: 'About 4 km.' } as const;

const nativeModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
};

async function showAlert() {
  await createNotifier().showAlert(ALERT);
  return {
    channel: nativeModule.createChannel.mock.lastCall[0],
    notification: nativeModule.displayNotification.mock.lastCall[0],
  };
}

beforeAll(() => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reads the status %s as %s', async (status, expectedAccess) => {
  const authorizationStatus = AuthorizationStatus[status];
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await createNotifier().getAccess()).toBe(expectedAccess);
});

test('returns the answer to the permission prompt', async () => {
  const authorizationStatus = AuthorizationStatus.DENIED;
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await createNotifier().requestAccess()).toBe('denied');
});

test('uses the kind as the ID, so that an alert replaces the previous one', async () => {
  const { notification } = await showAlert();

  expect(notification).toMatchObject({ id: 'lowBattery', title: ALERT.title, body: ALERT.message });
});

test('posts on a channel that sounds and vibrates', async () => {
  const { channel, notification } = await showAlert();

  expect(channel).toMatchObject({
    id: notification.android.channelId,
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibration: true,
  });
});

test('opens the app on a press', async () => {
  const { notification } = await showAlert();

  expect(notification.android.pressAction.launchActivity).toBe('default');
});

test('names the icon that the config plugin generates', async () => {
  const [, options] = appConfig.plugins.find(([name]) => name === 'react-native-notify-kit');

  const { notification } = await showAlert();

  expect(notification.android.smallIcon).toBe(options.android.icons[0].name);
});
