import { confirmPushes } from '../api/notifications';
import { getPlatform } from '../platform';
import type { PushMessage } from '../platform/notifications';
import { displayPushes, showPushToast } from './presentation';

/** Shows each push once, and confirms it to the server only in the foreground. */
export class PushInbox {
  private isForeground = true;
  private readonly receivedIds = new Set<string>();
  private unconfirmedIds: string[] = [];
  private unshownMessages: PushMessage[] = [];
  /** Displayed since the app left the foreground. */
  private displayedMessages: PushMessage[] = [];
  private lastTask = Promise.resolve();

  receiveMessage(message: PushMessage): void {
    // A repeat means that the server has no confirmation yet.
    this.unconfirmedIds.push(message.id);
    if (!this.receivedIds.has(message.id)) {
      this.receivedIds.add(message.id);
      this.unshownMessages.push(message);
    }
    this.scheduleProcessing();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.displayedMessages = [];
    this.scheduleProcessing();
  }

  /** Deferring lets the messages of one event share a toast. Chaining keeps them in order. */
  private scheduleProcessing(): void {
    this.lastTask = this.lastTask
      .then(() =>
        this.isForeground ? this.showAndConfirm() : this.displayInTray(),
      )
      .catch(getPlatform().reportError);
  }

  private showAndConfirm(): void {
    showPushToast(this.unshownMessages.splice(0));
    const pushIds = this.unconfirmedIds.splice(0);
    if (pushIds.length > 0) {
      // After a failure the server repeats the pushes, or mails them.
      confirmPushes(pushIds).catch(() => {});
    }
  }

  /** Without the permission, the messages wait for a toast in the foreground. */
  private async displayInTray(): Promise<void> {
    if (
      this.unshownMessages.length > 0 &&
      (await getPlatform().notifications.getPermission()) === 'granted'
    ) {
      const messages = this.unshownMessages.splice(0);
      await displayPushes(messages, this.displayedMessages);
      this.displayedMessages.push(...messages);
    }
  }
}
