import { t } from 'i18next';
import type { Schemas } from '../../api/types';
import { type Format, NO_VALUE } from '../../utils/format';
import {
  type Column,
  createColumn,
  createMeasureColumn,
  createMetric,
  type ReportView,
} from './reportView';

type Totals = Schemas['FuelTotals'];

/** Litres and kWh cannot be added up, so each has its own figures. */
const ENERGY_SOURCES = [
  {
    isElectric: false,
    volumeKey: 'litres',
    consumptionKey: 'litresPer100Km',
    volumeLabel: 'fuel',
    consumptionLabel: 'consumption',
  },
  {
    isElectric: true,
    volumeKey: 'kwh',
    consumptionKey: 'kwhPer100Km',
    volumeLabel: 'energy',
    consumptionLabel: 'energyConsumption',
  },
] as const;

const findCost = (totals: Totals, currency: string | undefined) =>
  totals.costs.find(cost => cost.currency === currency);

function buildCostColumns(currencies: string[], format: Format) {
  const { unit, toStored } = format.distance;
  return currencies.map((currency): [Column<Totals>, Column<Totals>] => [
    createColumn(
      currencies.length > 1 ? currency : t('reports.fuel.cost'),
      78,
      totals => findCost(totals, currency)?.cost ?? null,
      cost => format.money(cost, currency),
    ),
    createColumn(
      t('reports.fuel.pricePerDistance', { currency, unit }),
      70,
      totals => findCost(totals, currency)?.costPerKm ?? null,
      costPerKm => format.money(costPerKm * toStored(1), currency),
    ),
  ]);
}

export function buildFuelView(
  report: Schemas['FuelReport'],
  format: Format,
): ReportView<Totals> {
  const { totals, previousTotals, series } = report;
  const currencies = totals.costs.map(cost => cost.currency);
  const [mainCurrency = ''] = currencies;
  const getMainCost = (period: Totals) =>
    findCost(period, mainCurrency)?.cost ?? 0;
  const costColumns = buildCostColumns(currencies, format);
  const [mainCostColumn, mainRateColumn] = costColumns[0] ?? [];
  const sources = ENERGY_SOURCES.filter(
    ({ volumeKey }) => totals[volumeKey] > 0,
  ).map(source => ({
    ...source,
    volume: format.getVolume(source.isElectric),
    consumption: format.getConsumption(source.isElectric),
  }));

  return {
    ...report,
    isEmpty: totals.fillCount === 0,
    headline: {
      label:
        currencies.length > 1
          ? t('reports.fuel.costIn', { currency: mainCurrency })
          : t('reports.fuel.cost'),
      value: mainCostColumn?.formatCell(totals) ?? NO_VALUE,
      current: getMainCost(totals),
      previous: getMainCost(previousTotals),
      isIncreaseGood: false,
    },
    series: series.map(point => ({ ...point, value: getMainCost(point) })),
    metrics: [
      ...sources.flatMap(source => [
        createMetric(
          t(`reports.fuel.${source.volumeLabel}`),
          totals[source.volumeKey],
          source.volume,
        ),
        createMetric(
          t(`reports.fuel.${source.consumptionLabel}`),
          totals[source.consumptionKey],
          source.consumption,
        ),
      ]),
      {
        label: t('reports.fuel.costPerDistance', {
          unit: format.distance.unit,
        }),
        value: mainRateColumn?.formatCell(totals) ?? NO_VALUE,
      },
    ],
    columns: [
      ...costColumns.map(([costColumn]) => costColumn),
      ...sources.flatMap(
        ({
          volume,
          volumeKey,
          consumption,
          consumptionKey,
        }): Column<Totals>[] => [
          createMeasureColumn(
            volume.unit,
            66,
            row => row[volumeKey] || null,
            volume,
          ),
          createMeasureColumn(
            consumption.unit,
            78,
            row => row[consumptionKey],
            consumption,
          ),
        ],
      ),
      ...costColumns.map(([, rateColumn]) => rateColumn),
      createColumn(
        t('reports.fuel.fills'),
        66,
        row => row.fillCount,
        format.number,
      ),
      createMeasureColumn(
        t(`reports.distanceColumn.${format.units.distance}`),
        56,
        row => row.distanceKm || null,
        format.distance,
      ),
    ],
  };
}
