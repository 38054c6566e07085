import {
  getBearing,
  getCircleCoordinates,
  interpolateCoordinate,
  unwrapPath,
} from './geometry';

test('a path across the antimeridian continues past 180°', () => {
  const path = unwrapPath([
    { lat: 0, lon: 179.5 },
    { lat: 1, lon: -179.5 },
    { lat: 2, lon: -179 },
  ]);

  expect(path).toEqual([
    [179.5, 0],
    [180.5, 1],
    [181, 2],
  ]);
});

test('interpolation takes the short way across the antimeridian', () => {
  const coordinate = interpolateCoordinate(
    { lat: 0, lon: 179 },
    { lat: 4, lon: -179 },
    0.75,
  );

  expect(coordinate).toEqual({ lat: 3, lon: -179.5 });
});

test.each([
  [{ lat: 1, lon: 180 }, 0],
  [{ lat: 0, lon: -179 }, 90],
  [{ lat: -1, lon: 180 }, 180],
  [{ lat: 0, lon: 179 }, 270],
])('the bearing from 0°, 180° to %j is %d°', (end, expected) => {
  expect(getBearing({ lat: 0, lon: 180 }, end)).toBe(expected);
});

test('a circle spans twice as much longitude as latitude at 60°', () => {
  const coordinates = getCircleCoordinates({ lat: 60, lon: 0 }, 1112);

  expect(Math.max(...coordinates.map(({ lat }) => lat))).toBeCloseTo(60.01, 4);
  expect(Math.max(...coordinates.map(({ lon }) => lon))).toBeCloseTo(0.02, 4);
});
