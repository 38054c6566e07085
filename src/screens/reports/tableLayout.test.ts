import { createColumn } from './reportView';
import { fitColumns, paginateColumns, sortRows } from './tableLayout';

type Totals = { value: number | null };

const buildColumn = (minWidth: number) =>
  createColumn<Totals>('Km', minWidth, row => row.value, String);
const buildRow = (vehicleName: string, value: number | null) => ({
  vehicleId: vehicleName,
  vehicleName,
  value,
});

test.each([
  [true, [1, 2, null]],
  [false, [2, 1, null]],
])(
  'an unknown value sorts last when isAscending is %s',
  (isAscending, expected) => {
    const rows = [buildRow('A', null), buildRow('B', 2), buildRow('C', 1)];

    expect(
      sortRows(rows, buildColumn(50), isAscending).map(row => row.value),
    ).toEqual(expected);
  },
);

test('names sort by the numbers in them', () => {
  const rows = [buildRow('Van 10', 0), buildRow('Van 9', 0)];

  expect(sortRows(rows, undefined, true).map(row => row.vehicleName)).toEqual([
    'Van 9',
    'Van 10',
  ]);
});

test('a column widens for a long total', () => {
  const [column] = fitColumns([buildColumn(50)], { value: 1_000_000_000 }, 1);

  expect(column?.minWidth).toBe(82);
});

test('columns that do not fit go to the next page', () => {
  const pages = paginateColumns([60, 40, 50, 150].map(buildColumn), 100);

  expect(pages.map(page => page.map(column => column.minWidth))).toEqual([
    [60, 40],
    [50],
    [150],
  ]);
});
