import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SheetBodyProps {
  /** Receives the distance of the sheet from the top of the screen. */
  top: SharedValue<number>;
  /** The value of `top` while the sheet is expanded. */
  expandedTop: number;
  bottomInset: number;
  children: ReactNode;
}

/** The sheet is always as tall as when expanded. This keeps `children` in its visible part. */
export function SheetBody({
  top,
  expandedTop,
  bottomInset,
  children,
}: SheetBodyProps) {
  const { left, right } = useSafeAreaInsets();
  const { animatedPosition } = useBottomSheet();

  // The sheet's own `animatedPosition` prop misses updates in a browser.
  useAnimatedReaction(
    () => animatedPosition.get(),
    position => top.set(position),
  );
  const visibleArea = useAnimatedStyle(() => ({
    paddingBottom:
      Math.max(animatedPosition.get() - expandedTop, 0) + bottomInset,
  }));

  return (
    <Animated.View
      style={[
        styles.body,
        { marginLeft: left, marginRight: right },
        visibleArea,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
