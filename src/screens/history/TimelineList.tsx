import { memo, useEffect, useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { Heading } from '../../components';
import { SheetFlatList } from '../../components/map';
import { spacing } from '../../theme';
import { getCalendarDate, type DateRange } from '../../utils/calendar';
import { useFormat } from '../../utils/format';
import type { TimelineEntry } from './timeline';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps {
  entries: TimelineEntry[];
  range: DateRange;
  selectedId: string | undefined;
  onEntryPress(entry: TimelineEntry): void;
}

export const TimelineList = memo(function TimelineList({
  entries,
  range,
  selectedId,
  onEntryPress,
}: TimelineListProps) {
  const format = useFormat();
  const listRef = useRef<FlatList<TimelineEntry>>(null);

  // A stop can be selected on the map, far from the visible rows.
  const selectedIndex = entries.findIndex(({ id }) => id === selectedId);
  useEffect(() => {
    if (selectedIndex >= 0) {
      listRef.current?.scrollToIndex({ index: selectedIndex });
    }
  }, [selectedIndex]);

  /** An entry that began before the range is listed under its first day. */
  function getListedDate(entry: TimelineEntry): string {
    const date = getCalendarDate(entry.startTs, format.timeZone);
    return date < range.from ? range.from : date;
  }

  return (
    <SheetFlatList
      ref={listRef}
      data={entries}
      extraData={selectedId}
      keyExtractor={({ id }) => id}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      renderItem={({ item, index }) => {
        const date = getListedDate(item);
        const previous = entries[index - 1];
        const startsDay =
          range.from !== range.to &&
          (!previous || getListedDate(previous) !== date);
        return (
          <>
            {startsDay && (
              <Heading size="label" color="textMuted" style={styles.dayHeading}>
                {format.day(date)}
              </Heading>
            )}
            <TimelineRow
              entry={item}
              date={date}
              isSelected={item.id === selectedId}
              onPress={onEntryPress}
            />
          </>
        );
      }}
    />
  );
});

const styles = StyleSheet.create({
  dayHeading: { padding: spacing.xs, marginBottom: spacing.xs },
});
