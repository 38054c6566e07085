import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAllPages, type Page } from '../client';
import { PERSISTED_QUERY } from '../queryClient';
import { useIsOnline } from '../reachability';
import { applyEdits, type EditKind, type RecordsByKind } from './edits';
import { QUERY_KEYS } from './requests';
import { useOfflineQueue } from './store';

export type RecordFilter = { vehicleId: string } | { fleetId: string };

export function getRecordsQuery<Kind extends EditKind>(
  kind: Kind,
  filter: RecordFilter,
  fetchFirstPage: (query: RecordFilter) => Promise<Page<RecordsByKind[Kind]>>,
) {
  return {
    ...PERSISTED_QUERY,
    queryKey: [...QUERY_KEYS[kind], filter],
    queryFn: () => fetchAllPages(fetchFirstPage(filter)),
  };
}

/** The vehicle's records with its unsynced edits. Offline, edits show even with nothing cached. */
export function useEditedRecords<Kind extends EditKind>(
  kind: Kind,
  vehicleId: string,
  options: ReturnType<typeof getRecordsQuery<Kind>>,
) {
  const { data: stored, error, isLoading, refetch } = useQuery(options);
  const edits = useOfflineQueue(state => state.edits);
  const isOnline = useIsOnline();
  const data = useMemo(() => {
    const records = applyEdits(kind, vehicleId, stored ?? [], edits);
    return stored || (!isOnline && records.length > 0) ? records : undefined;
  }, [kind, vehicleId, stored, edits, isOnline]);
  return { data, error, isLoading: isLoading && isOnline, refetch };
}
