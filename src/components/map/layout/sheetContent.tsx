import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentProps, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type FlatList,
  type ScrollViewProps,
  type TextInputProps,
} from 'react-native';
import { spacing } from '../../../theme';
import { List } from '../../List';

export function SheetScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.gutter,
        styles.scrollContent,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

export function SheetFlatList<Item>(
  props: ComponentProps<typeof List<Item>> & { ref?: Ref<FlatList<Item>> },
) {
  return <List contentContainerStyle={styles.gutter} {...props} />;
}

/** Spread on a text input in the sheet, so that the sheet rises above the keyboard. */
export function useSheetInputHandlers(): Pick<
  TextInputProps,
  'onFocus' | 'onBlur'
> {
  // Null in the side panel.
  const sheet = useBottomSheetInternal(true);
  const setTarget = (target: number | undefined) =>
    sheet?.animatedKeyboardState.set(state => ({ ...state, target }));
  return {
    onFocus: event => setTarget(event.nativeEvent.target),
    onBlur: () => setTarget(undefined),
  };
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.md },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.md },
});
