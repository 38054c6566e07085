import { t } from 'i18next';
import type { Schemas } from '../../api/types';
import type { Format } from '../../utils/format';
import {
  createColumn,
  createCountMetric,
  createMeasureColumn,
  createMetric,
  type ReportView,
} from './reportView';

type Totals = Schemas['ActivityTotals'];

export function buildActivityView(
  report: Schemas['ActivityReport'],
  format: Format,
): ReportView<Totals> {
  const { totals, previousTotals, series } = report;
  const { distance, speed, duration, number } = format;
  return {
    ...report,
    isEmpty:
      totals.distanceKm +
        totals.idleSeconds +
        totals.stopCount +
        totals.alertCount ===
      0,
    headline: {
      ...createMetric(t('reports.distance'), totals.distanceKm, distance),
      current: totals.distanceKm,
      previous: previousTotals.distanceKm,
      isIncreaseGood: true,
    },
    series: series.map(point => ({
      ...point,
      value: distance.toDisplay(point.distanceKm),
    })),
    metrics: [
      createCountMetric(t('reports.activity.trips'), totals.tripCount, format),
      {
        label: t('reports.activity.driving'),
        value: duration(totals.drivingSeconds),
      },
      {
        label: t('reports.activity.idle'),
        value: duration(totals.idleSeconds),
      },
      createCountMetric(t('reports.activity.stops'), totals.stopCount, format),
      createMetric(t('reports.activity.topSpeed'), totals.maxSpeedKmh, speed),
      createCountMetric(
        t('reports.activity.alerts'),
        totals.alertCount,
        format,
      ),
    ],
    columns: [
      createMeasureColumn(
        t(`reports.distanceColumn.${format.units.distance}`),
        56,
        row => row.distanceKm,
        distance,
      ),
      createColumn(
        t('reports.activity.trips'),
        52,
        row => row.tripCount,
        number,
      ),
      createColumn(
        t('reports.activity.driving'),
        66,
        row => row.drivingSeconds,
        duration,
      ),
      createColumn(
        t('reports.activity.idle'),
        58,
        row => row.idleSeconds,
        duration,
      ),
      createColumn(
        t('reports.activity.stops'),
        56,
        row => row.stopCount,
        number,
      ),
      createColumn(
        t('reports.activity.topSpeed'),
        86,
        row => row.maxSpeedKmh || null,
        value => speed.format(value).text,
      ),
      createColumn(
        t('reports.activity.alerts'),
        56,
        row => row.alertCount,
        number,
      ),
    ],
  };
}
