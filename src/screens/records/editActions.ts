import { t } from 'i18next';
import {
  discardEdit,
  type Edit,
  type EditContent,
  submitEdit,
} from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import { confirmAction, showErrorToast, showToast } from '../../components';

/** Submits an edit and says whether it synced. Throws if the server refuses it at once. */
export async function saveEdit(
  vehicle: Vehicle,
  content: EditContent,
  syncedMessage: string,
): Promise<void> {
  const result = await submitEdit({ ...content, vehicleName: vehicle.name });
  if (result === 'synced') {
    showToast(syncedMessage);
  } else {
    const message = t(
      content.action === 'delete'
        ? 'offline.deleteNotice'
        : 'offline.waitingNotice',
    );
    showToast(message, { icon: 'arrows-rotate', color: 'textMuted' });
  }
}

interface DeleteText {
  title: string;
  message: string;
  deletedMessage: string;
}

/** Resolves to whether the record was deleted, or queued for deletion. */
export async function confirmDelete(
  vehicle: Vehicle,
  content: EditContent,
  { deletedMessage, ...question }: DeleteText,
): Promise<boolean> {
  if (
    !(await confirmAction({ ...question, confirmLabel: t('actions.delete') }))
  ) {
    return false;
  }
  try {
    await saveEdit(vehicle, content, deletedMessage);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/** Resolves to whether the edit was discarded. */
export async function confirmDiscard(edit: Edit): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: t('offline.discardTitle'),
    message: t('offline.discardMessage'),
    confirmLabel: t('offline.discardConfirm'),
  });
  if (isConfirmed) {
    discardEdit(edit);
    showToast(t('offline.discarded'));
  }
  return isConfirmed;
}

/** Keeps the fields that the user changed. The others would come back rounded from their units. */
export function pickChanges<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name]) => dirtyFields[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function omitEdit<Item extends { edit?: Edit }>(item: Item): Item {
  return { ...item, edit: undefined };
}
