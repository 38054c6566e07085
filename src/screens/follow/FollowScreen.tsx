import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vehicle } from '../../api/types';
import { useVehicle } from '../../api/vehicles';
import {
  BackButton,
  Button,
  Metrics,
  QueryContent,
  TitleRow,
  usePageTitle,
  VehicleStateBadge,
} from '../../components';
import {
  ConnectionBadge,
  getVehicleCoordinate,
  MapScreenLayout,
  MapView,
  SheetScrollView,
  STREET_ZOOM,
  useFloatingStyle,
  VehicleMarker,
  VehicleTrail,
  type MapViewHandle,
} from '../../components/map';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { radius, sizes } from '../../theme';
import { NO_VALUE, useFormat } from '../../utils/format';
import { LocationRow } from '../vehicles/VehicleOverview';
import type { FollowRoutes } from './routes';

const SHEET_HEIGHT = 216;
const ERROR_SHEET_HEIGHT = 320;

export function FollowScreen({ route }: ScreenProps<FollowRoutes, 'Follow'>) {
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  const query = useVehicle(route.params.vehicleId);
  const vehicle = query.data;
  const center = vehicle && getVehicleCoordinate(vehicle);
  const mapRef = useRef<MapViewHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [zoom, setZoom] = useState(STREET_ZOOM);
  usePageTitle(t('follow.title'));

  function resumeFollowing() {
    setZoom(mapRef.current?.getCamera()?.zoom ?? STREET_ZOOM);
    setIsFollowing(true);
  }

  return (
    <MapScreenLayout
      sheetHeight={!vehicle && query.error ? ERROR_SHEET_HEIGHT : SHEET_HEIGHT}
      map={
        <MapView
          ref={mapRef}
          followedCamera={center && isFollowing ? { center, zoom } : undefined}
          onGestureStart={() => setIsFollowing(!center)}
        >
          {vehicle && <VehicleTrail vehicle={vehicle} />}
          {vehicle && <VehicleMarker vehicle={vehicle} />}
        </MapView>
      }
      topControls={
        <View style={styles.topRow}>
          <BackButton style={floatingStyle} />
          <View style={[styles.badge, floatingStyle]}>
            <ConnectionBadge />
          </View>
        </View>
      }
      mapButtons={
        !isFollowing && (
          <Button
            isCompact
            icon="location-arrow"
            label={t('follow.recentre')}
            style={styles.recentre}
            onPress={resumeFollowing}
          />
        )
      }
      header={
        vehicle && (
          <TitleRow title={vehicle.name}>
            <VehicleStateBadge state={vehicle.state} />
          </TitleRow>
        )
      }
    >
      <SheetScrollView>
        <QueryContent query={query} skeletonHeights={[28, 62, 58]}>
          {data => <VehicleStatus vehicle={data} />}
        </QueryContent>
      </SheetScrollView>
    </MapScreenLayout>
  );
}

function VehicleStatus({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const speed =
    vehicle.state === 'offline'
      ? { value: NO_VALUE }
      : format.speed.format(vehicle.lastSpeedKmh ?? 0);
  return (
    <>
      <Metrics
        items={[
          { label: t('follow.speed'), ...speed },
          {
            label: t('follow.limit'),
            ...format.speed.format(vehicle.speedLimitKmh),
          },
          {
            label: t('follow.today'),
            ...format.distance.format(vehicle.todayDistanceKm),
          },
        ]}
      />
      <LocationRow vehicle={vehicle} />
    </>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  badge: { borderRadius: radius.capsule },
  recentre: { minHeight: sizes.touchTarget },
});
