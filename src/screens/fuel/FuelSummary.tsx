import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FuelEntry } from '../../api/offlineQueue';
import {
  Card,
  Heading,
  HeadlineMetric,
  Metrics,
  Text,
  TrendChart,
} from '../../components';
import { spacing } from '../../theme';
import { shiftDate } from '../../utils/calendar';
import { NO_VALUE, useFormat } from '../../utils/format';
import type { FuelTerms } from './fuelTerms';
import {
  getAverageConsumption,
  getCostsByCurrency,
  getTotalLitres,
} from './statistics';

const MAX_TREND_POINTS = 12;
const RECENT_DAYS = 30;

interface FuelSummaryProps {
  /** Newest first. */
  entries: FuelEntry[];
  terms: FuelTerms;
}

function ConsumptionCard({
  entries,
  terms: { consumption, context },
}: FuelSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const average = getAverageConsumption(entries);
  const trend = entries
    .flatMap(({ date, litresPer100Km }) =>
      litresPer100Km === null ? [] : { date, litresPer100Km },
    )
    .slice(0, MAX_TREND_POINTS)
    .reverse();
  const values = trend
    .map(point => consumption.format(point.litresPer100Km).value)
    .join(', ');
  return (
    <Card isPadded>
      <HeadlineMetric
        label={t('fuel.average')}
        value={average === null ? NO_VALUE : consumption.format(average).value}
        unit={consumption.unit}
      />
      {average === null && (
        <Text size="label" color="textMuted">
          {t('fuel.emptyMessage', { context })}
        </Text>
      )}
      {trend.length > 1 && (
        <TrendChart
          kind="line"
          label={t('fuel.trendLabel', { unit: consumption.unit, values })}
          points={trend.map(point => ({
            label: format.monthDay(point.date),
            value: consumption.toDisplay(point.litresPer100Km),
          }))}
        />
      )}
    </Card>
  );
}

export function FuelSummary({ entries, terms }: FuelSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { context, volume } = terms;
  const recent = entries.filter(
    entry => entry.date > shiftDate(format.getToday(), -RECENT_DAYS),
  );
  const costs = [...getCostsByCurrency(recent)].map(([currency, cost]) =>
    format.money(cost, currency),
  );
  return (
    <View style={styles.summary}>
      <ConsumptionCard entries={entries} terms={terms} />
      <Heading style={styles.heading}>
        {t('fuel.recentTitle', { count: RECENT_DAYS })}
      </Heading>
      <Metrics
        items={[
          {
            label: t('fuel.entries', { context }),
            value: format.number(recent.length),
          },
          {
            label: t('fuel.bought', { context }),
            value: format.number(volume.toDisplay(getTotalLitres(recent))),
            unit: volume.unit,
          },
          { label: t('fuel.spent'), value: costs.join('\n') || NO_VALUE },
        ]}
      />
      <Heading style={styles.heading}>{t('fuel.all', { context })}</Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.sm },
  heading: { marginTop: spacing.sm, paddingLeft: spacing.xs },
});
