import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { createStyles, radius, sizes, spacing } from '../../theme';
import type { Column } from './reportView';
import { NAME_MIN_WIDTH, type SortOrder } from './tableLayout';

const ROW_INSET = spacing.sm;
/** What the card's border and the paddings take from a row's width. */
export const ROW_FRAME_WIDTH = 2 * (1 + 2 * ROW_INSET);

const getCellStyle = ({ minWidth }: { minWidth: number }) => ({
  flexGrow: 1,
  flexBasis: minWidth,
});

interface HeaderRowProps<Totals> {
  columns: Column<Totals>[];
  order: SortOrder;
  onSort(columnTitle: string | null): void;
}

export function HeaderRow<Totals>({
  columns,
  order,
  onSort,
}: HeaderRowProps<Totals>) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderCell(column: Column<Totals> | null) {
    const title = column?.title ?? t('reports.table.vehicle');
    const isSorted = order.columnTitle === (column?.title ?? null);
    const state = isSorted
      ? order.isAscending
        ? 'ascending'
        : 'descending'
      : 'sort';
    return (
      <Touchable
        key={title}
        aria-label={t(`reports.table.${state}`, { column: title })}
        onPress={() => onSort(column?.title ?? null)}
        style={[
          styles.headerCell,
          column ? [getCellStyle(column), styles.alignEnd] : styles.name,
        ]}
      >
        <Text
          size="caption"
          weight="medium"
          color={isSorted ? 'text' : 'textMuted'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {isSorted && (
          <Icon name={order.isAscending ? 'arrow-up' : 'arrow-down'} size={9} />
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.header}>{[null, ...columns].map(renderCell)}</View>
  );
}

interface ValueRowProps<Totals> {
  name: string;
  totals: Totals;
  columns: Column<Totals>[];
  /** Absent for the total. */
  onPress?(): void;
}

export function ValueRow<Totals>({
  name,
  totals,
  columns,
  onPress,
}: ValueRowProps<Totals>) {
  const styles = useStyles();
  const weight = onPress ? 'regular' : 'semibold';
  const label = [
    name,
    ...columns.map(column => `${column.title} ${column.formatCell(totals)}`),
  ].join(', ');
  const cells = (
    <>
      <Text size="label" weight={weight} numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {columns.map(column => (
        <Text
          key={column.title}
          size="label"
          weight={weight}
          color={column.getSortValue(totals) ? column.warningColor : undefined}
          align="right"
          numberOfLines={1}
          style={getCellStyle(column)}
        >
          {column.formatCell(totals)}
        </Text>
      ))}
    </>
  );
  return (
    <View style={styles.rowFrame}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.row}>
          {cells}
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={label}
          style={[styles.row, styles.totalRow]}
        >
          {cells}
        </View>
      )}
    </View>
  );
}

export function TableEnd() {
  return <View style={useStyles().end} />;
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: 2 * ROW_INSET,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  headerCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
  },
  alignEnd: { justifyContent: 'flex-end' },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: NAME_MIN_WIDTH },
  rowFrame: {
    paddingHorizontal: ROW_INSET,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: ROW_INSET,
  },
  totalRow: { borderRadius: radius.tile, backgroundColor: colors.surface },
  end: {
    height: radius.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
