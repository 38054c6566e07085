import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOfflineQueue } from '../../api/offlineQueue';
import { ListRow } from '../../components';
import { EditBadge } from '../records/EditStatus';

/** Opens the list of unsynced edits. It renders nothing when there are none. */
export function UnsyncedEditsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useOfflineQueue(state => state.edits);
  const refused = edits.find(edit => edit.refusal);
  return edits.length > 0 ? (
    <ListRow
      icon="arrows-rotate"
      title={t('offline.title')}
      subtitle={t('offline.count', { count: edits.length })}
      detail={refused && <EditBadge edit={refused} />}
      hasChevron
      onPress={() => navigation.navigate('UnsyncedEdits')}
    />
  ) : null;
}
