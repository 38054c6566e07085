import { useTranslation } from 'react-i18next';
import type { Edit } from '../../api/offlineQueue';
import { Badge, Banner, Text } from '../../components';
import type { ColorName } from '../../theme';

export function EditBadge({ edit }: { edit: Edit }) {
  const { t } = useTranslation();
  if (edit.refusal) {
    return (
      <Badge
        label={t('offline.refused')}
        color="dangerText"
        icon="circle-exclamation"
      />
    );
  }
  const label = t(
    edit.action === 'delete' ? 'offline.waitingToDelete' : 'offline.waiting',
  );
  return <Badge label={label} color="textMuted" icon="arrows-rotate" />;
}

export function RefusalText({ edit }: { edit?: Edit }) {
  return edit?.refusal ? (
    <Text size="caption" color="dangerText">
      {edit.refusal}
    </Text>
  ) : null;
}

/** Heads the form of a record that has an unsynced edit. */
export function EditNotice({ edit }: { edit?: Edit }) {
  const { t } = useTranslation();
  if (!edit) {
    return null;
  }
  if (edit.refusal) {
    return (
      <Banner
        tone="error"
        message={t('offline.refusedReason', { reason: edit.refusal })}
      />
    );
  }
  const message = t(
    edit.action === 'delete' ? 'offline.deleteNotice' : 'offline.waitingNotice',
  );
  return <Banner icon="arrows-rotate" message={message} />;
}

export function getEditColor(edit: Edit | undefined): ColorName {
  if (!edit) {
    return 'accentText';
  }
  return edit.refusal ? 'dangerText' : 'textMuted';
}
