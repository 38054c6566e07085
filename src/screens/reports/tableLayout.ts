import type { Column, VehicleTotals } from './reportView';

export const NAME_MIN_WIDTH = 84;
/** A semibold digit of a cell, on average with its separators. */
const CHARACTER_WIDTH = 7.6;
const CELL_GAP = 6;

export interface SortOrder {
  /** Null for the vehicle's name. */
  columnTitle: string | null;
  isAscending: boolean;
}

const collator = new Intl.Collator(undefined, { numeric: true });

export function sortRows<Totals>(
  rows: VehicleTotals<Totals>[],
  column: Column<Totals> | undefined,
  isAscending: boolean,
): VehicleTotals<Totals>[] {
  const direction = isAscending ? 1 : -1;
  const getValue = (row: VehicleTotals<Totals>) =>
    column ? column.getSortValue(row) : row.vehicleName;
  return [...rows].sort((firstRow, secondRow) => {
    const [first, second] = [getValue(firstRow), getValue(secondRow)];
    if (first === null || second === null) {
      return Number(first === null) - Number(second === null);
    }
    const isNumeric = typeof first === 'number' && typeof second === 'number';
    return (
      direction *
      (isNumeric ? first - second : collator.compare(`${first}`, `${second}`))
    );
  });
}

/** Widens each column to fit its title and its total, which is its longest number. */
export function fitColumns<Totals>(
  columns: Column<Totals>[],
  totals: Totals,
  fontScale: number,
): Column<Totals>[] {
  return columns.map(column => {
    const length = Math.max(
      column.formatCell(totals).length,
      column.title.length,
    );
    const minWidth = Math.max(
      column.minWidth,
      length * CHARACTER_WIDTH + CELL_GAP,
    );
    return { ...column, minWidth: minWidth * fontScale };
  });
}

/** Splits `columns` into pages that each fit `availableWidth`, with at least one column a page. */
export function paginateColumns<Totals>(
  columns: Column<Totals>[],
  availableWidth: number,
): Column<Totals>[][] {
  const pages: Column<Totals>[][] = [];
  let remainingWidth = 0;
  for (const column of columns) {
    if (column.minWidth > remainingWidth) {
      pages.push([]);
      remainingWidth = availableWidth;
    }
    pages.at(-1)?.push(column);
    remainingWidth -= column.minWidth;
  }
  return pages;
}
