import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Vehicle } from '../../api/types';
import { MapElementsContext, type MapMarkerProps } from '../../platform/map';
import { createStyles, floatingShadow, radius, spacing } from '../../theme';
import { Text } from '../Text';
import { getVehicleCoordinate } from './getVehicleCoordinate';
import { MarkerBody } from './MarkerBody';
import { useGlidingCoordinate } from './useGlidingCoordinate';
import { VehicleDisc } from './VehicleDisc';

const LABEL_HEIGHT = 20;

/** A frame of the glide renders this component only, and not its `children`. */
function GlidingMarker(props: MapMarkerProps) {
  const { Marker } = use(MapElementsContext);
  const coordinate = useGlidingCoordinate(props.coordinate);
  return <Marker {...props} coordinate={coordinate} />;
}

interface VehicleMarkerProps {
  vehicle: Vehicle;
  isSelected?: boolean;
  hasLabel?: boolean;
  /** Keep its identity stable, so that the marker renders only when its vehicle changes. */
  onPress?(vehicleId: string): void;
}

export const VehicleMarker = memo(function VehicleMarker({
  vehicle,
  isSelected,
  hasLabel = true,
  onPress,
}: VehicleMarkerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, name, state, heading } = vehicle;
  const coordinate = getVehicleCoordinate(vehicle);
  if (!coordinate) {
    return null;
  }
  return (
    <GlidingMarker coordinate={coordinate} isRaised={isSelected}>
      <View style={[styles.marker, hasLabel && styles.labelled]}>
        <MarkerBody
          label={`${name}, ${t(`vehicleStates.${state}`)}`}
          onPress={onPress && (() => onPress(id))}
        >
          <VehicleDisc
            state={state}
            heading={heading}
            isSelected={isSelected}
          />
        </MarkerBody>
        {hasLabel && (
          <View
            aria-hidden
            style={[styles.label, isSelected && styles.selectedLabel]}
          >
            <Text
              size="caption"
              weight="semibold"
              color={isSelected ? 'onAccent' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </Text>
          </View>
        )}
      </View>
    </GlidingMarker>
  );
});

const useStyles = createStyles(colors => ({
  marker: { alignItems: 'center', pointerEvents: 'box-none' },
  // Balances the label, which keeps the disc on the coordinate.
  labelled: { paddingTop: LABEL_HEIGHT - spacing.xs },
  label: {
    ...floatingShadow,
    height: LABEL_HEIGHT,
    maxWidth: 132,
    marginTop: -spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.capsule,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  selectedLabel: { backgroundColor: colors.accent },
}));
