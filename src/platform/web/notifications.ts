import type {
  NotificationPermission as Permission,
  Notifications,
  NotificationTarget,
} from '../notifications';

function getPermission(): Permission {
  // Insecure origins and iOS lack the API. On Android only a service worker may use it.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) {
    return 'unsupported';
  }
  const { permission } = Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

export function createWebNotifications(): Notifications {
  const displayedById = new Map<string, Notification>();
  let handlePress: ((target: NotificationTarget) => void) | undefined;

  return {
    getPermission: async () => getPermission(),

    async requestPermission() {
      await Notification.requestPermission();
      return getPermission();
    },

    async display({ id, title, body, target, isSilent }) {
      // The tag also merges the copies that several open tabs display.
      const notification = new Notification(title, {
        body,
        tag: id,
        silent: isSilent,
      });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        handlePress?.(target);
      });
      displayedById.set(id, notification);
    },

    async clearAll() {
      displayedById.forEach(notification => notification.close());
      displayedById.clear();
    },

    onPress(callback) {
      handlePress = callback;
      return () => {
        handlePress = undefined;
      };
    },
  };
}
