import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles, radius } from '../../theme';

const THUMB_SIZE = 20;
const STEP = 0.02;
const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  Home: -1,
  End: 1,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlaybackSliderProps {
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
  /** Keep its identity stable. */
  onChange(fraction: number): void;
  /** The chart that the slider is drawn over. */
  children: ReactNode;
}

const clampFraction = (fraction: number) => Math.min(Math.max(fraction, 0), 1);

export function PlaybackSlider({
  fraction,
  valueText,
  onChange,
  children,
}: PlaybackSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);

  const pan = useMemo(() => {
    const seekToPointer = ({ x }: { x: number }) =>
      onChange(clampFraction(x / width));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(seekToPointer)
      .onUpdate(seekToPointer);
  }, [onChange, width]);

  const moveBy = (step: number) => onChange(clampFraction(fraction + step));
  const keyboardProps: object = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const step = STEPS_BY_KEY[event.key];
      if (step) {
        event.preventDefault();
        moveBy(step);
      }
    },
  };

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('history.playback.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? STEP : -STEP)
        }
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
        style={styles.slider}
        {...keyboardProps}
      >
        {children}
        <View
          style={[
            styles.playhead,
            { transform: [{ translateX: fraction * width }] },
          ]}
        >
          <View style={styles.needle} />
          <View style={styles.thumb} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(colors => ({
  slider: { marginHorizontal: THUMB_SIZE / 2 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: -THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    alignItems: 'center',
  },
  needle: { flex: 1, width: 2, backgroundColor: colors.text },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.capsule,
    borderWidth: 3,
    borderColor: colors.accentText,
    backgroundColor: colors.background,
  },
}));
