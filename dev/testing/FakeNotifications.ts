import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '../../src/platform/notifications';

/** A notification tray in memory. */
export class FakeNotifications implements Notifications {
  readonly displayedById = new Map<string, LocalNotification>();
  /** Simulates a press. Call it inside `act`. */
  press?: (target: NotificationTarget) => void;
  /** The notification whose press launched the app. */
  launchTarget?: NotificationTarget;
  openSettings?: () => Promise<void>;

  constructor(
    public permission: NotificationPermission = 'granted',
    private permissionAfterRequest: NotificationPermission = 'granted',
  ) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.permissionAfterRequest;
    return this.permission;
  }

  async display(notification: LocalNotification) {
    this.displayedById.set(notification.id, notification);
  }

  async clearAll() {
    this.displayedById.clear();
  }

  onPress(callback: (target: NotificationTarget) => void) {
    this.press = callback;
    if (this.launchTarget) {
      callback(this.launchTarget);
    }
    return () => {
      this.press = undefined;
    };
  }
}
