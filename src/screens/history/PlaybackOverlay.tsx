import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Trip } from '../../api/history';
import {
  MapLines,
  MapMarker,
  MarkerBody,
  VehicleDisc,
} from '../../components/map';
import { useTheme } from '../../theme';
import { getRouteWidth } from './getRouteWidth';
import type { PlaybackStore } from './playbackStore';
import {
  getTravelledPath,
  sampleTrack,
  type PlaybackTrack,
} from './playbackTrack';

interface PlaybackOverlayProps {
  trips: Trip[];
  track: PlaybackTrack;
  playback: PlaybackStore;
}

/** The vehicle at the playhead, and the route behind it. */
export function PlaybackOverlay({
  trips,
  track,
  playback,
}: PlaybackOverlayProps) {
  const { t } = useTranslation();
  const color = useTheme().colors.accentText;
  const width = getRouteWidth(trips.length);
  const offsetMs = useStore(playback, state => state.offsetMs);
  const sample =
    offsetMs !== null && track.durationMs > 0
      ? sampleTrack(track, offsetMs)
      : null;
  const tripIndex = sample?.tripIndex;
  // Finished trips have their own overlay, so that a frame redraws one trip only.
  const finishedLines = useMemo(
    () =>
      trips
        .slice(0, tripIndex ?? 0)
        .map(({ route }) => ({ coordinates: route, color, width })),
    [trips, tripIndex, color, width],
  );

  return (
    sample && (
      <>
        <MapLines lines={finishedLines} />
        <MapLines
          lines={[{ coordinates: getTravelledPath(track, sample), color }]}
        />
        <MapMarker coordinate={sample} isRaised>
          <MarkerBody label={t('history.playback.marker')}>
            <VehicleDisc state="moving" heading={sample.heading} />
          </MarkerBody>
        </MapMarker>
      </>
    )
  );
}
