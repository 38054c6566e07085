import type {
  NotificationPermission as Permission,
  Notifications,
  NotificationTarget,
} from '../notifications';

function getPermission(): Permission {
  // Browsers omit the API on insecure origins, and Safari on iOS does in a tab.
  if (!('Notification' in window)) {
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

    async display({ id, title, body, target }) {
      if (getPermission() !== 'granted') {
        return;
      }
      // The tag also merges the copies that several open tabs display.
      const notification = new Notification(title, { body, tag: id });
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
