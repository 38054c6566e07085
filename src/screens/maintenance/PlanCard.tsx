import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WithEdit } from '../../api/offlineQueue';
import {
  Badge,
  Button,
  Card,
  Heading,
  IconButton,
  ProgressBar,
  Text,
} from '../../components';
import { markerColors, spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { EditBadge, RefusalText } from '../records/EditStatus';
import { describeInterval, describeRemainder } from './planText';
import type { Progress } from './progress';

const STATUS_COLORS = {
  ok: 'moving',
  due_soon: 'idle',
  overdue: 'offline',
} as const;

interface PlanCardProps {
  plan: WithEdit<'plan'>;
  progress: Progress;
  /** Absent for a member. */
  onEdit?(): void;
  onMarkDone(): void;
}

export function PlanCard({
  plan,
  progress,
  onEdit,
  onMarkDone,
}: PlanCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, edit } = plan;
  const color = STATUS_COLORS[progress.status];
  const { key, remainder } = describeRemainder(progress, format);
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={styles.text}>
          <Heading size="subtitle">{title}</Heading>
          <Text size="caption" color="textMuted">
            {describeInterval(plan, format)}
          </Text>
        </View>
        {edit ? (
          <EditBadge edit={edit} />
        ) : (
          <Badge
            label={t(`maintenance.statuses.${progress.status}`)}
            color={color}
          />
        )}
      </View>
      <RefusalText edit={edit} />
      <View style={styles.progress}>
        <ProgressBar
          label={t('maintenance.progressLabel', { title })}
          ratio={progress.usedRatio}
          color={markerColors[color]}
        />
      </View>
      <View style={styles.row}>
        <Text size="label" weight="medium" style={styles.text}>
          {t(`maintenance.${key}`, { remainder })}
        </Text>
        <View style={styles.actions}>
          {onEdit && (
            <IconButton
              variant="text"
              color="textMuted"
              icon="pen"
              label={t('maintenance.editPlanLabel', { title })}
              onPress={onEdit}
              style={styles.editButton}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            icon="check"
            label={t('maintenance.markDone')}
            aria-label={t('maintenance.markPlanDone', { title })}
            disabled={edit?.action === 'delete'}
            onPress={onMarkDone}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: 90 },
  progress: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
  // The 44-point target overlaps the gaps, so that the row keeps the height of its chip.
  editButton: { marginVertical: -spacing.xs, marginLeft: -spacing.lg },
});
