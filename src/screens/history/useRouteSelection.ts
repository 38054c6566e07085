import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type RefObject,
} from 'react';
import { useDetailedTrip, type History } from '../../api/history';
import type { MapViewHandle } from '../../components/map';
import { createPlaybackStore } from './playbackStore';
import { buildTrack } from './playbackTrack';
import {
  buildTimeline,
  getEntryCoordinates,
  type TimelineEntry,
} from './timeline';

/**
 * Holds the selected timeline entry, which the map fits. Playback covers the
 * selected trip, or else every trip. A new `scopeKey` starts afresh.
 */
export function useRouteSelection(
  history: History | undefined,
  scopeKey: string,
  mapRef: RefObject<MapViewHandle | null>,
) {
  const [playback] = useState(createPlaybackStore);
  const [selectedId, setSelectedId] = useState<string>();
  const detailedTrip = useDetailedTrip(
    history?.trips.find(({ id }) => id === selectedId),
  );
  const entries = useMemo(() => {
    if (!history) {
      return [];
    }
    const trips = history.trips.map(trip =>
      trip.id === detailedTrip?.id ? detailedTrip : trip,
    );
    return buildTimeline({ ...history, trips });
  }, [history, detailedTrip]);
  const selectedEntry = entries.find(({ id }) => id === selectedId);
  const trips = useMemo(
    () =>
      selectedEntry?.kind === 'trip' ? [selectedEntry] : (history?.trips ?? []),
    [selectedEntry, history],
  );
  const track = useMemo(() => buildTrack(trips), [trips]);

  const selectEntry = useCallback(
    (entry: TimelineEntry | undefined) => {
      setSelectedId(entry?.id);
      playback.getState().reset();
      mapRef.current?.fitCoordinates(
        (entry ? [entry] : entries).flatMap(getEntryCoordinates),
      );
    },
    [entries, playback, mapRef],
  );

  // A refetch of the same range leaves the camera and the playhead alone.
  const hasEntries = entries.length > 0;
  const clearSelection = useEffectEvent(() => selectEntry(undefined));
  useEffect(() => {
    clearSelection();
  }, [scopeKey, hasEntries]);

  return { entries, selectedEntry, selectEntry, trips, track, playback };
}
