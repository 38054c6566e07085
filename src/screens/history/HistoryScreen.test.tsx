import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  createServer,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {
  getMapFeatures,
  getMapTransition,
  getMarkerProps,
} from '../../../dev/testing/FakeMapSurface';
import {
  buildHistory,
  buildStop,
  buildTrip,
  HISTORY_DATE,
  toTimestamp,
} from '../../../dev/testing/historyFixtures';
import type { History } from '../../api/history';

const VEHICLE = buildMovingVehicle();
const HISTORY_URL = `/vehicles/${VEHICLE.id}/history`;

async function openHistory(
  fields: Partial<History>,
  { timeZone = 'UTC', search = `?from=${HISTORY_DATE}` } = {},
) {
  const server = createServer({
    vehicles: [VEHICLE, buildMovingVehicle({ id: 'van-2', name: 'Van 2' })],
    fleets: [buildFleet({ timeZone })],
  });
  server.handle('get', '/vehicles/{vehicleId}/history', () =>
    buildHistory(fields),
  );
  await renderApp({ server, path: `vehicles/${VEHICLE.id}/history${search}` });
  await screen.findByRole('button', { name: 'Van 1, change vehicle' });
  return server;
}

test('a trip shows its addresses, times, top speed and distance', async () => {
  await openHistory({ trips: [buildTrip()] });

  expect(
    await screen.findByRole('button', { name: /Depot → Bucktown/ }),
  ).toHaveTextContent(/8:00 AM – 8:30 AM · top speed 60 km\/h11.1 km$/);
});

test('a stop shows its number, address and duration', async () => {
  await openHistory({ trips: [buildTrip()], stops: [buildStop()] });

  expect(
    await screen.findByRole('button', { name: /Western Ave/ }),
  ).toHaveTextContent(
    '11600 N Western Ave8:10 AM – 8:14 AM · engine running4 min',
  );
});

test('a gap is listed as no signal', async () => {
  const gap = {
    id: 'gap',
    startTs: toTimestamp(30),
    endTs: toTimestamp(120),
    startLat: 1,
    startLon: 1,
    endLat: 2,
    endLon: 2,
  };

  await openHistory({ gaps: [gap] });

  expect(
    await screen.findByRole('button', { name: /No signal/ }),
  ).toHaveTextContent(/1 h 30$/);
});

test('the current pause says since when', async () => {
  const currentPause = {
    startTs: toTimestamp(30),
    state: 'parked',
    lat: 1,
    lon: 1,
    address: 'Depot',
  } as const;

  await openHistory({ currentPause });

  expect(await screen.findByText('Parked since 8:30 AM')).toBeOnTheScreen();
});

test('a trip in progress has no destination', async () => {
  await openHistory({ trips: [buildTrip({ endTs: null, endAddress: null })] });

  expect(await screen.findByText('On the way from Depot')).toBeOnTheScreen();
});

test('a trip from the day before names that day', async () => {
  await openHistory({ trips: [buildTrip({ startTs: toTimestamp(-510) })] });

  expect(
    await screen.findByText(/^Mar 4, 2024, 11:30 PM – 8:30 AM/),
  ).toBeOnTheScreen();
});

test('a range of several days has a heading for each', async () => {
  const nextDayTrip = buildTrip({
    startTs: toTimestamp(1440),
    endTs: toTimestamp(1470),
  });

  await openHistory(
    { trips: [buildTrip(), nextDayTrip] },
    { search: '?from=2024-03-05&to=2024-03-06' },
  );

  expect(
    await screen.findAllByRole('heading', { name: /^Mar [56], 2024$/ }),
  ).toHaveLength(2);
});

test('a day is requested in the fleet’s time zone, across a clock change', async () => {
  const server = await openHistory(
    {},
    { timeZone: 'America/Chicago', search: '?from=2024-03-11' },
  );

  await pressControl('Earlier');

  await screen.findByText('No trips');
  expect(server.listRequests('get', HISTORY_URL).at(-1)?.query).toEqual({
    from: '2024-03-10T06:00:00.000Z',
    to: '2024-03-11T05:00:00.000Z',
  });
});

test('there is no day after today', async () => {
  await openHistory({}, { search: '' });

  await screen.findByText('No trips');
  expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();
});

test('choosing another vehicle loads its history', async () => {
  const server = await openHistory({});
  await pressControl('Van 1, change vehicle');

  await pressControl(/Van 2/, 'radio');

  await screen.findByText('No trips');
  expect(server.listRequests('get', '/vehicles/van-2/history')).toHaveLength(1);
});

test('selecting a stop moves the map to it', async () => {
  await openHistory({
    trips: [buildTrip()],
    stops: [buildStop({ lon: -87.7 })],
  });

  await pressControl(/Western Ave/);

  expect(getMapTransition()).toMatchObject({
    center: { lon: expect.closeTo(-87.7, 6) },
    zoom: 15,
  });
});

test('a selected trip is drawn in full detail', async () => {
  const trip = buildTrip();
  const server = await openHistory({ trips: [trip] });
  await screen.findByText('Depot → Bucktown');
  const corner = { ts: toTimestamp(15), lat: 41.85, lon: -87.7, speedKmh: 40 };
  const route = trip.route.toSpliced(1, 0, corner);
  server.handle('get', '/vehicles/{vehicleId}/history', () =>
    buildHistory({ trips: [{ ...trip, route }] }),
  );

  await pressControl(/Depot → Bucktown/);

  await waitFor(() =>
    expect(getMapFeatures()[0]?.geometry.coordinates).toHaveLength(3),
  );
});

test('a route across the antimeridian does not cross the world', async () => {
  const route = [179.999, -179.999].map((lon, index) => ({
    ts: toTimestamp(index),
    lat: 0,
    lon,
    speedKmh: 13,
  }));

  await openHistory({ trips: [buildTrip({ route })] });

  await screen.findByText('Depot → Bucktown');
  expect(getMapFeatures().map(({ geometry }) => geometry.coordinates)).toEqual([
    [
      [179.999, 0],
      [180.001, 0],
    ],
  ]);
});

test('a step of the slider moves the vehicle along the route', async () => {
  await openHistory({ trips: [buildTrip()] });

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getMarkerProps('Vehicle during playback').coordinate.lat).toBeCloseTo(
    41.802,
    6,
  );
});

test('the speed button steps to the next rate', async () => {
  await openHistory({ trips: [buildTrip()] });

  await pressControl('Playback speed 16×');

  expect(
    screen.getByRole('button', { name: 'Playback speed 64×' }),
  ).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const server = await openHistory({});
  server.fail('get', '/vehicles/{vehicleId}/history', 500);
  await pressControl('Earlier');
  await screen.findByRole('button', { name: 'Try again' });
  server.handle('get', '/vehicles/{vehicleId}/history', () =>
    buildHistory({ trips: [buildTrip()] }),
  );

  await pressControl('Try again');

  expect(await screen.findByText('Depot → Bucktown')).toBeOnTheScreen();
});
