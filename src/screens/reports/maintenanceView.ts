import { t } from 'i18next';
import type { Schemas } from '../../api/types';
import { type Format, NO_VALUE } from '../../utils/format';
import { createColumn, createCountMetric, type ReportView } from './reportView';

type Totals = Schemas['MaintenanceTotals'] &
  Partial<Pick<Schemas['MaintenanceRow'], 'nextPlan'>>;

export function buildMaintenanceView(
  report: Schemas['MaintenanceReport'],
  format: Format,
): ReportView<Totals> {
  const { totals, previousTotals, series } = report;
  const upToDateCount =
    totals.planCount - totals.overdueCount - totals.dueSoonCount;
  const createCountColumn = (
    title: string,
    minWidth: number,
    key: keyof typeof totals,
  ) => createColumn<Totals>(title, minWidth, row => row[key], format.number);
  return {
    ...report,
    isEmpty: totals.planCount + totals.doneCount === 0,
    headline: {
      ...createCountMetric(
        t('reports.maintenance.servicesDone'),
        totals.doneCount,
        format,
      ),
      current: totals.doneCount,
      previous: previousTotals.doneCount,
      isIncreaseGood: true,
    },
    series: series.map(point => ({ ...point, value: point.doneCount })),
    metrics: [
      createCountMetric(
        t('reports.maintenance.plans'),
        totals.planCount,
        format,
      ),
      createCountMetric(
        t('reports.maintenance.overdue'),
        totals.overdueCount,
        format,
      ),
      createCountMetric(
        t('reports.maintenance.dueSoon'),
        totals.dueSoonCount,
        format,
      ),
      createCountMetric(
        t('reports.maintenance.upToDate'),
        upToDateCount,
        format,
      ),
    ],
    columns: [
      {
        ...createCountColumn(
          t('reports.maintenance.overdue'),
          74,
          'overdueCount',
        ),
        warningColor: 'offline',
      },
      {
        ...createCountColumn(
          t('reports.maintenance.dueSoon'),
          78,
          'dueSoonCount',
        ),
        warningColor: 'idle',
      },
      createCountColumn(t('reports.maintenance.done'), 54, 'doneCount'),
      createCountColumn(t('reports.maintenance.plans'), 54, 'planCount'),
      {
        title: t('reports.maintenance.next'),
        minWidth: 150,
        getSortValue: row => row.nextPlan?.title ?? null,
        formatCell: row => row.nextPlan?.title ?? NO_VALUE,
      },
      {
        title: t('reports.maintenance.dueDate'),
        minWidth: 96,
        getSortValue: row => row.nextPlan?.dueDate ?? null,
        formatCell: ({ nextPlan }) =>
          nextPlan?.dueDate ? format.date(nextPlan.dueDate) : NO_VALUE,
      },
      createColumn(
        t('reports.maintenance.dueOdometer'),
        90,
        row => row.nextPlan?.dueKm ?? null,
        dueKm => format.odometer.format(dueKm).text,
      ),
    ],
  };
}
