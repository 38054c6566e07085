import { useTranslation } from 'react-i18next';
import { type Geofence, useDeleteGeofence } from '../../../api/geofences';
import { useIsOnline } from '../../../api/reachability';
import {
  confirmAction,
  IconButton,
  showErrorToast,
  showToast,
} from '../../../components';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';

interface DeleteGeofenceButtonProps {
  geofence: Geofence;
  onDeleted(): void;
}

export function DeleteGeofenceButton({
  geofence: { id, name },
  onDeleted,
}: DeleteGeofenceButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteGeofence = useDeleteGeofence();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('geofences.editor.deleteTitle', { name }),
      message: t('geofences.editor.deleteMessage'),
      confirmLabel: t('actions.delete'),
    });
    if (isConfirmed) {
      await deleteGeofence.mutateAsync(id);
      showToast(t('geofences.editor.deleted', { name }));
      onDeleted();
    }
  }

  return (
    <IconButton
      variant="dangerOutline"
      icon="trash"
      label={t('geofences.editor.delete')}
      disabled={!isOnline}
      isBusy={deleteGeofence.isPending}
      onPress={() => handlePress().catch(showErrorToast)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.field, height: sizes.field },
});
