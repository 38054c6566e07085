import { create } from 'zustand';
import { useSession } from '../../store/session';
import { getUserStorage } from '../../store/userStorage';
import { dependsOn, type Edit, replaceEdit } from './edits';

const STORAGE_KEY = 'offlineQueue';

/** The signed-in user's unsynced edits, oldest first. It mirrors their storage. */
export const useOfflineQueue = create<{ edits: Edit[] }>(() => ({ edits: [] }));

export function useUnsyncedEditCount(): number {
  return useOfflineQueue(state => state.edits.length);
}

/** Reads storage each time, because another browser tab may have changed it. */
export function readEdits(userId: string): Edit[] {
  return JSON.parse(getUserStorage(userId).getItem(STORAGE_KEY) ?? '[]');
}

export function isSignedIn(userId: string): boolean {
  return useSession.getState().userId === userId;
}

/** Does nothing once `userId` has signed out, so that a late response restores no data. */
export function updateEdits(
  userId: string,
  update: (edits: Edit[]) => Edit[],
): void {
  if (isSignedIn(userId)) {
    const edits = update(readEdits(userId));
    getUserStorage(userId).setItem(STORAGE_KEY, JSON.stringify(edits));
    useOfflineQueue.setState({ edits });
  }
}

export function requireUserId(): string {
  const { userId } = useSession.getState();
  if (!userId) {
    throw new Error('The offline queue requires a signed-in user.');
  }
  return userId;
}

/** Removes `discarded`, and the edits that cannot be sent without it. */
export function discardEdit(discarded: Edit): void {
  updateEdits(requireUserId(), edits =>
    replaceEdit(edits, discarded.record.id).filter(
      edit => !dependsOn(edit, discarded),
    ),
  );
}

/** Mirrors the signed-in user's storage again. */
export function reloadEdits(): void {
  const { userId } = useSession.getState();
  useOfflineQueue.setState({ edits: userId ? readEdits(userId) : [] });
}

useSession.subscribe(({ userId }, previous) => {
  if (userId !== previous.userId) {
    reloadEdits();
  }
});
