import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getPlatform } from '../platform';
import { useFleet } from '../store/account';
import type { DateRange } from '../utils/calendar';
import { api, downloadCsv } from './client';
import type { Schemas } from './types';

export const MAX_REPORT_DAYS = 366;
export const MAX_REPORT_VEHICLES = 100;

export type ReportType = 'activity' | 'fuel' | 'maintenance';

export interface ReportFilters {
  range: DateRange;
  vehicleIds: 'all' | string[];
}

export type Report =
  | ({ type: 'activity' } & Schemas['ActivityReport'])
  | ({ type: 'fuel' } & Schemas['FuelReport'])
  | ({ type: 'maintenance' } & Schemas['MaintenanceReport']);

function useReportQuery({ range, vehicleIds }: ReportFilters) {
  return {
    fleetId: useFleet().id,
    ...range,
    vehicleIds: vehicleIds === 'all' ? undefined : vehicleIds.join(','),
  };
}

export function useReport(type: ReportType, filters: ReportFilters) {
  const query = useReportQuery(filters);
  return useQuery({
    queryKey: ['reports', type, query],
    queryFn: async ({ signal }) =>
      ({
        type,
        ...(await api.get(`/reports/${type}`, { query, signal })),
      }) as Report,
    // The tab stays mounted, so this makes each return to it fetch the current figures.
    subscribed: useIsFocused(),
  });
}

export function useShareReport(type: ReportType, filters: ReportFilters) {
  const query = useReportQuery(filters);
  return useMutation({
    async mutationFn() {
      const content = await downloadCsv(`/reports/${type}`, {
        query: { ...query, format: 'csv' },
      });
      await getPlatform().files.shareCsv(
        `${type}-${query.from}-to-${query.to}.csv`,
        content,
      );
    },
  });
}
