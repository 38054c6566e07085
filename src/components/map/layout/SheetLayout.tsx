import BottomSheet from '@gorhom/bottom-sheet';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useFontScale } from '../../../theme';
import { OfflineBanner } from '../../Banner';
import { MapPaddingContext } from '../MapPaddingContext';
import { SheetBody } from './SheetBody';
import {
  SheetBackground,
  SheetHandle,
  SheetHandleContext,
} from './SheetHandle';
import { StatusBarScrim } from './StatusBarScrim';
import type { MapScreenLayoutProps } from './types';
import { SNAP_INDEXES, useSnapIndex } from './useSnapIndex';

const COLLAPSED_HEIGHT = 72;
const DEFAULT_RESTING_RATIO = 0.38;
const MAX_RESTING_RATIO = 0.58;

export function SheetLayout({
  ref,
  map,
  topControls,
  header,
  mapButtons,
  sheetHeight,
  isTab,
  children,
}: MapScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const fontScale = useFontScale();
  const sheetRef = useRef<BottomSheet>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const sheetTop = useSharedValue(windowHeight);
  const { snapIndex, sheetProps } = useSnapIndex(sheetRef, sheetTop);

  const bottomInset = isTab ? 0 : insets.bottom;
  const collapsedHeight = COLLAPSED_HEIGHT * fontScale + bottomInset;
  const restingHeight =
    Math.min(
      (sheetHeight ?? windowHeight * DEFAULT_RESTING_RATIO) * fontScale,
      windowHeight * MAX_RESTING_RATIO,
    ) + bottomInset;
  const top = insets.top + controlsHeight;
  // Not the sheet's `topInset`: a change of that prop makes a resting sheet slide.
  const expandedHeight = Math.max(screenHeight - top, restingHeight + 1);
  const snapPoints = useMemo(
    () => [collapsedHeight, restingHeight, expandedHeight],
    [collapsedHeight, restingHeight, expandedHeight],
  );
  const bottom =
    snapIndex === SNAP_INDEXES.collapsed ? collapsedHeight : restingHeight;
  const padding = useMemo(
    () => ({ top, bottom, left: insets.left, right: insets.right }),
    [top, bottom, insets.left, insets.right],
  );

  const restSheet = () => sheetRef.current?.snapToIndex(SNAP_INDEXES.resting);
  const expandSheet = () =>
    sheetRef.current?.snapToIndex(SNAP_INDEXES.expanded);
  useImperativeHandle(ref, () => ({ restSheet, expandSheet }));
  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const toggleSheet =
    snapIndex === SNAP_INDEXES.resting ? expandSheet : restSheet;

  const buttonAreaStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() }],
  }));
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setScreenHeight(layout.height)
      }
    >
      <MapPaddingContext value={padding}>{map}</MapPaddingContext>
      <StatusBarScrim height={insets.top} />
      {!isExpanded && (
        <Animated.View
          style={[styles.buttonArea, { right: insets.right }, buttonAreaStyle]}
        >
          {mapButtons}
        </Animated.View>
      )}
      <View
        style={[styles.controls, sideInsets, { top: insets.top }]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setControlsHeight(layout.height)
        }
      >
        {topControls}
        <OfflineBanner />
      </View>
      <SheetHandleContext value={{ header, isExpanded, toggleSheet }}>
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          // Lists scroll at every height, so that they can be read beside the map.
          enableContentPanningGesture={false}
          keyboardBehavior="extend"
          keyboardBlurBehavior="restore"
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          {...sheetProps}
        >
          <SheetBody
            top={sheetTop}
            expandedTop={screenHeight - expandedHeight}
            bottomInset={bottomInset}
          >
            {children}
          </SheetBody>
        </BottomSheet>
      </SheetHandleContext>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  // No larger than its buttons: in a browser, an animated view ignores 'box-none'.
  buttonArea: {
    position: 'absolute',
    bottom: '100%',
    gap: spacing.sm,
    margin: spacing.md,
  },
}));
