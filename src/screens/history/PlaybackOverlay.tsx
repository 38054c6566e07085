import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Trip } from '../../api/history';
import {
  MapMarker,
  MarkerBody,
  VehicleDisc,
  ViewportContext,
} from '../../components/map';
import type { PlaybackStore } from './playbackStore';
import {
  floorToVisibleStep,
  sampleTrack,
  type PlaybackTrack,
} from './playbackTrack';
import { TravelledRoute } from './TravelledRoute';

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
  const viewport = use(ViewportContext);
  const offsetMs = useStore(playback, state => state.offsetMs);
  if (offsetMs === null || track.durationMs === 0) {
    return null;
  }
  const sample = sampleTrack(track, offsetMs);
  // A changed line repaints the whole map, and a moved marker does not.
  const routeOffsetMs = viewport
    ? floorToVisibleStep(offsetMs, viewport.zoom)
    : offsetMs;
  return (
    <>
      <TravelledRoute trips={trips} track={track} offsetMs={routeOffsetMs} />
      <MapMarker coordinate={sample} isRaised>
        <MarkerBody label={t('history.playback.marker')}>
          <VehicleDisc state="moving" heading={sample.heading} />
        </MarkerBody>
      </MapMarker>
    </>
  );
}
