/** What the screen shows of a report, whatever its type. */
import type { Metric } from '../../components';
import type { ColorName } from '../../theme';
import { type Format, type Measure, NO_VALUE } from '../../utils/format';

export interface Column<Totals> {
  title: string;
  /** At the default text size. It fits the title with its sort arrow, and a large total. */
  minWidth: number;
  /** Null sorts last in both directions. */
  getSortValue(totals: Totals): number | string | null;
  formatCell(totals: Totals): string;
  /** The colour of a cell that is not zero. */
  warningColor?: ColorName;
}

export type VehicleTotals<Totals> = Totals & {
  vehicleId: string;
  vehicleName: string;
};

export interface Headline extends Metric {
  current: number;
  previous: number;
  isIncreaseGood: boolean;
}

export interface ReportView<Totals> {
  isEmpty: boolean;
  headline: Headline;
  seriesInterval: 'day' | 'week' | 'month';
  series: { startDate: string; value: number }[];
  metrics: Metric[];
  /** The first column is the initial sort order. */
  columns: Column<Totals>[];
  totals: Totals;
  rows: VehicleTotals<Totals>[];
}

export function createColumn<Totals>(
  title: string,
  minWidth: number,
  getValue: (totals: Totals) => number | null,
  formatValue: (value: number) => string,
): Column<Totals> {
  return {
    title,
    minWidth,
    getSortValue: getValue,
    formatCell(totals) {
      const value = getValue(totals);
      return value === null ? NO_VALUE : formatValue(value);
    },
  };
}

/** Sorts by the displayed value, since a higher mpg is a lower stored consumption. */
export function createMeasureColumn<Totals>(
  title: string,
  minWidth: number,
  getStoredValue: (totals: Totals) => number | null,
  measure: Measure,
): Column<Totals> {
  return {
    ...createColumn(
      title,
      minWidth,
      getStoredValue,
      value => measure.format(value).value,
    ),
    getSortValue(totals) {
      const value = getStoredValue(totals);
      return value === null ? null : measure.toDisplay(value);
    },
  };
}

export function createMetric(
  label: string,
  storedValue: number | null,
  measure: Measure,
): Metric {
  return storedValue === null
    ? { label, value: NO_VALUE }
    : { label, ...measure.format(storedValue) };
}

export function createCountMetric(
  label: string,
  count: number,
  format: Format,
): Metric {
  return { label, value: format.number(count) };
}
