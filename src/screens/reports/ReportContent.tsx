import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report, ReportType } from '../../api/reports';
import { type IconName, StateMessage } from '../../components';
import { useIsOwner } from '../../store/account';
import type { DateRange } from '../../utils/calendar';
import { type Format, useFormat } from '../../utils/format';
import { buildActivityView } from './activityView';
import { buildFuelView } from './fuelView';
import { buildMaintenanceView } from './maintenanceView';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';
import type { ReportView } from './reportView';

export const REPORT_ICONS: Record<ReportType, IconName> = {
  activity: 'route',
  fuel: 'gas-pump',
  maintenance: 'wrench',
};

const VEHICLE_ROUTES = {
  activity: 'History',
  fuel: 'FuelLog',
  maintenance: 'Maintenance',
} as const;

function buildView(report: Report, format: Format): ReportView<object> {
  switch (report.type) {
    case 'activity':
      return buildActivityView(report, format);
    case 'fuel':
      return buildFuelView(report, format);
    case 'maintenance':
      return buildMaintenanceView(report, format);
  }
}

interface ReportContentProps {
  report: Report;
  range: DateRange;
  onChangePeriod(): void;
  onRefresh(): Promise<unknown>;
}

export function ReportContent({
  report,
  range,
  onChangePeriod,
  onRefresh,
}: ReportContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isOwner = useIsOwner();
  const view = useMemo(() => buildView(report, format), [report, format]);
  const { type } = report;

  if (view.rows.length === 0) {
    const onPress = () => navigation.navigate('AddVehicle');
    return (
      <StateMessage
        icon="chart-simple"
        title={t('reports.noVehicles.title')}
        message={t('reports.noVehicles.message')}
        action={
          isOwner
            ? { label: t('vehicles.add'), icon: 'plus', onPress }
            : undefined
        }
      />
    );
  }
  if (view.isEmpty) {
    return (
      <StateMessage
        icon={REPORT_ICONS[type]}
        title={t(`reports.${type}.emptyTitle`)}
        message={t(`reports.${type}.emptyMessage`)}
        action={
          type === 'maintenance'
            ? undefined
            : { label: t('reports.changePeriod'), onPress: onChangePeriod }
        }
      />
    );
  }
  return (
    <ReportTable
      key={type}
      view={view}
      summary={
        <ReportSummary
          view={view}
          range={range}
          hasMetricsOnPhone={type === 'fuel'}
        />
      }
      onOpenVehicle={vehicleId =>
        navigation.navigate(VEHICLE_ROUTES[type], { vehicleId })
      }
      onRefresh={onRefresh}
    />
  );
}
