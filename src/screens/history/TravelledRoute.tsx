import { memo, useMemo } from 'react';
import type { Trip } from '../../api/history';
import { MapLines } from '../../components/map';
import { useTheme } from '../../theme';
import { getRouteWidth } from './getRouteWidth';
import {
  getTravelledPath,
  sampleTrack,
  type PlaybackTrack,
} from './playbackTrack';

const TRIPS_PER_BLOCK = 50;

interface TravelledRouteProps {
  trips: Trip[];
  track: PlaybackTrack;
  offsetMs: number;
}

/**
 * The route up to `offsetMs`. The map receives a changed overlay in full, so the
 * whole blocks of trips, the remaining trips and the current trip each have one.
 */
export const TravelledRoute = memo(function TravelledRoute({
  trips,
  track,
  offsetMs,
}: TravelledRouteProps) {
  const color = useTheme().colors.accentText;
  const sample = sampleTrack(track, offsetMs);
  const { tripIndex } = sample;
  const blockStart = tripIndex - (tripIndex % TRIPS_PER_BLOCK);
  return (
    <>
      <TripLines trips={trips} startIndex={0} endIndex={blockStart} />
      <TripLines trips={trips} startIndex={blockStart} endIndex={tripIndex} />
      <MapLines
        lines={[{ coordinates: getTravelledPath(track, sample), color }]}
      />
    </>
  );
});

interface TripLinesProps {
  trips: Trip[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function TripLines({ trips, startIndex, endIndex }: TripLinesProps) {
  const color = useTheme().colors.accentText;
  const lines = useMemo(() => {
    const width = getRouteWidth(trips.length);
    return trips
      .slice(startIndex, endIndex)
      .map(({ route }) => ({ coordinates: route, color, width }));
  }, [trips, startIndex, endIndex, color]);
  return <MapLines lines={lines} />;
}
