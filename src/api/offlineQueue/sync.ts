import { onlineManager } from '@tanstack/react-query';
import { getApiError, getErrorMessage, getErrorStatus } from '../errors';
import {
  addEdit,
  type Edit,
  findEdit,
  findNextEdit,
  replaceEdit,
} from './edits';
import { cacheResult, sendEdit } from './requests';
import { isSignedIn, readEdits, requireUserId, updateEdits } from './store';

/** Repeating a request cannot change these answers. Any other failure is retried. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

/** The error of each edit that the server refused, by record ID. */
type Refusals = Map<string, unknown>;

const activeSyncsByUserId = new Map<string, Promise<Refusals>>();

function isRefusal(error: unknown): boolean {
  // A proxy or a captive portal can answer with any status, but not with the API's error body.
  return (
    !!getApiError(error) &&
    REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)
  );
}

const isEqual = (a: Edit | undefined, b: Edit) =>
  JSON.stringify(a) === JSON.stringify(b);

/** Removes `sent`, and keeps whatever the server still lacks. */
function completeEdit(edits: Edit[], sent: Edit): Edit[] {
  const current = findEdit(edits, sent.record.id);
  // If an earlier attempt created the record, the server ignored this request's values.
  if (current?.action === 'create' && current.changes) {
    return replaceEdit(edits, sent.record.id, { ...current, action: 'update' });
  }
  return isEqual(current, sent) ? replaceEdit(edits, sent.record.id) : edits;
}

function refuseEdit(edits: Edit[], sent: Edit, refusal: string): Edit[] {
  const isUnchanged = isEqual(findEdit(edits, sent.record.id), sent);
  return isUnchanged
    ? replaceEdit(edits, sent.record.id, { ...sent, refusal })
    : edits;
}

/** Sends one edit at a time, oldest first, until none is left or the server cannot answer. */
async function replayEdits(userId: string): Promise<Refusals> {
  const refusals: Refusals = new Map();
  while (isSignedIn(userId) && onlineManager.isOnline()) {
    const edit = findNextEdit(readEdits(userId));
    if (!edit) {
      break;
    }
    try {
      const stored = await sendEdit(edit);
      if (isSignedIn(userId)) {
        cacheResult(edit, stored);
      }
      refusals.delete(edit.record.id);
      updateEdits(userId, edits => completeEdit(edits, edit));
    } catch (error) {
      if (!isRefusal(error)) {
        break;
      }
      refusals.set(edit.record.id, error);
      updateEdits(userId, edits =>
        refuseEdit(edits, edit, getErrorMessage(error)),
      );
    }
  }
  return refusals;
}

/** Concurrent callers share one replay. */
export function syncEdits(userId: string): Promise<Refusals> {
  const sync =
    activeSyncsByUserId.get(userId) ??
    replayEdits(userId).finally(() => activeSyncsByUserId.delete(userId));
  activeSyncsByUserId.set(userId, sync);
  return sync;
}

/**
 * Stores `edit` on the device, then tries to send it. If the server refuses it at once, the
 * queue returns to its earlier state and the error is thrown, for the open form to show.
 */
export async function submitEdit(edit: Edit): Promise<'synced' | 'queued'> {
  const userId = requireUserId();
  const recordId = edit.record.id;
  const earlier = findEdit(readEdits(userId), recordId);
  updateEdits(userId, edits => addEdit(edits, edit));
  const refusals = await syncEdits(userId);
  const remaining = findEdit(readEdits(userId), recordId);
  if (remaining?.refusal) {
    updateEdits(userId, edits => replaceEdit(edits, recordId, earlier));
    throw refusals.get(recordId);
  }
  return remaining ? 'queued' : 'synced';
}
