import type BottomSheet from '@gorhom/bottom-sheet';
import { useState, type RefObject } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SNAP_INDEXES = { collapsed: 0, resting: 1, expanded: 2 };
const NO_SNAP_INDEX = -1;
/** A browser gives a hidden screen no height, and the sheet then takes itself for collapsed. */
const HIDDEN_POSITION = 0;
const NO_ANIMATION = { duration: 0 };

/** Tracks the sheet's snap index, and puts the sheet there without a slide whenever it appears. */
export function useSnapIndex(
  sheetRef: RefObject<BottomSheet | null>,
  sheetTop: SharedValue<number>,
) {
  // Undefined until the sheet has reached its first position.
  const [reachedIndex, setReachedIndex] = useState<number>();
  const snapIndex = reachedIndex ?? SNAP_INDEXES.resting;

  function handleChange(index: number, position: number) {
    if (index === NO_SNAP_INDEX) {
      // The expanded position moved just as the sheet started towards it.
      sheetRef.current?.snapToIndex(SNAP_INDEXES.expanded);
    } else if (position !== HIDDEN_POSITION) {
      setReachedIndex(index);
    }
  }

  const restoreSheet = () =>
    sheetRef.current?.snapToIndex(snapIndex, NO_ANIMATION);
  useAnimatedReaction(
    () => sheetTop.get() === HIDDEN_POSITION,
    (isHidden, wasHidden) => {
      if (wasHidden && !isHidden) {
        scheduleOnRN(restoreSheet);
      }
    },
  );

  const sheetProps = {
    index: SNAP_INDEXES.resting,
    // With animateOnMount={false}, the sheet still slides in from the bottom.
    animationConfigs: reachedIndex === undefined ? NO_ANIMATION : undefined,
    onChange: handleChange,
  };
  return { snapIndex, sheetProps };
}
