import { useQuery } from '@tanstack/react-query';
import { useFleet } from '../store/account';
import { api } from './client';
import { applyService } from './offlineQueue/edits';
import { useOfflineQueue } from './offlineQueue/store';
import {
  getRecordsQuery,
  type RecordFilter,
  useEditedRecords,
} from './offlineQueue/useEditedRecords';
import { useVehicles } from './vehicles';

/** Up to this many vehicles, all plans are kept on the device. Above it, those that were opened. */
const MAX_PRELOADED_VEHICLES = 100;

function getPlansQuery(filter: RecordFilter) {
  return getRecordsQuery('plan', filter, query =>
    api.get('/maintenance', { query }),
  );
}

function useIsPreloaded(): boolean {
  const vehicleCount = useVehicles().data?.length ?? 0;
  return vehicleCount > 0 && vehicleCount <= MAX_PRELOADED_VEHICLES;
}

/** Lets the user mark any vehicle's plan done offline, without having opened it before. */
export function usePreloadedPlans(): void {
  useQuery({
    ...getPlansQuery({ fleetId: useFleet().id }),
    enabled: useIsPreloaded(),
  });
}

/** The vehicle's plans, with unsynced edits and services applied. */
export function usePlans(vehicleId: string) {
  const fleetId = useFleet().id;
  const options = getPlansQuery(useIsPreloaded() ? { fleetId } : { vehicleId });
  const plans = useEditedRecords('plan', vehicleId, options);
  const services = useOfflineQueue(state => state.edits).flatMap(edit =>
    edit.kind === 'service' && edit.action === 'create' && !edit.refusal
      ? edit.record
      : [],
  );
  return {
    ...plans,
    data: plans.data?.map(plan => services.reduce(applyService, plan)),
  };
}

/** The vehicle's service history, newest first, with unsynced edits applied. */
export function useServiceRecords(vehicleId: string) {
  const options = getRecordsQuery('service', { vehicleId }, query =>
    api.get('/maintenance/records', { query }),
  );
  const records = useEditedRecords('service', vehicleId, options);
  const data = records.data
    ?.slice()
    .sort(
      (a, b) => b.date.localeCompare(a.date) || b.odometerKm - a.odometerKm,
    );
  return { ...records, data };
}
