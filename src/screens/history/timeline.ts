import type {
  CurrentPause,
  History,
  SignalGap,
  Stop,
  Trip,
} from '../../api/history';
import type { Coordinate } from '../../platform/map';

export type StopEntry = { kind: 'stop'; number: number } & Stop;
export type TimelineEntry =
  | ({ kind: 'trip' } & Trip)
  | StopEntry
  | ({ kind: 'gap' } & SignalGap)
  | ({ kind: 'currentPause'; id: string } & CurrentPause);

/** Returns the entries oldest first, with the stops numbered from 1. */
export function buildTimeline(history: History): TimelineEntry[] {
  const { trips, stops, gaps, currentPause } = history;
  const entries: TimelineEntry[] = [
    ...trips.map(trip => ({ ...trip, kind: 'trip' as const })),
    ...stops.map((stop, index) => ({
      ...stop,
      kind: 'stop' as const,
      number: index + 1,
    })),
    ...gaps.map(gap => ({ ...gap, kind: 'gap' as const })),
  ];
  if (currentPause) {
    entries.push({ ...currentPause, kind: 'currentPause', id: 'currentPause' });
  }
  return entries.sort(
    (first, second) => Date.parse(first.startTs) - Date.parse(second.startTs),
  );
}

export function getEntryCoordinates(entry: TimelineEntry): Coordinate[] {
  switch (entry.kind) {
    case 'trip':
      return entry.route;
    case 'gap':
      return [
        { lat: entry.startLat, lon: entry.startLon },
        { lat: entry.endLat, lon: entry.endLon },
      ];
    default:
      return [entry];
  }
}
