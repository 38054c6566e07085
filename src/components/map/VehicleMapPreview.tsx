import type { Vehicle } from '../../api/types';
import { getVehicleCoordinate } from './getVehicleCoordinate';
import { MapFrame } from './MapFrame';
import { MapView } from './MapView';
import { VehicleMarker } from './VehicleMarker';
import { VehicleTrail } from './VehicleTrail';

const PREVIEW_ZOOM = 14;

/** Follows the vehicle with its trail. Renders nothing before the first fix. */
export function VehicleMapPreview({ vehicle }: { vehicle: Vehicle }) {
  const center = getVehicleCoordinate(vehicle);
  return (
    center && (
      <MapFrame>
        <MapView
          isInteractive={false}
          followedCamera={{ center, zoom: PREVIEW_ZOOM }}
        >
          <VehicleTrail vehicle={vehicle} />
          <VehicleMarker vehicle={vehicle} hasLabel={false} />
        </MapView>
      </MapFrame>
    )
  );
}
