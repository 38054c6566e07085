import { use, useMemo } from 'react';
import type { Vehicle } from '../../api/types';
import { clusterItems } from './clusterItems';
import { ClusterMarker } from './ClusterMarker';
import { getVehicleCoordinate } from './getVehicleCoordinate';
import { VehicleMarker } from './VehicleMarker';
import { ViewportContext } from './viewport';

interface FleetMarkersProps {
  vehicles: Vehicle[];
  /** This vehicle never joins a cluster. */
  selectedId?: string;
  onVehiclePress(vehicleId: string): void;
  onClusterPress(vehicles: Vehicle[]): void;
}

/** Draws the vehicles in view, clustered where they are dense. */
export function FleetMarkers({
  vehicles,
  selectedId,
  onVehiclePress,
  onClusterPress,
}: FleetMarkersProps) {
  const viewport = use(ViewportContext);
  const groups = useMemo(() => {
    const selected = vehicles.find(({ id }) => id === selectedId);
    const others = vehicles.filter(vehicle => vehicle !== selected);
    const clusters = viewport
      ? clusterItems(others, getVehicleCoordinate, viewport)
      : [];
    const coordinate = selected && getVehicleCoordinate(selected);
    return coordinate
      ? [...clusters, { coordinate, items: [selected] as [Vehicle] }]
      : clusters;
  }, [vehicles, selectedId, viewport]);

  return groups.map(group => {
    const [vehicle] = group.items;
    return group.items.length === 1 ? (
      <VehicleMarker
        key={vehicle.id}
        vehicle={vehicle}
        isSelected={vehicle.id === selectedId}
        onPress={onVehiclePress}
      />
    ) : (
      <ClusterMarker
        key={vehicle.id}
        cluster={group}
        onPress={onClusterPress}
      />
    );
  });
}
