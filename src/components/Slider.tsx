import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles, radius, sizes } from '../theme';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
const STEP_COUNTS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  /** The change for one arrow key or screen reader action. */
  step: number;
  onChange(value: number): void;
  /** `onStart` and `onEnd` enclose each drag and each step. */
  onStart?(): void;
  onEnd?(value: number): void;
  /** Replaces the track and the thumb. */
  children?: ReactNode;
}

const clampValue = (value: number) => Math.min(Math.max(value, 0), 1);

function Track({ value }: { value: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${value * 100}%` }]} />
      <View style={styles.thumb} />
    </View>
  );
}

export function Slider({
  label,
  value,
  valueText,
  step,
  onChange,
  onStart,
  onEnd,
  children,
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .hitSlop({ horizontal: THUMB_SIZE / 2 })
    .onBegin(({ x }) => {
      onStart?.();
      onChange(clampValue(x / width));
    })
    .onUpdate(({ x }) => onChange(clampValue(x / width)))
    .onFinalize(({ x }) => onEnd?.(clampValue(x / width)));

  function moveBy(stepCount: number) {
    const nextValue = clampValue(value + stepCount * step);
    onStart?.();
    onChange(nextValue);
    onEnd?.(nextValue);
  }

  // React Native's types lack the key events that react-native-web delivers.
  const keyboardProps: object = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const stepCount = STEP_COUNTS_BY_KEY[event.key];
      if (stepCount) {
        event.preventDefault();
        moveBy(stepCount);
      }
    },
  };

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
        style={styles.slider}
        {...keyboardProps}
      >
        {children ?? <Track value={value} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(colors => ({
  slider: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
  },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TRACK_HEIGHT,
    borderRadius: radius.capsule,
    backgroundColor: colors.border,
  },
  fill: {
    height: TRACK_HEIGHT,
    borderRadius: radius.capsule,
    backgroundColor: colors.accentText,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.capsule,
    borderWidth: 3,
    borderColor: colors.accentText,
    backgroundColor: colors.background,
  },
}));
