import type { Ref } from 'react';
import { useGeofences } from '../../../api/geofences';
import type { Place } from '../../../api/places';
import { useVehicles } from '../../../api/vehicles';
import {
  getVehicleCoordinate,
  MapPin,
  MapView,
  type MapViewHandle,
} from '../../../components/map';
import type { Coordinate } from '../../../platform/map';
import { GeofenceAreas } from '../GeofenceAreas';
import { getOutline, getShape } from '../shape';
import { DraftLayer } from './DraftLayer';
import type { ShapeDraft } from './useShapeDraft';

interface EditorMapProps {
  ref: Ref<MapViewHandle>;
  geofenceId?: string;
  draft: ShapeDraft;
  foundPlace?: Place;
  onPress(coordinate: Coordinate): void;
}

/** Opens on the edited geofence, else on the vehicles, else on the other geofences. */
function useInitialCoordinates(geofenceId?: string): Coordinate[] {
  const geofences = useGeofences().data ?? [];
  const vehicleCoordinates = (useVehicles().data ?? []).flatMap(
    vehicle => getVehicleCoordinate(vehicle) ?? [],
  );
  if (!geofenceId && vehicleCoordinates.length > 0) {
    return vehicleCoordinates;
  }
  const geofence = geofenceId
    ? geofences.find(({ id }) => id === geofenceId)
    : geofences[0];
  return geofence ? getOutline(getShape(geofence)) : [];
}

export function EditorMap({
  ref,
  geofenceId,
  draft,
  foundPlace,
  onPress,
}: EditorMapProps) {
  return (
    <MapView
      ref={ref}
      initialCoordinates={useInitialCoordinates(geofenceId)}
      onPress={onPress}
    >
      <GeofenceAreas color="textMuted" excludedId={geofenceId} />
      {foundPlace && (
        <MapPin
          coordinate={foundPlace}
          label={foundPlace.name}
          icon="location-dot"
        />
      )}
      <DraftLayer draft={draft} />
    </MapView>
  );
}
