import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreloadedPlans } from '../../api/maintenance';
import { useOfflineSync } from '../../api/offlineQueue';
import { showToast } from '../../components';
import { navigationRef } from '../../navigation/openInFleet';
import { AccountContext } from '../../store/account';

function PlanPreloader() {
  usePreloadedPlans();
  return null;
}

/** Syncs the signed-in user's edits, and loads what they may need offline. */
export function OfflineServices() {
  const { t } = useTranslation();
  const { fleet } = useContext(AccountContext);
  useOfflineSync(count =>
    showToast(t('offline.refusedToast', { count }), {
      icon: 'circle-exclamation',
      color: 'dangerText',
      onPress: fleet && (() => navigationRef.navigate('UnsyncedEdits')),
    }),
  );
  return fleet ? <PlanPreloader /> : null;
}
