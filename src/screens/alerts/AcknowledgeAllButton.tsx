import { useTranslation } from 'react-i18next';
import { type AlertFilter, useAcknowledgeAlerts } from '../../api/alerts';
import { useIsOnline } from '../../api/reachability';
import type { Schemas } from '../../api/types';
import {
  Button,
  confirmAction,
  showErrorToast,
  showToast,
} from '../../components';

interface AcknowledgeAllButtonProps {
  filter: AlertFilter;
  unacknowledged: Schemas['UnacknowledgedAlerts'];
  countText: string;
}

/** An alert that arrives while the question is open stays unacknowledged. */
export function AcknowledgeAllButton({
  filter: { type, vehicleId },
  unacknowledged: { count, countedAt },
  countText,
}: AcknowledgeAllButtonProps) {
  const { t } = useTranslation();
  const mutation = useAcknowledgeAlerts();

  async function acknowledgeAll() {
    const messageKey = type || vehicleId ? 'filteredMessage' : 'message';
    const isConfirmed = await confirmAction({
      title: t('alerts.acknowledgeAll.title', { count, countText }),
      message: t(`alerts.acknowledgeAll.${messageKey}`),
      confirmLabel: t('alerts.acknowledgeAll.confirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await mutation
        .mutateAsync({ type, vehicleId, createdBefore: countedAt })
        .then(
          result => showToast(t('alerts.acknowledgeAll.done', result)),
          showErrorToast,
        );
    }
  }

  return (
    <Button
      variant="text"
      label={t('alerts.acknowledgeAll.label')}
      isBusy={mutation.isPending}
      disabled={!useIsOnline()}
      onPress={acknowledgeAll}
    />
  );
}
