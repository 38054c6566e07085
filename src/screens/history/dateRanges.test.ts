import { parseRange, stepRange } from './dateRanges';

const TODAY = '2026-03-10';

test('a range steps back by its own length', () => {
  expect(stepRange({ from: '2026-03-04', to: TODAY }, -1, TODAY)).toEqual({
    from: '2026-02-25',
    to: '2026-03-03',
  });
});

test('a step forward ends today at the latest', () => {
  expect(stepRange({ from: '2026-03-01', to: '2026-03-07' }, 1, TODAY)).toEqual(
    { from: '2026-03-04', to: TODAY },
  );
});

test('a link with one date opens that day', () => {
  expect(parseRange({ from: '2026-03-01' }, TODAY)).toEqual({
    from: '2026-03-01',
    to: '2026-03-01',
  });
});

test.each([
  ['absent', {}],
  ['not a date', { from: '2026-02-30' }],
  ['reversed', { from: '2026-03-02', to: '2026-03-01' }],
  ['32 days long', { from: '2026-01-01', to: '2026-02-01' }],
])('a range that is %s becomes today', (_, params) => {
  expect(parseRange(params, TODAY)).toEqual({ from: TODAY, to: TODAY });
});
