import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';
import { Text } from './Text';

export interface Metric {
  label: string;
  value: string;
  unit?: string;
}

/** Outlined tiles, three across. */
export function Metrics({ items }: { items: Metric[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.tile}>
          <Text size="caption" color="textMuted">
            {label}
          </Text>
          <Text size="subtitle" weight="semibold">
            {value}
            {unit && <Text size="label" color="textMuted">{` ${unit}`}</Text>}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
