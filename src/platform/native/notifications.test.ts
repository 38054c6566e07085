import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import { Linking, Platform } from 'react-native';
import { installPlatform } from '..';
import { createServer } from '../../../dev/testing/createServer';
import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import type { LocalNotification } from '../notifications';
import { createNativeNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const mockedNotifee = jest.mocked(notifee);
const target = { fleetId: 'fleet-1', alertId: 'alert-1' };
const localNotification: LocalNotification = {
  id: 'push-1',
  title: 'Van <1> hit 95 km/h',
  body: 'Limit 80 km/h',
  channel: { id: 'overspeed', name: 'Overspeed' },
  target,
};

/** Returns what the adapter passed to Notifee. */
async function displayNotification(fields: Partial<LocalNotification> = {}) {
  const notifications = createNativeNotifications();
  await notifications.display({ ...localNotification, ...fields });
  return mockedNotifee.displayNotification.mock.lastCall![0];
}

async function buildEvent(type: EventType): Promise<Event> {
  return { type, detail: { notification: await displayNotification() } };
}

async function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = await notifee.getNotificationSettings();
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    ...settings,
    authorizationStatus,
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  await installPlatform(createTestPlatform(createServer()));
});

test('displays in the channel that it creates', async () => {
  const { android } = await displayNotification();

  const [channel] = mockedNotifee.createChannel.mock.lastCall!;
  expect(validateAndroidChannel(channel).id).toBe('overspeed');
  expect(validateAndroidNotification(android).channelId).toBe('overspeed');
});

test.each([
  [false, 'default'],
  [true, undefined],
])('with isSilent %s the iOS sound is %s', async (isSilent, expectedSound) => {
  const { ios } = await displayNotification({ isSilent });

  expect(validateIOSNotification(ios).sound).toBe(expectedSound);
});

test.each([
  ['android', 'Van &lt;1&gt; hit 95 km/h'],
  ['ios', 'Van <1> hit 95 km/h'],
] as const)('a name stays text on %s', async (os, expectedTitle) => {
  Platform.OS = os;

  expect((await displayNotification()).title).toBe(expectedTitle);
});

test.each([
  ['android', AuthorizationStatus.DENIED, 'undetermined'],
  ['android', AuthorizationStatus.AUTHORIZED, 'granted'],
  ['ios', AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  ['ios', AuthorizationStatus.DENIED, 'denied'],
  ['ios', AuthorizationStatus.PROVISIONAL, 'granted'],
] as const)(
  'before a request on %s, status %s means %s',
  async (os, status, expected) => {
    Platform.OS = os;
    await setAuthorization(status);

    expect(await createNativeNotifications().getPermission()).toBe(expected);
  },
);

test('after a request on Android, DENIED means denied', async () => {
  await setAuthorization(AuthorizationStatus.DENIED);

  await createNativeNotifications().requestPermission();

  expect(await createNativeNotifications().getPermission()).toBe('denied');
});

test('opens the settings through Linking on iOS', async () => {
  Platform.OS = 'ios';

  await createNativeNotifications().openSettings?.();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [EventType.PRESS, [[target]]],
  [EventType.DISMISSED, []],
])('foreground event %s reports %j', async (type, expectedCalls) => {
  const event = await buildEvent(type);
  const callback = jest.fn();
  createNativeNotifications().onPress(callback);

  mockedNotifee.onForegroundEvent.mock.lastCall![0](event);

  expect(callback.mock.calls).toEqual(expectedCalls);
});

test('holds a background press until the app listens', async () => {
  const event = await buildEvent(EventType.PRESS);
  const notifications = createNativeNotifications();
  await mockedNotifee.onBackgroundEvent.mock.lastCall![0](event);
  const callback = jest.fn();

  notifications.onPress(callback);

  expect(callback.mock.calls).toEqual([[target]]);
});

test('reports the notification that launched the app', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: await displayNotification(),
    pressAction: { id: 'default' },
  });

  const pressedTarget = await new Promise(resolve =>
    createNativeNotifications().onPress(resolve),
  );

  expect(pressedTarget).toEqual(target);
});
