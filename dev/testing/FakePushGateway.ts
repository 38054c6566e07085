import type {
  PushGateway,
  PushMessage,
} from '../../src/platform/notifications';

/** Delivers messages from a local queue, which holds them until the app listens. */
export class FakePushGateway implements PushGateway {
  readonly tokens: string[] = [];
  private queue: PushMessage[] = [];
  private callback?: (message: PushMessage) => void;

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  onMessage(callback: (message: PushMessage) => void) {
    this.callback = callback;
    this.enqueue(...this.queue.splice(0));
    return () => {
      this.callback = undefined;
    };
  }

  /** Call it inside `act`. */
  enqueue(...messages: PushMessage[]): void {
    if (this.callback) {
      messages.forEach(this.callback);
    } else {
      this.queue.push(...messages);
    }
  }
}
