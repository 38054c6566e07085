import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../api/types';
import { useVehicles } from '../../api/vehicles';
import {
  usePageTitle,
  useVehicleFilter,
  VehicleFilters,
} from '../../components';
import {
  FleetMarkers,
  getVehicleCoordinate,
  getVehicleCoordinates,
  MapButton,
  MapScreenLayout,
  MapView,
  UNCLUSTERED_ZOOM,
  VehicleTrail,
  type MapSheetHandle,
  type MapViewHandle,
} from '../../components/map';
import { useFleet } from '../../store/account';
import { useIsWide } from '../../theme';
import { GeofenceAreas } from '../geofences/GeofenceAreas';
import { FleetHeader } from './FleetHeader';
import { FleetList } from './FleetList';
import { MyLocationMarker, useMyLocation } from './myLocation';
import { VehiclePanel } from './VehiclePanel';

const MIN_SELECTION_ZOOM = 13;
const EMPTY_SHEET_HEIGHT = 320;

export function LiveMapScreen() {
  const { t } = useTranslation();
  const fleetId = useFleet().id;
  usePageTitle(t('tabs.Map'));

  // Another fleet starts with its own camera, filters and selection.
  return <FleetMap key={fleetId} />;
}

function FleetMap() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const vehicles = useVehicles();
  const filter = useVehicleFilter(vehicles.data);
  const mapRef = useRef<MapViewHandle>(null);
  const sheetRef = useRef<MapSheetHandle>(null);
  const myLocation = useMyLocation(mapRef);
  const [selectedId, setSelectedId] = useState<string>();
  const [hasGeofences, setHasGeofences] = useState(true);
  const selected = isWide
    ? vehicles.data?.find(({ id }) => id === selectedId)
    : undefined;
  const hasVehicles = !!vehicles.data?.length;
  const coordinates = getVehicleCoordinates(filter.matches);

  const openVehicle = useCallback(
    (vehicleId: string) =>
      isWide
        ? setSelectedId(vehicleId)
        : navigation.navigate('Vehicle', { vehicleId }),
    [isWide, navigation],
  );

  // An effect, because the camera must allow for the panel that the selection opens.
  const centerOnSelection = useEffectEvent(() => {
    const coordinate = selected && getVehicleCoordinate(selected);
    if (coordinate) {
      const zoom = Math.max(
        mapRef.current?.getCamera()?.zoom ?? 0,
        MIN_SELECTION_ZOOM,
      );
      mapRef.current?.centerOn(coordinate, { zoom });
    }
  });
  useEffect(() => {
    centerOnSelection();
  }, [selectedId]);

  // The keyboard would cover the matches in a resting sheet.
  const isSearching = filter.query !== '';
  useEffect(() => {
    if (isSearching) {
      const sheet = sheetRef.current;
      sheet?.expandSheet();
      return () => sheet?.restSheet();
    }
  }, [isSearching]);

  function zoomToCluster(members: Vehicle[]) {
    mapRef.current?.fitCoordinates(getVehicleCoordinates(members), {
      maxZoom: UNCLUSTERED_ZOOM,
    });
  }

  return (
    <MapScreenLayout
      ref={sheetRef}
      isTab
      sheetHeight={vehicles.data?.length === 0 ? EMPTY_SHEET_HEIGHT : undefined}
      map={
        <MapView
          ref={mapRef}
          initialCoordinates={coordinates}
          onPress={() => setSelectedId(undefined)}
        >
          {isFocused && (
            <>
              {hasGeofences && <GeofenceAreas />}
              {selected && <VehicleTrail vehicle={selected} />}
              {myLocation.coordinate && (
                <MyLocationMarker coordinate={myLocation.coordinate} />
              )}
              <FleetMarkers
                vehicles={filter.matches}
                selectedId={selected?.id}
                onVehiclePress={openVehicle}
                onClusterPress={zoomToCluster}
              />
            </>
          )}
        </MapView>
      }
      topControls={
        <>
          {isWide && <FleetHeader />}
          {hasVehicles && (
            <VehicleFilters filter={filter} isFloating={!isWide} />
          )}
        </>
      }
      header={!isWide && vehicles.data?.length !== 0 && <FleetHeader />}
      mapButtons={
        hasVehicles && (
          <>
            <MapButton
              icon="draw-polygon"
              color={hasGeofences ? 'accentText' : 'text'}
              label={t(
                hasGeofences
                  ? 'liveMap.hideGeofences'
                  : 'liveMap.showGeofences',
              )}
              onPress={() => setHasGeofences(!hasGeofences)}
            />
            <MapButton
              icon="location-crosshairs"
              label={t('liveMap.showMyLocation')}
              isBusy={myLocation.isLocating}
              onPress={myLocation.locate}
            />
            <MapButton
              icon="expand"
              label={t('liveMap.fitAll')}
              disabled={coordinates.length === 0}
              onPress={() => mapRef.current?.fitCoordinates(coordinates)}
            />
          </>
        )
      }
      detailPanel={
        selected && (
          <VehiclePanel
            vehicle={selected}
            onClose={() => setSelectedId(undefined)}
          />
        )
      }
    >
      <FleetList
        query={vehicles}
        filter={filter}
        selectedId={selected?.id}
        onVehiclePress={openVehicle}
      />
    </MapScreenLayout>
  );
}
