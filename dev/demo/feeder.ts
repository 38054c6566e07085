import { setTimeout } from 'node:timers/promises';
import { logIn } from '../client/accounts';
import { RequestError } from '../client/api';
import { sendFixes, type Fix } from '../client/ingest';
import type { DemoContext } from './context';
import { DEMO_OWNER } from './logins';
import type { Tracker } from './trackers';

const SEND_INTERVAL_MS = 2000;

/** Posts its trackers' fixes as they fall due, like a gateway with the fleet's key. */
export function startFeeder({ stack, fleet }: DemoContext) {
  const trackers: Tracker[] = [];
  let ingestKey: string | undefined;
  let isRunning = true;

  async function fetchIngestKey() {
    const { api } = await logIn(stack.apiUrl, DEMO_OWNER);
    const response = await api.get('/fleets/{fleetId}/ingest-key', {
      path: { fleetId: fleet.id },
    });
    return response.ingestKey;
  }

  /** Retries across a server restart or a key rotation. A deleted vehicle's fixes are dropped. */
  async function sendUntilStored(fixes: Fix[]) {
    let hasWarned = false;
    while (isRunning) {
      try {
        ingestKey ??= await fetchIngestKey();
        await sendFixes(stack.apiUrl, ingestKey, fixes);
        return;
      } catch (error) {
        if (!(error instanceof RequestError)) {
          throw error;
        }
        if (error.status === 401) {
          ingestKey = undefined;
        } else if (error.status && !hasWarned) {
          console.warn(`The feeder is retrying: ${error.message}`);
          hasWarned = true;
        }
        await setTimeout(SEND_INTERVAL_MS);
      }
    }
  }

  async function sendDueFixes() {
    while (isRunning) {
      await sendUntilStored(trackers.flatMap(tracker => tracker(Date.now())));
      await setTimeout(SEND_INTERVAL_MS);
    }
  }
  const sending = sendDueFixes();

  return {
    /** Uploads the tracker's backlog, then feeds it live. */
    async addTracker(tracker: Tracker) {
      await sendUntilStored(tracker(Date.now()));
      trackers.push(tracker);
    },
    async stop() {
      isRunning = false;
      await sending;
    },
  };
}
