import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, HeadlineMetric, TrendChart } from '../../components';
import { spacing, useIsWide } from '../../theme';
import type { DateRange } from '../../utils/calendar';
import { useFormat } from '../../utils/format';
import { FigureList } from './FigureList';
import { describePreviousPeriod } from './periods';
import type { Headline, ReportView } from './reportView';

const MAX_WEEKDAY_POINTS = 7;
/** A smaller change rounds to 0%. */
const MIN_CHANGE_RATIO = 0.005;

function ChangeBadge({
  headline,
  range,
}: {
  headline: Headline;
  range: DateRange;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const previous = describePreviousPeriod(range);
  if (headline.previous === 0) {
    return (
      <Badge
        color="textMuted"
        label={t('reports.change.fromZero', { previous })}
      />
    );
  }
  const ratio = headline.current / headline.previous - 1;
  if (Math.abs(ratio) < MIN_CHANGE_RATIO) {
    return (
      <Badge color="textMuted" label={t('reports.change.same', { previous })} />
    );
  }
  const direction = ratio > 0 ? 'up' : 'down';
  return (
    <Badge
      icon={`arrow-${direction}`}
      color={ratio > 0 === headline.isIncreaseGood ? 'accentText' : 'idle'}
      label={t(`reports.change.${direction}`, {
        percent: format.percent(Math.abs(ratio)),
        previous,
      })}
    />
  );
}

interface ReportSummaryProps {
  view: Pick<
    ReportView<unknown>,
    'headline' | 'series' | 'seriesInterval' | 'metrics'
  >;
  range: DateRange;
  /** False where the first columns of the table already show the same figures. */
  hasMetricsOnPhone: boolean;
}

export function ReportSummary({
  view,
  range,
  hasMetricsOnPhone,
}: ReportSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { headline, series, seriesInterval } = view;
  const formatDay =
    series.length <= MAX_WEEKDAY_POINTS ? format.weekday : format.date;
  const formatLabel = {
    day: formatDay,
    week: format.date,
    month: format.month,
  }[seriesInterval];
  const hasTrend = series.length > 1 && series.some(({ value }) => value);

  return (
    <View style={[styles.summary, isWide && styles.wideSummary]}>
      <View style={isWide && styles.chartColumn}>
        <Card isPadded>
          <View style={styles.headline}>
            <HeadlineMetric {...headline} />
            <ChangeBadge headline={headline} range={range} />
          </View>
          {hasTrend && (
            <TrendChart
              kind="bar"
              label={t(`reports.chart.${seriesInterval}`, {
                label: headline.label,
              })}
              points={series.map(({ startDate, value }) => ({
                label: formatLabel(startDate),
                value,
              }))}
            />
          )}
        </Card>
      </View>
      {(isWide || hasMetricsOnPhone) && (
        <View style={isWide && styles.metricsColumn}>
          <FigureList metrics={view.metrics} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  wideSummary: { flexDirection: 'row', gap: spacing.md },
  chartColumn: { flex: 2 },
  metricsColumn: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
});
