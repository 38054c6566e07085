import { useMemo } from 'react';
import { useTrail } from '../../api/trail';
import type { Vehicle } from '../../api/types';
import type { Coordinate } from '../../platform/map';
import { useTheme } from '../../theme';
import { getVehicleCoordinate } from './getVehicleCoordinate';
import { MapLines } from './MapOverlays';
import { useGlidingCoordinate } from './useGlidingCoordinate';

/** The vehicle's last 30 minutes, ending under its gliding marker. */
export function VehicleTrail({ vehicle }: { vehicle: Vehicle }) {
  const coordinate = getVehicleCoordinate(vehicle);
  return (
    coordinate && <Trail key={vehicle.id} vehicle={vehicle} end={coordinate} />
  );
}

function Trail({ vehicle, end }: { vehicle: Vehicle; end: Coordinate }) {
  const { colors } = useTheme();
  const points = useTrail(vehicle);
  const glidingEnd = useGlidingCoordinate(end);
  const lastFixTime = Date.parse(vehicle.lastFixAt ?? '');
  const earlierPoints = useMemo(
    () => points.filter(({ ts }) => Date.parse(ts) < lastFixTime),
    [points, lastFixTime],
  );
  const lines = useMemo(
    () => [
      { coordinates: [...earlierPoints, glidingEnd], color: colors.accentText },
    ],
    [earlierPoints, glidingEnd, colors],
  );
  return <MapLines lines={lines} />;
}
