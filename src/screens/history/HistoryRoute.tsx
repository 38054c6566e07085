import { memo, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  clusterItems,
  MapLines,
  MapPin,
  ViewportContext,
  type MapLine,
} from '../../components/map';
import { markerColors, useTheme } from '../../theme';
import { getRouteWidth } from './getRouteWidth';
import type { PlaybackStore } from './playbackStore';
import {
  getEntryCoordinates,
  type StopEntry,
  type TimelineEntry,
} from './timeline';

const GAP_LINE_WIDTH = 1.5;
const UNFOCUSED_COLOR = `${markerColors.parked}80`;

interface HistoryRouteProps {
  entries: TimelineEntry[];
  selectedEntry: TimelineEntry | undefined;
  playback: PlaybackStore;
  onStopPress(stop: StopEntry): void;
}

/** The route with its start, end and stops. Grey marks what is not in focus. */
export const HistoryRoute = memo(function HistoryRoute({
  entries,
  selectedEntry,
  playback,
  onStopPress,
}: HistoryRouteProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasPlayhead = useStore(playback, state => state.offsetMs !== null);
  const selectedTrip =
    selectedEntry?.kind === 'trip' ? selectedEntry : undefined;
  const trips = useMemo(
    () => entries.filter(entry => entry.kind === 'trip'),
    [entries],
  );
  const focusedTrips = useMemo(
    () => (selectedTrip ? [selectedTrip] : trips),
    [selectedTrip, trips],
  );

  const lines = useMemo<MapLine[]>(() => {
    const otherTrips = selectedTrip
      ? trips.filter(trip => trip !== selectedTrip)
      : [];
    return [
      ...entries
        .filter(entry => entry.kind === 'gap')
        .map(gap => ({
          coordinates: getEntryCoordinates(gap),
          color: colors.offline,
          width: GAP_LINE_WIDTH,
        })),
      ...otherTrips.map(({ route }) => ({
        coordinates: route,
        color: UNFOCUSED_COLOR,
        width: 2,
      })),
      ...focusedTrips.map(({ route }) => ({
        coordinates: route,
        color: hasPlayhead ? colors.controlBorder : colors.accentText,
        width: getRouteWidth(focusedTrips.length),
      })),
    ];
  }, [entries, trips, selectedTrip, focusedTrips, hasPlayhead, colors]);

  const pause = entries.find(entry => entry.kind === 'currentPause');
  const start = focusedTrips[0]?.route[0];
  const end = focusedTrips.at(-1)?.route.at(-1) ?? pause;
  return (
    <>
      <MapLines lines={lines} />
      <StopPins
        entries={entries}
        selectedEntry={selectedEntry}
        onStopPress={onStopPress}
      />
      {end && (
        <MapPin
          coordinate={end}
          icon="flag-checkered"
          label={t('history.route.end')}
        />
      )}
      {start && (
        <MapPin
          coordinate={start}
          icon="flag"
          label={t('history.route.start')}
        />
      )}
    </>
  );
});

/** Where stops would overlap, the earliest stands for the rest until the user zooms in. */
function StopPins({
  entries,
  selectedEntry,
  onStopPress,
}: Omit<HistoryRouteProps, 'playback'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewport = use(ViewportContext);
  const visibleStops = useMemo(() => {
    const stops = entries
      .filter(entry => entry.kind === 'stop')
      .filter(
        stop =>
          selectedEntry?.kind !== 'trip' || isDuringTrip(stop, selectedEntry),
      );
    const clusters = viewport
      ? clusterItems(stops, stop => stop, viewport)
      : [];
    return clusters.map(
      ({ items }) => items.find(stop => stop === selectedEntry) ?? items[0],
    );
  }, [entries, selectedEntry, viewport]);

  return visibleStops.map(stop => (
    <MapPin
      key={stop.id}
      coordinate={stop}
      text={String(stop.number)}
      label={t('history.route.stop', { number: stop.number })}
      color={stop === selectedEntry ? colors.accentText : undefined}
      onPress={() => onStopPress(stop)}
    />
  ));
}

function isDuringTrip(
  stop: StopEntry,
  trip: { startTs: string; endTs: string | null },
): boolean {
  const time = Date.parse(stop.startTs);
  return (
    time > Date.parse(trip.startTs) &&
    (trip.endTs === null || time < Date.parse(trip.endTs))
  );
}
