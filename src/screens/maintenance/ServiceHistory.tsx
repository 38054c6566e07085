import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { useServiceRecords } from '../../api/maintenance';
import type { WithEdit } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import {
  Card,
  ColorBar,
  Icon,
  QueryContent,
  Row,
  Text,
} from '../../components';
import { spacing, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { EditBadge, getEditColor, RefusalText } from '../records/EditStatus';
import { ServiceSheet } from './ServiceSheet';

const COLLAPSED_RECORD_COUNT = 5;

function ServiceRow({
  record,
  onPress,
}: {
  record: WithEdit<'service'>;
  onPress(): void;
}) {
  const { colors } = useTheme();
  const format = useFormat();
  const { edit } = record;
  return (
    <Row
      leading={<ColorBar color={colors[getEditColor(edit)]} />}
      detail={edit && <EditBadge edit={edit} />}
      trailing={!edit && <Icon name="check" color="accentText" />}
      onPress={onPress}
    >
      <Text size="caption" color="textMuted">
        {`${format.date(record.date)} · ${format.odometer.format(record.odometerKm).text}`}
      </Text>
      <Text weight="semibold">{record.title}</Text>
      <RefusalText edit={edit} />
    </Row>
  );
}

interface ServiceHistoryProps {
  vehicle: Vehicle;
  query: ReturnType<typeof useServiceRecords>;
}

export function ServiceHistory({ vehicle, query }: ServiceHistoryProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openRecord, setOpenRecord] = useState<WithEdit<'service'>>();
  const records = query.data ?? [];
  const shownRecords = records.filter(
    (record, index) =>
      isExpanded || index < COLLAPSED_RECORD_COUNT || record.edit,
  );
  const expandAction = {
    label: t('maintenance.service.showAll', { count: records.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Card
      title={t('maintenance.service.history')}
      action={shownRecords.length < records.length ? expandAction : undefined}
    >
      <QueryContent query={query} skeletonHeights={[58, 58]}>
        {() =>
          records.length === 0 ? (
            <Text size="label" color="textMuted" style={styles.empty}>
              {t('maintenance.service.empty')}
            </Text>
          ) : (
            shownRecords.map(record => (
              <ServiceRow
                key={record.id}
                record={record}
                onPress={() => setOpenRecord(record)}
              />
            ))
          )
        }
      </QueryContent>
      {openRecord && (
        <ServiceSheet
          vehicle={vehicle}
          record={openRecord}
          onClose={() => setOpenRecord(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.sm },
});
