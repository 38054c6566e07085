import { appendCorner, hasCrossingSides, insertCorner } from './polygon';

const toCorners = (...pairs: [number, number][]) =>
  pairs.map(([lat, lon]) => ({ lat, lon }));

const SQUARE = toCorners([0, 0], [0, 2], [2, 2], [2, 0]);

test('a bow tie has crossing sides', () => {
  expect(hasCrossingSides(toCorners([0, 0], [2, 2], [0, 2], [2, 0]))).toBe(
    true,
  );
});

test('an outline across the antimeridian has no crossing sides', () => {
  const corners = toCorners(
    [0, 178],
    [0, -179],
    [2, -179],
    [2, 179],
    [1, 179.5],
  );

  expect(hasCrossingSides(corners)).toBe(false);
});

test('a corner is inserted into the nearest side', () => {
  const corner = { lat: 1, lon: 2.5 };

  expect(insertCorner(SQUARE, corner).indexOf(corner)).toBe(2);
});

test('a concave outline is appended in the order of its corners', () => {
  const corners = toCorners([0, 0], [0, 2], [1, 2], [1, 1], [2, 1], [2, 0]);

  expect(corners.reduce(appendCorner, [])).toEqual(corners);
});

test('an appended corner that would cross a side joins the nearest one', () => {
  const corner = { lat: 1, lon: 2.5 };

  expect(appendCorner(SQUARE, corner).indexOf(corner)).toBe(2);
});
