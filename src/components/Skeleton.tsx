import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radius, spacing, useTheme } from '../theme';
import { useDelayedFlag } from '../utils/useDelayedFlag';

const PULSE_DURATION_MS = 900;
const LIST_HEIGHTS = [58, 58, 58, 58, 58];

/** Placeholder blocks of the given heights. A spinner joins them after 400 ms. */
export function Skeleton({ heights = LIST_HEIGHTS }: { heights?: number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isSlow = useDelayedFlag(true);
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <Animated.View style={[styles.blocks, pulse]}>
        {heights.map((height, index) => (
          <View key={index} style={[styles.block, { height }]} />
        ))}
      </Animated.View>
      {isSlow && (
        <ActivityIndicator
          aria-hidden
          color={colors.accentText}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  blocks: { gap: spacing.sm },
  block: { borderRadius: radius.row, backgroundColor: colors.skeleton },
  spinner: { position: 'absolute', inset: 0 },
}));
