import { useTranslation } from 'react-i18next';
import type { Edit } from '../../api/offlineQueue';
import { Button } from '../../components';
import { useIsOwner } from '../../store/account';
import { confirmDiscard } from './editActions';

interface RemoveButtonProps {
  edit?: Edit;
  deleteLabel: string;
  /** Asks first, and resolves to whether the record was deleted. */
  deleteRecord(): Promise<boolean>;
  onPress?(): void;
  onRemoved?(): void;
}

/** Discards the record's unsynced edit if it has one. Otherwise an owner can delete the record. */
export function RemoveButton({
  edit,
  deleteLabel,
  deleteRecord,
  onPress,
  onRemoved,
}: RemoveButtonProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();

  async function handlePress() {
    onPress?.();
    if (await (edit ? confirmDiscard(edit) : deleteRecord())) {
      onRemoved?.();
    }
  }

  return edit || isOwner ? (
    <Button
      variant="dangerOutline"
      icon="trash"
      label={edit ? t('offline.discardEdit') : deleteLabel}
      onPress={handlePress}
    />
  ) : null;
}
