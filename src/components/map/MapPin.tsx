import { use } from 'react';
import { View } from 'react-native';
import {
  MapElementsContext,
  type Coordinate,
  type MapMarkerProps,
} from '../../platform/map';
import { createStyles, floatingShadow, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { MarkerBody } from './MarkerBody';

export function MapMarker(props: MapMarkerProps) {
  const { Marker } = use(MapElementsContext);
  return <Marker {...props} />;
}

interface MapPinProps {
  coordinate: Coordinate;
  label: string;
  icon?: IconName;
  text?: string;
  /** A text colour of the theme, which fills the pin. The default is an outline. */
  color?: string;
  onPress?(): void;
}

export function MapPin({
  coordinate,
  label,
  icon,
  text,
  color,
  onPress,
}: MapPinProps) {
  const styles = useStyles();
  const contentColor = color ? 'onStatus' : 'text';
  return (
    <MapMarker coordinate={coordinate} isRaised={!!color}>
      <MarkerBody label={label} onPress={onPress}>
        <View
          style={[
            styles.pin,
            !!color && [styles.filled, { backgroundColor: color }],
          ]}
        >
          {icon ? (
            <Icon name={icon} size={color ? 14 : 10} color={contentColor} />
          ) : (
            <Text
              size="caption"
              weight="semibold"
              color={contentColor}
              maxFontSizeMultiplier={1.2}
            >
              {text}
            </Text>
          )}
        </View>
      </MarkerBody>
    </MapMarker>
  );
}

const useStyles = createStyles(colors => ({
  pin: {
    ...floatingShadow,
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.capsule,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  filled: { minWidth: 36, height: 36, borderColor: colors.background },
}));
