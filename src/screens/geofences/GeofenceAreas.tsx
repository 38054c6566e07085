import { use, useMemo } from 'react';
import { View } from 'react-native';
import { useGeofences } from '../../api/geofences';
import { Text } from '../../components';
import { MapAreas, MapMarker } from '../../components/map';
import { type Viewport, ViewportContext } from '../../components/map/viewport';
import type { Coordinate } from '../../platform/map';
import {
  type ColorName,
  createStyles,
  radius,
  spacing,
  useTheme,
} from '../../theme';
import { getOutline, getShape } from './shape';

const MIN_LABEL_ZOOM = 11.5;
// Each label is a view of its own, and more of them would also hide the map.
const MAX_LABEL_COUNT = 20;

function getNorthernmost(coordinates: Coordinate[]): Coordinate {
  return coordinates.reduce((best, other) =>
    other.lat > best.lat ? other : best,
  );
}

function isLabelVisible(
  { lat, lon }: Coordinate,
  { zoom, bounds: [west, south, east, north] }: Viewport,
) {
  const isInLongitudes =
    west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return (
    zoom >= MIN_LABEL_ZOOM && isInLongitudes && lat >= south && lat <= north
  );
}

interface GeofenceAreasProps {
  color?: ColorName;
  excludedId?: string;
}

/** Draws and names the open fleet's geofences. It belongs inside a `MapView`. */
export function GeofenceAreas({
  color = 'geofenceEnter',
  excludedId,
}: GeofenceAreasProps) {
  const styles = useStyles();
  const areaColor = useTheme().colors[color];
  const viewport = use(ViewportContext);
  const geofences = useGeofences().data;
  const areas = useMemo(
    () =>
      (geofences ?? [])
        .filter(({ id }) => id !== excludedId)
        .map(geofence => {
          const coordinates = getOutline(getShape(geofence));
          return {
            geofence,
            coordinates,
            top: getNorthernmost(coordinates),
            color: areaColor,
          };
        }),
    [geofences, excludedId, areaColor],
  );
  const labelledAreas = areas.filter(
    ({ top }) => viewport && isLabelVisible(top, viewport),
  );

  return (
    <>
      <MapAreas areas={areas} />
      {labelledAreas.slice(0, MAX_LABEL_COUNT).map(({ geofence, top }) => (
        <MapMarker key={geofence.id} coordinate={top}>
          <View style={styles.anchor}>
            <View style={styles.label}>
              <Text
                size="caption"
                weight="medium"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {geofence.name}
              </Text>
            </View>
          </View>
        </MapMarker>
      ))}
    </>
  );
}

const useStyles = createStyles(colors => ({
  // A marker is centred on its coordinate, so the padding lifts the label above the outline.
  anchor: { paddingBottom: spacing.xl, pointerEvents: 'none' },
  label: {
    maxWidth: 180,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.capsule,
    backgroundColor: colors.background,
  },
}));
