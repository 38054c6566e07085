import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Vehicle, VehicleState } from '../../api/types';
import { floatingShadow, markerColors, radius, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { Text } from '../Text';
import type { Cluster } from './clusterItems';
import { MarkerBody } from './MarkerBody';
import { MapMarker } from './MapPin';

const STATES: VehicleState[] = ['moving', 'idle', 'parked', 'offline'];
const RING_WIDTH = 5;

interface ClusterMarkerProps {
  cluster: Cluster<Vehicle>;
  onPress(vehicles: Vehicle[]): void;
}

/** The number of vehicles, in a ring divided by their states. */
export function ClusterMarker({ cluster, onPress }: ClusterMarkerProps) {
  const { t } = useTranslation();
  const { coordinate, items } = cluster;
  const counts = { moving: 0, idle: 0, parked: 0, offline: 0 };
  items.forEach(({ state }) => counts[state]++);
  return (
    <MapMarker coordinate={coordinate}>
      <MarkerBody
        label={t('map.cluster', { count: items.length })}
        onPress={() => onPress(items)}
      >
        <ClusterRing {...counts} />
      </MarkerBody>
    </MapMarker>
  );
}

const ClusterRing = memo(function ClusterRing(
  counts: Record<VehicleState, number>,
) {
  const { colors } = useTheme();
  const format = useFormat();
  const countStates = (states: VehicleState[]) =>
    states.reduce((sum, state) => sum + counts[state], 0);
  const total = countStates(STATES);
  const size = 36 + 6 * String(total).length;
  const center = size / 2;
  const ringRadius = center - RING_WIDTH / 2 - 2;
  const circumference = 2 * Math.PI * ringRadius;
  const lengthPerVehicle = circumference / total;

  return (
    <View style={[styles.ring, { backgroundColor: colors.background }]}>
      <Svg aria-hidden width={size} height={size}>
        {STATES.map((state, index) => (
          <Circle
            key={state}
            cx={center}
            cy={center}
            r={ringRadius}
            fill="none"
            stroke={markerColors[state]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[counts[state] * lengthPerVehicle, circumference]}
            strokeDashoffset={
              -countStates(STATES.slice(0, index)) * lengthPerVehicle
            }
            transform={`rotate(-90 ${center} ${center})`}
          />
        ))}
      </Svg>
      <Text
        size="label"
        weight="semibold"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {format.number(total)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: {
    ...floatingShadow,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
  count: { position: 'absolute' },
});
