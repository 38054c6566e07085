import { View } from 'react-native';
import { type Metric, MetricValue, Text } from '../../components';
import { createStyles, radius, spacing } from '../../theme';

/** One figure a line. Unlike a tile, a line has room for a large fleet's totals. */
export function FigureList({ metrics }: { metrics: Metric[] }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {metrics.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.line, index > 0 && styles.divided]}
        >
          <Text size="label" color="textMuted">
            {label}
          </Text>
          <MetricValue value={value} unit={unit} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 36,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
