import { act, screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  buildVehicle,
  createServer,
  createTestPlatform,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {
  getMapFeatures,
  getMapTransition,
  getMarkerProps,
  startMapGesture,
} from '../../../dev/testing/FakeMapSurface';
import type { Vehicle } from '../../api/types';
import * as rowModule from '../../components/Row';

const VAN = buildMovingVehicle({ name: 'Van 1' });
const TRUCK = buildMovingVehicle({
  name: 'Truck 3',
  state: 'parked',
  lastLon: -87.6,
});

const DEPOT = {
  id: 'depot',
  name: 'Depot',
  kind: 'circle',
  centerLat: 41.9,
  centerLon: -87.68,
  radiusM: 100,
};

async function openLiveMap(vehicles: Vehicle[], platformOverrides = {}) {
  const server = createServer({ vehicles });
  const app = await renderApp({
    server,
    platform: createTestPlatform(server, platformOverrides),
  });
  await screen.findByRole('searchbox');
  await screen.findByText('Live');
  const sendUpdate = (update: Partial<Vehicle>) =>
    act(async () =>
      server.emit('position', [
        { lastReceivedAt: new Date().toISOString(), ...update },
      ]),
    );
  return { ...app, sendUpdate };
}

const listMarkerNames = () =>
  screen
    .queryAllByLabelText(/, (Moving|Idle|Parked|Offline)$/)
    .map(marker => marker.props.accessibilityLabel);

test('each marker names its vehicle and state', async () => {
  await openLiveMap([VAN, TRUCK]);

  expect(listMarkerNames().sort()).toEqual([
    'Truck 3, Parked',
    'Van 1, Moving',
  ]);
});

test('a vehicle without a fix has no marker', async () => {
  await openLiveMap([VAN, buildVehicle({ name: 'Van 2' })]);

  expect(listMarkerNames()).toEqual(['Van 1, Moving']);
});

test('active vehicles are listed first', async () => {
  await openLiveMap([TRUCK, VAN]);

  expect(screen.getAllByText(/N Damen Ave/)[0]).toHaveTextContent(/^Moving/);
});

test('a marker opens its vehicle', async () => {
  await openLiveMap([VAN]);

  await pressControl('Van 1, Moving');

  expect(
    await screen.findByRole('button', { name: 'Follow live' }),
  ).toBeOnTheScreen();
});

test('a state filter hides the other markers', async () => {
  await openLiveMap([VAN, TRUCK]);

  await pressControl('Parked 1', 'radio');

  expect(listMarkerNames()).toEqual(['Truck 3, Parked']);
});

test('a search without a match offers every vehicle again', async () => {
  await openLiveMap([VAN, TRUCK]);
  await enterText('Search vehicles', 'bus');

  await pressControl('Show all vehicles');

  expect(listMarkerNames()).toHaveLength(2);
});

test('a marker is midway half a second after a fix', async () => {
  const { sendUpdate } = await openLiveMap([VAN]);
  await sendUpdate({ id: VAN.id, lastLat: 41.902, address: 'Next Street' });
  await screen.findByText(/Next Street/);

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(getMarkerProps('Van 1, Moving').coordinate.lat).toBeCloseTo(41.901, 3);
});

test('a first fix does not move a map that the user is panning', async () => {
  const vehicle = buildVehicle();
  const { sendUpdate } = await openLiveMap([vehicle]);
  startMapGesture();

  await sendUpdate({ ...VAN, id: vehicle.id });

  await screen.findByText('Moving · N Damen Ave');
  expect(getMapTransition()).toBeUndefined();
});

test('"fit all" centres the map between the vehicles', async () => {
  await openLiveMap([VAN, TRUCK]);

  await pressControl('Fit all vehicles');

  expect(getMapTransition()).toMatchObject({
    center: { lon: expect.closeTo(-87.64, 6) },
    durationMs: 320,
  });
});

test('"me" marks the device’s location', async () => {
  await openLiveMap([VAN], {
    getCurrentPosition: async () => ({ status: 'found', lat: 10, lon: 20 }),
  });

  await pressControl('Show my location');

  expect(getMarkerProps('My location').coordinate).toMatchObject({
    lat: 10,
    lon: 20,
  });
});

test('a denied location is explained and the markers stay', async () => {
  await openLiveMap([VAN]);

  await pressControl('Show my location');

  expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
  expect(listMarkerNames()).toEqual(['Van 1, Moving']);
});

test('the geofence overlay can be hidden', async () => {
  const server = createServer({ vehicles: [VAN] });
  server.handle('get', '/geofences', () => ({ results: [DEPOT], next: null }));
  await renderApp({ server });
  await screen.findByText('Depot');

  await pressControl('Hide geofences');

  expect(getMapFeatures()).toEqual([]);
});

test('a lost socket shows as reconnecting', async () => {
  const { server } = await openLiveMap([VAN]);

  await act(async () => server.emit('disconnect'));

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

test('offline, the banner shows over the last known positions', async () => {
  const { setOnline } = await openLiveMap([VAN]);

  await setOnline(false);

  expect(
    await screen.findByText('Offline – showing last known positions'),
  ).toBeOnTheScreen();
  expect(listMarkerNames()).toEqual(['Van 1, Moving']);
});

test('a member of an empty fleet cannot add a vehicle', async () => {
  await renderApp({
    server: createServer({ fleets: [buildFleet({ role: 'member' })] }),
  });

  await screen.findByText('No vehicles yet');

  expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
});

describe('with 2,000 vehicles', () => {
  // An old fix keeps the rows' relative times from changing during a test.
  const lastFixAt = '2024-01-01T00:00:00Z';
  const vehicles = Array.from({ length: 2000 }, (_, index) =>
    buildMovingVehicle({
      name: `Van ${index + 1}`,
      lastFixAt,
      lastLat: 41.9 + index * 1e-7,
    }),
  );

  test('vehicles at one place share a marker', async () => {
    await openLiveMap(vehicles);

    expect(screen.getByLabelText('2,000 vehicles, zoom in')).toBeOnTheScreen();
  });

  test('one position update renders one row', async () => {
    const renderRow = jest.spyOn(rowModule, 'Row');
    const { sendUpdate } = await openLiveMap(vehicles);
    renderRow.mockClear();

    await sendUpdate({ id: vehicles[2]!.id, lastSpeedKmh: 77 });

    await screen.findByText('77');
    expect(renderRow).toHaveBeenCalledTimes(1);
  });
});
