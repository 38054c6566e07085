import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import { getStorage } from '..';
import type {
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '../notifications';

const WAS_REQUESTED_KEY = 'wasNotificationPermissionRequested';

function toPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  return Platform.OS === 'android' && !getStorage().getItem(WAS_REQUESTED_KEY)
    ? 'undetermined'
    : 'denied';
}

function readTarget(notification?: Notification) {
  const target = notification?.data?.target;
  return typeof target === 'string'
    ? (JSON.parse(target) as NotificationTarget)
    : undefined;
}

/** Call this while the entry point loads: Android delivers background events before any render. */
export function createNativeNotifications(): Notifications {
  let handlePress: ((target: NotificationTarget) => void) | undefined;
  // A press that launched the app arrives before the navigator can open it.
  let pendingTarget: NotificationTarget | undefined;
  let hasReadInitialNotification = false;

  function reportPress(target: NotificationTarget | undefined): void {
    if (target) {
      pendingTarget = handlePress ? undefined : target;
      handlePress?.(target);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(readTarget(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () =>
      toPermission(await notifee.getNotificationSettings()),

    async requestPermission() {
      getStorage().setItem(WAS_REQUESTED_KEY, 'true');
      return toPermission(await notifee.requestPermission());
    },

    // Notifee's openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    async display({ id, title, body, channel, target, isSilent }) {
      await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      // Android parses both as HTML, and they hold names that users typed.
      const encodeText = Platform.OS === 'android' ? escapeHtml : String;
      await notifee.displayNotification({
        id,
        title: encodeText(title),
        body: encodeText(body),
        data: { target: JSON.stringify(target) },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          onlyAlertOnce: true,
          showTimestamp: true,
          pressAction: { id: 'default' },
        },
        ios: {
          threadId: channel.id,
          ...(isSilent
            ? { interruptionLevel: 'passive' }
            : { sound: 'default' }),
        },
      });
    },

    clearAll: () => notifee.cancelDisplayedNotifications(),

    onPress(callback) {
      handlePress = callback;
      reportPress(pendingTarget);
      if (!hasReadInitialNotification) {
        hasReadInitialNotification = true;
        notifee
          .getInitialNotification()
          .then(initial => reportPress(readTarget(initial?.notification)));
      }
      return () => {
        handlePress = undefined;
      };
    },
  };
}
