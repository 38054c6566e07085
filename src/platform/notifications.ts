import type { Schemas } from '../api/types';
import type { Unsubscribe } from './types';

export type PushMessage = Schemas['PushMessage'];

/** The transport of pushes from the server to this device. */
export interface PushGateway {
  /** Tells the server this device's push address, and receives the pushes that it missed. */
  register(token: string): Promise<void>;
  /** A message can arrive more than once. */
  onMessage(callback: (message: PushMessage) => void): Unsubscribe;
}

export type NotificationPermission =
  'granted' | 'denied' | 'undetermined' | 'unsupported';

/** What a press opens: one alert, or the fleet's feed when `alertId` is null. */
export type NotificationTarget = { fleetId: string; alertId: string | null };

export type LocalNotification = {
  /** A notification replaces the displayed one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The Android channel, and the thread on iOS. */
  channel: { id: string; name: string };
  target: NotificationTarget;
  isSilent?: boolean;
};

/** The operating system's or the browser's notification tray. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Absent in a browser, where a page cannot open the site settings. */
  openSettings?: () => Promise<void>;
  /** Requires the permission. */
  display(notification: LocalNotification): Promise<void>;
  clearAll(): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(callback: (target: NotificationTarget) => void): Unsubscribe;
}
