import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildMovingVehicle,
  buildVehicle,
  createServer,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {
  getMapFeatures,
  getMapTransition,
  startMapGesture,
} from '../../../dev/testing/FakeMapSurface';

const getTimeAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();
const getCameraLon = () => getMapTransition()?.center.lon;
const getTrailLons = () =>
  getMapFeatures()[0]?.geometry.coordinates.map(([lon]) => lon);

/** Each stored position is an age in minutes and a longitude. */
async function openFollow(storedPositions: [number, number][] = []) {
  const vehicle = buildMovingVehicle({ lastLon: 10, lastFixAt: getTimeAgo(1) });
  const server = createServer({ vehicles: [vehicle] });
  server.handle('get', '/vehicles/{vehicleId}/positions', () => ({
    results: storedPositions.map(([minutes, lon]) => ({
      ts: getTimeAgo(minutes),
      lat: 41.9,
      lon,
    })),
    next: null,
  }));
  await renderApp({ server, path: `vehicles/${vehicle.id}/follow` });
  await screen.findByRole('heading', { name: 'Van 1' });

  async function moveVehicle(lastLon: number) {
    const now = getTimeAgo(0);
    const update = {
      id: vehicle.id,
      lastLon,
      address: 'Next Street',
      lastFixAt: now,
      lastReceivedAt: now,
    };
    await act(async () => server.emit('position', [update]));
    await screen.findByText('Next Street');
  }
  return { moveVehicle };
}

test('the camera follows a new fix', async () => {
  const { moveVehicle } = await openFollow();

  await moveVehicle(11);

  expect(getCameraLon()).toBeCloseTo(11, 6);
});

test('a pan suspends following', async () => {
  const { moveVehicle } = await openFollow();
  startMapGesture();

  await moveVehicle(11);

  expect(getCameraLon()).toBeCloseTo(10, 6);
});

test('Recentre returns to the vehicle', async () => {
  const { moveVehicle } = await openFollow();
  const endGesture = startMapGesture();
  await moveVehicle(11);
  endGesture();

  await pressControl('Recentre');

  expect(getCameraLon()).toBeCloseTo(11, 6);
});

test('the trail covers the last 30 minutes', async () => {
  await openFollow([
    [32, 7],
    [29, 8],
    [2, 9],
  ]);

  await waitFor(() => expect(getTrailLons()).toEqual([8, 9, 10]));
});

test('a new fix extends the trail', async () => {
  const { moveVehicle } = await openFollow([[2, 9]]);

  await moveVehicle(11);

  await waitFor(() => expect(getTrailLons()).toEqual([9, 10, 11]));
});

test('a vehicle without a fix is waiting for one', async () => {
  const vehicle = buildVehicle();

  await renderApp({
    server: createServer({ vehicles: [vehicle] }),
    path: `vehicles/${vehicle.id}/follow`,
  });

  expect(
    await screen.findByText('Waiting for first position'),
  ).toBeOnTheScreen();
});
