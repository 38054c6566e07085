import { View } from 'react-native';
import { createStyles, radius, spacing, useIsLargeText } from '../theme';
import { Text, type TextProps } from './Text';

export interface Metric {
  label: string;
  value: string;
  unit?: string;
}

/** A bold value, followed by its muted unit. */
export function MetricValue({
  value,
  unit,
  size,
}: Omit<Metric, 'label'> & Pick<TextProps, 'size'>) {
  const unitSize = size === 'display' ? 'subtitle' : 'label';
  return (
    <Text size={size} weight="semibold">
      {value}
      {unit && <Text size={unitSize} color="textMuted">{` ${unit}`}</Text>}
    </Text>
  );
}

/** The main figure of a chart's card. */
export function HeadlineMetric({ label, value, unit }: Metric) {
  return (
    <View accessible>
      <Text size="caption" color="textMuted">
        {label}
      </Text>
      <MetricValue size="display" value={value} unit={unit} />
    </View>
  );
}

/** Outlined tiles, three across, or two in large text. */
export function Metrics({ items }: { items: Metric[] }) {
  const styles = useStyles();
  const flexBasis = useIsLargeText() ? '45%' : '30%';
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, unit }) => (
        <View key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Text size="caption" color="textMuted">
            {label}
          </Text>
          <MetricValue size="subtitle" value={value} unit={unit} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
