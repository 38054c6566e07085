import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Geofence } from '../../api/geofences';
import { useVehicles } from '../../api/vehicles';
import {
  BackButton,
  Heading,
  InfoRow,
  Text,
  usePageTitle,
} from '../../components';
import {
  MapAreas,
  MapButton,
  MapScreenLayout,
  MapView,
  type MapViewHandle,
  SheetScrollView,
} from '../../components/map';
import { spacing, useIsWide, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import {
  describeAlerts,
  describeSize,
  describeVehicles,
} from './describeGeofence';
import { getOutline, getShape } from './shape';

const SHEET_HEIGHT = 300;

export function GeofenceDetail({ geofence }: { geofence: Geofence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const color = useTheme().colors.geofenceEnter;
  const mapRef = useRef<MapViewHandle>(null);
  const coordinates = useMemo(() => getOutline(getShape(geofence)), [geofence]);
  const areas = useMemo(() => [{ coordinates, color }], [coordinates, color]);
  const vehicleNames = (useVehicles().data ?? [])
    .filter(({ id }) => geofence.vehicleIds.includes(id))
    .map(({ name }) => name);
  const isWide = useIsWide();
  usePageTitle(geofence.name);

  return (
    <MapScreenLayout
      sheetHeight={SHEET_HEIGHT}
      map={
        <MapView ref={mapRef} initialCoordinates={coordinates}>
          <MapAreas areas={areas} />
        </MapView>
      }
      topControls={!isWide && <BackButton variant="floating" />}
      header={
        <View style={styles.header}>
          {isWide && <BackButton />}
          <View style={styles.titles}>
            <Heading level={1} size="subtitle" numberOfLines={2}>
              {geofence.name}
            </Heading>
            <Text size="caption" color="textMuted">
              {t('geofences.ownersOnly')}
            </Text>
          </View>
        </View>
      }
      mapButtons={
        <MapButton
          icon="expand"
          label={t('geofences.showWhole')}
          onPress={() => mapRef.current?.fitCoordinates(coordinates)}
        />
      }
    >
      <SheetScrollView>
        <InfoRow
          icon={geofence.kind === 'circle' ? 'circle-dot' : 'draw-polygon'}
          color="geofenceEnter"
          label={t(`geofences.kinds.${geofence.kind}`)}
          value={describeSize(format, geofence)}
        />
        <InfoRow
          icon="bell"
          color="geofenceExit"
          label={t('geofences.alerts.label')}
          value={describeAlerts(geofence)}
        />
        <InfoRow
          icon="truck"
          color="accentText"
          label={t('geofences.vehicles')}
          value={vehicleNames.join(', ') || describeVehicles(geofence)}
        />
      </SheetScrollView>
    </MapScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
