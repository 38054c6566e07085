import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vehicle } from '../../api/types';
import { markerColors } from '../../theme';
import { useClock } from '../../utils/clock';
import { NO_VALUE, useFormat } from '../../utils/format';
import { ColorBar, Row, RowFigures } from '../Row';
import { Text } from '../Text';

interface VehicleRowProps {
  vehicle: Vehicle;
  isSelected?: boolean;
  /** Keep its identity stable, so that the row renders only when its vehicle changes. */
  onPress(vehicleId: string): void;
}

export const VehicleRow = memo(function VehicleRow({
  vehicle,
  isSelected,
  onPress,
}: VehicleRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, stateSince, lastFixAt, lastSpeedKmh, todayDistanceKm } =
    vehicle;
  const isStationary = state === 'idle' || state === 'parked';
  const stateDuration = useClock(now =>
    isStationary && stateSince ? ` ${format.elapsed(stateSince, now)}` : '',
  );
  const fixAge = useClock(now => lastFixAt && format.timeAgo(lastFixAt, now));
  const speed =
    state === 'offline' ? null : format.speed.format(lastSpeedKmh ?? 0);
  const speedColor = state === 'moving' ? 'moving' : 'textMuted';
  const status = lastFixAt
    ? [t(`vehicleStates.${state}`) + stateDuration, vehicle.address]
        .filter(Boolean)
        .join(' · ')
    : t('vehicles.waitingForPosition');

  return (
    <Row
      isSelected={isSelected}
      onPress={() => onPress(vehicle.id)}
      leading={<ColorBar color={markerColors[state]} />}
      detail={
        <RowFigures>
          <Text size="label" weight="medium" color={speedColor}>
            <Text weight="semibold" color={speedColor}>
              {speed?.value ?? NO_VALUE}
            </Text>
            {speed && ` ${speed.unit}`}
          </Text>
          {fixAge && (
            <Text size="caption" color="textMuted">
              {fixAge}
            </Text>
          )}
        </RowFigures>
      }
    >
      <View style={styles.titleLine}>
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {vehicle.name}
        </Text>
        {todayDistanceKm > 0 && (
          <Text size="caption" color="textMuted" numberOfLines={1}>
            {t('vehicles.distanceToday', {
              distance: format.distance.format(todayDistanceKm).text,
            })}
          </Text>
        )}
      </View>
      <Text size="caption" color="textMuted" numberOfLines={1}>
        {status}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  // Beside a long name, the distance moves to the next line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
});
