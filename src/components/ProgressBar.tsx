import { View } from 'react-native';
import { createStyles, radius } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Values outside are clamped. */
  ratio: number;
  color: string;
}

export function ProgressBar({ label, ratio, color }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { borderRadius: radius.capsule, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: radius.capsule },
}));
