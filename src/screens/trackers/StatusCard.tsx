import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Vehicle } from '../../api/types';
import { Badge, Card, IconCircle, InfoRow, Text } from '../../components';
import { VehicleMapPreview } from '../../components/map';
import { spacing, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import {
  getClockLeadSeconds,
  getTrackerStatus,
  type TrackerStatus,
} from './trackerStatus';

const ICON_SIZE = 40;
const BADGE_COLORS = {
  waiting: 'parked',
  problem: 'idle',
  connected: 'moving',
} as const;

function getStage(status: TrackerStatus): keyof typeof BADGE_COLORS {
  if (status === 'waiting' || status === 'noGps') {
    return 'waiting';
  }
  return status === 'connected' ? 'connected' : 'problem';
}

export function StatusBadge({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const stage = getStage(getTrackerStatus(vehicle));
  return (
    <Badge label={t(`trackers.badge.${stage}`)} color={BADGE_COLORS[stage]} />
  );
}

export function StatusCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const status = getTrackerStatus(vehicle);
  const stage = getStage(status);
  const message = t(`trackers.status.${status}.message`, {
    deviceId: vehicle.deviceId,
    time: vehicle.lastFixAt ? format.dateTime(vehicle.lastFixAt) : '',
    difference: format.duration(Math.abs(getClockLeadSeconds(vehicle))),
  });

  return (
    <Card>
      <View style={styles.status}>
        {stage === 'waiting' && (
          <ActivityIndicator
            aria-hidden
            color={colors.accentText}
            style={styles.spinner}
          />
        )}
        {stage === 'problem' && (
          <IconCircle
            name="triangle-exclamation"
            color="idle"
            size={ICON_SIZE}
          />
        )}
        {stage === 'connected' && <IconCircle name="check" size={ICON_SIZE} />}
        <View style={styles.text}>
          <Text role="status" aria-live="polite" weight="semibold">
            {t(`trackers.status.${status}.title`)}
          </Text>
          <Text size="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {vehicle.lastFixAt && <VehicleMapPreview vehicle={vehicle} />}
      {vehicle.address && (
        <InfoRow
          label={vehicle.name}
          value={vehicle.address}
          icon="location-dot"
          color="accentText"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  text: { flex: 1, gap: 2 },
});
