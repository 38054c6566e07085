import { useMemo } from 'react';
import { api } from './client';
import {
  getRecordsQuery,
  useEditedRecords,
} from './offlineQueue/useEditedRecords';

/** The vehicle's fill-ups, newest first, with unsynced edits applied. */
export function useFuelEntries(vehicleId: string) {
  const options = getRecordsQuery('fuel', { vehicleId }, query =>
    api.get('/fuel', { query }),
  );
  const entries = useEditedRecords('fuel', vehicleId, options);
  const data = useMemo(
    () =>
      entries.data
        ?.slice()
        .sort(
          (a, b) => b.date.localeCompare(a.date) || b.odometerKm - a.odometerKm,
        ),
    [entries.data],
  );
  return { ...entries, data };
}
