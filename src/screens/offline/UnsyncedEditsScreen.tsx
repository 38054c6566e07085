import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { type Edit, useOfflineQueue } from '../../api/offlineQueue';
import { useVehicle } from '../../api/vehicles';
import {
  Button,
  Card,
  Heading,
  List,
  Screen,
  StateMessage,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { confirmDiscard } from '../records/editActions';
import { EditBadge, RefusalText } from '../records/EditStatus';

function describeEdit({ kind, action, record }: Edit): string {
  if (kind === 'fuel') {
    return t(`offline.fuel.${action}`);
  }
  const { title } = record;
  return kind === 'plan'
    ? t(`offline.plan.${action}`, { title })
    : t(
        action === 'delete'
          ? 'offline.service.delete'
          : 'offline.service.create',
        { title },
      );
}

function EditCard({ edit }: { edit: Edit }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, vehicleId } = edit.record;
  const canOpen = !!useVehicle(vehicleId).data;
  const details =
    edit.kind === 'plan'
      ? []
      : [
          format.date(edit.record.date),
          format.odometer.format(edit.record.odometerKm).text,
        ];

  function openRecord() {
    if (edit.kind === 'fuel') {
      navigation.navigate('FuelEntry', { vehicleId, entryId: id });
    } else {
      navigation.navigate('Maintenance', { vehicleId });
    }
  }

  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Heading>{describeEdit(edit)}</Heading>
          <Text size="caption" color="textMuted">
            {[edit.vehicleName, ...details].join(' · ')}
          </Text>
        </View>
        <EditBadge edit={edit} />
      </View>
      <RefusalText edit={edit} />
      <View style={[styles.row, styles.actions]}>
        <Button
          isCompact
          variant="dangerOutline"
          label={t('offline.discard')}
          onPress={() => confirmDiscard(edit)}
        />
        {canOpen && (
          <Button
            isCompact
            variant="secondary"
            label={t(edit.refusal ? 'offline.correct' : 'offline.open')}
            onPress={openRecord}
          />
        )}
      </View>
    </Card>
  );
}

/** Every unsynced edit, including those whose vehicle is gone or is in another fleet. */
export function UnsyncedEditsScreen() {
  const edits = useOfflineQueue(state => state.edits);
  return (
    <Screen title={t('offline.title')} isScrollable={false}>
      <List
        data={edits}
        keyExtractor={edit => edit.record.id}
        renderItem={({ item }) => <EditCard edit={item} />}
        ListEmptyComponent={
          <StateMessage
            icon="circle-check"
            title={t('offline.emptyTitle')}
            message={t('offline.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flexGrow: 1, flexBasis: 140 },
  actions: { justifyContent: 'flex-end' },
});
