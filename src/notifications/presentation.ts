/** Turns pushes into toasts and system notifications. */
import { t } from 'i18next';
import { showToast } from '../components';
import { openInFleet } from '../navigation/openInFleet';
import { getPlatform } from '../platform';
import type {
  LocalNotification,
  NotificationTarget,
  PushMessage,
} from '../platform/notifications';
import { ALERT_APPEARANCE } from '../screens/alerts/alertTypes';

/** Further pushes in one period in the background update a single summary. */
const MAX_SEPARATE_NOTIFICATIONS = 5;

export function openTarget({ fleetId, alertId }: NotificationTarget): void {
  if (alertId) {
    openInFleet(fleetId, 'Alert', { alertId });
  } else {
    openInFleet(fleetId, 'Tabs', { screen: 'Alerts' });
  }
}

function countAlerts(messages: PushMessage[]): number {
  return messages.reduce((sum, message) => sum + message.alertCount, 0);
}

export function showPushToast(messages: PushMessage[]): void {
  const latest = messages.at(-1);
  if (!latest) {
    return;
  }
  if (messages.length === 1) {
    showToast(latest.title, {
      ...ALERT_APPEARANCE[latest.type],
      onPress: () => openTarget(latest),
    });
  } else {
    showToast(t('notifications.newAlerts', { count: countAlerts(messages) }), {
      icon: 'bell',
      color: 'dangerText',
      onPress: () => openTarget({ fleetId: latest.fleetId, alertId: null }),
    });
  }
}

function buildNotification(message: PushMessage): LocalNotification {
  const { id, title, body, type, fleetId, alertId } = message;
  return {
    id,
    title,
    body,
    channel: { id: type, name: t(`alerts.types.${type}`) },
    target: { fleetId, alertId },
  };
}

function buildSummary(messages: PushMessage[]): LocalNotification[] {
  const [first, latest] = [messages[0], messages.at(-1)];
  if (!first || !latest) {
    return [];
  }
  return [
    {
      ...buildNotification(latest),
      id: first.id,
      title: t('notifications.moreAlerts', { count: countAlerts(messages) }),
      body: latest.title,
      target: { fleetId: latest.fleetId, alertId: null },
      isSilent: messages.length > 1,
    },
  ];
}

/** `earlierMessages` are already displayed, and count toward the limit. */
export async function displayPushes(
  messages: PushMessage[],
  earlierMessages: PushMessage[],
): Promise<void> {
  const allMessages = [...earlierMessages, ...messages];
  const localNotifications = [
    ...allMessages
      .slice(earlierMessages.length, MAX_SEPARATE_NOTIFICATIONS)
      .map(buildNotification),
    ...buildSummary(allMessages.slice(MAX_SEPARATE_NOTIFICATIONS)),
  ];
  const { notifications } = getPlatform();
  for (const notification of localNotifications) {
    await notifications.display(notification);
  }
}
