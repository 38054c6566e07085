import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list of rows. Its parent must have a bounded height. */
export function List<Item>({
  onRefresh,
  contentContainerStyle,
  ...props
}: ListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
});
