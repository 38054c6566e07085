import { useTranslation } from 'react-i18next';
import { useUnsyncedEditCount } from '../api/offlineQueue';
import { endSession } from '../api/session';
import { confirmAction } from '../components';

/** Returns the sign-out action, which asks first if it would delete unsynced edits. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = useUnsyncedEditCount();
  return async () => {
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: t('signOut.title'),
        message: t('signOut.message', { count }),
        confirmLabel: t('actions.signOut'),
      }));
    if (isConfirmed) {
      await endSession();
    }
  };
}
