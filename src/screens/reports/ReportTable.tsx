import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Dot, Heading, List } from '../../components';
import {
  createStyles,
  sizes,
  spacing,
  useTheme,
  useFontScale,
} from '../../theme';
import type { ReportView } from './reportView';
import {
  fitColumns,
  NAME_MIN_WIDTH,
  paginateColumns,
  type SortOrder,
  sortRows,
} from './tableLayout';
import { HeaderRow, ROW_FRAME_WIDTH, TableEnd, ValueRow } from './TableRows';

/** The summary is the list's child 0, and the column headings are child 1. */
const STICKY_INDICES = [1];

interface TableTitleProps {
  pageIndex: number;
  pageCount: number;
  onTurnPage(): void;
}

function TableTitle({ pageIndex, pageCount, onTurnPage }: TableTitleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      <Heading style={styles.title}>{t('reports.table.title')}</Heading>
      {pageCount > 1 && (
        <>
          {Array.from({ length: pageCount }, (_, index) => (
            <Dot
              key={index}
              size={6}
              color={
                index === pageIndex ? colors.accentText : colors.controlBorder
              }
            />
          ))}
          <Button
            variant="text"
            label={t('reports.table.moreColumns')}
            onPress={onTurnPage}
          />
        </>
      )}
    </View>
  );
}

interface ReportTableProps<Totals> {
  view: ReportView<Totals>;
  /** Scrolls away above the table. */
  summary: ReactElement;
  onOpenVehicle(vehicleId: string): void;
  onRefresh(): Promise<unknown>;
}

/** Shows as many columns as fit, and pages through the rest. */
export function ReportTable<Totals>({
  view,
  summary,
  onOpenVehicle,
  onRefresh,
}: ReportTableProps<Totals>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const fontScale = useFontScale();
  const [width, setWidth] = useState(windowWidth - 2 * spacing.md);
  const [pageTurnCount, setPageTurnCount] = useState(0);
  const [order, setOrder] = useState<SortOrder>({
    columnTitle: view.columns[0]?.title ?? null,
    isAscending: false,
  });

  const pages = paginateColumns(
    fitColumns(view.columns, view.totals, fontScale),
    width - ROW_FRAME_WIDTH - NAME_MIN_WIDTH,
  );
  const pageIndex = pageTurnCount % pages.length;
  const columns = pages[pageIndex] ?? [];
  const items = useMemo(() => {
    const column = view.columns.find(
      ({ title }) => title === order.columnTitle,
    );
    return [
      'header' as const,
      'total' as const,
      ...sortRows(view.rows, column, order.isAscending),
    ];
  }, [view, order]);

  function changeOrder(columnTitle: string | null) {
    const isAscending =
      columnTitle === order.columnTitle
        ? !order.isAscending
        : columnTitle === null;
    setOrder({ columnTitle, isAscending });
  }

  function renderItem({ item }: { item: (typeof items)[number] }) {
    if (item === 'header') {
      return (
        <View style={styles.stickyHeader}>
          <TableTitle
            pageIndex={pageIndex}
            pageCount={pages.length}
            onTurnPage={() => setPageTurnCount(pageIndex + 1)}
          />
          <HeaderRow columns={columns} order={order} onSort={changeOrder} />
        </View>
      );
    }
    if (item === 'total') {
      return (
        <ValueRow
          name={t('reports.table.total')}
          totals={view.totals}
          columns={columns}
        />
      );
    }
    return (
      <ValueRow<Totals>
        name={item.vehicleName}
        totals={item}
        columns={columns}
        onPress={() => onOpenVehicle(item.vehicleId)}
      />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.vehicleId)}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_INDICES}
      // The sticky row's layout position scrolls out of view, where Android would clip it.
      removeClippedSubviews={false}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {summary}
        </View>
      }
      ListFooterComponent={TableEnd}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = createStyles(colors => ({
  stickyHeader: { backgroundColor: colors.background },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
}));
