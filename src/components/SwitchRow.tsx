import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, durations, radius } from '../theme';
import { ListRow } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is easy to hit with a thumb. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: durations.fast,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  track: {
    width: 28 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: radius.capsule,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.capsule,
    backgroundColor: colors.onAccent,
  },
}));
