import { type ComponentProps, useMemo } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../api/alerts';
import { Heading, List } from '../../components';
import { createStyles, radius, spacing } from '../../theme';
import { getCalendarDate } from '../../utils/calendar';
import { useClock } from '../../utils/clock';
import { useFormat } from '../../utils/format';
import { AlertRow } from './AlertRow';

interface FeedItem {
  alert: Alert;
  date: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** A new alert leaves the rows in view where they are, unless the list is at its top. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function buildItems(alerts: Alert[], timeZone: string): FeedItem[] {
  const dates = alerts.map(({ ts }) => getCalendarDate(ts, timeZone));
  return alerts.map((alert, index) => ({
    alert,
    date: dates[index] ?? '',
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}

function DayHeading({ date }: { date: string }) {
  const format = useFormat();
  return (
    <View style={useStyles().dayHeading}>
      <Heading>{useClock(() => format.day(date))}</Heading>
    </View>
  );
}

type AlertFeedProps = { alerts: Alert[] } & Omit<
  ComponentProps<typeof List<FeedItem>>,
  'data' | 'renderItem'
>;

/** Each row draws its slice of the day's card, so that a day of any length is virtualized. */
export function AlertFeed({ alerts, ...listProps }: AlertFeedProps) {
  const styles = useStyles();
  const { timeZone } = useFormat();
  const items = useMemo(() => buildItems(alerts, timeZone), [alerts, timeZone]);
  return (
    <List
      data={items}
      keyExtractor={({ alert }) => alert.id}
      ItemSeparatorComponent={null}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      renderItem={({ item }) => (
        <View
          style={[
            styles.slice,
            item.isFirstOfDay && styles.firstSlice,
            item.isLastOfDay && styles.lastSlice,
          ]}
        >
          {item.isFirstOfDay && <DayHeading date={item.date} />}
          <View style={styles.row}>
            <AlertRow alert={item.alert} />
          </View>
        </View>
      )}
      {...listProps}
    />
  );
}

const useStyles = createStyles(colors => ({
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    marginBottom: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  dayHeading: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surfaceHeader,
  },
  row: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
}));
