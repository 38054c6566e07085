import { applyPadding, fitCamera, removePadding } from './camera';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
// 512 points remain between the fit margins.
const SIZE = { width: 640, height: 800 };
const QUARTER_OF_EQUATOR = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 90 },
];

test('a fit centres the coordinates at the largest zoom that shows them', () => {
  expect(fitCamera(QUARTER_OF_EQUATOR, SIZE, NO_PADDING, 16)).toEqual({
    center: { lat: 0, lon: 45 },
    zoom: 2,
  });
});

test('padding reduces the fitted zoom', () => {
  const padding = { ...NO_PADDING, right: 256 };

  expect(fitCamera(QUARTER_OF_EQUATOR, SIZE, padding, 16).zoom).toBe(1);
});

test('a single coordinate is shown at the maximum zoom', () => {
  const camera = fitCamera([{ lat: 41.9, lon: -87.6 }], SIZE, NO_PADDING, 16);

  expect(camera.zoom).toBe(16);
  expect(camera.center.lat).toBeCloseTo(41.9, 9);
  expect(camera.center.lon).toBeCloseTo(-87.6, 9);
});

test('a fit across the antimeridian takes the narrow span', () => {
  const coordinates = [
    { lat: 0, lon: 157.5 },
    { lat: 0, lon: -112.5 },
  ];

  expect(fitCamera(coordinates, SIZE, NO_PADDING, 16)).toEqual({
    center: { lat: 0, lon: -157.5 },
    zoom: 2,
  });
});

test('a coordinate at the pole gives a finite camera', () => {
  const camera = fitCamera([{ lat: 90, lon: 0 }], SIZE, NO_PADDING, 16);

  expect(camera.center.lat).toBeCloseTo(85.05, 6);
});

test('a panel on the right moves the camera east by half its width', () => {
  const camera = { center: { lat: 0, lon: 0 }, zoom: 0 };

  const padded = applyPadding(camera, { ...NO_PADDING, right: 256 });

  expect(padded.center).toEqual({ lat: 0, lon: 90 });
});

test('removing padding restores the camera', () => {
  const padding = { top: 100, right: 0, bottom: 400, left: 30 };
  const camera = { center: { lat: 41.9, lon: -87.6 }, zoom: 12 };

  const { center } = removePadding(applyPadding(camera, padding), padding);

  expect(center.lat).toBeCloseTo(41.9, 9);
  expect(center.lon).toBeCloseTo(-87.6, 9);
});
