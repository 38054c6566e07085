import type { components } from '../api/schema';

export type PushMessage = components['schemas']['PushMessage'];

/** The transport of pushes from the server to this device. */
export interface PushGateway {
  /** Tells the server this device's push address. */
  register(token: string): Promise<void>;
  /** A message can arrive more than once. Returns the unsubscribe function. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export type NotificationPermission =
  'granted' | 'denied' | 'undetermined' | 'unsupported';

/** What a press opens: one alert, or the fleet's feed when `alertId` is null. */
export type NotificationTarget = { fleetId: string; alertId: string | null };

export type LocalNotification = {
  /** A notification silently replaces the displayed one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The Android channel, and the thread on iOS. */
  channel: { id: string; name: string };
  target: NotificationTarget;
};

/** The operating system's or the browser's notification tray. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Absent in a browser, where a page cannot open the site settings. */
  openSettings?: () => Promise<void>;
  /** Shows nothing without the permission. */
  display(notification: LocalNotification): Promise<void>;
  clearAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onPress(callback: (target: NotificationTarget) => void): () => void;
}
