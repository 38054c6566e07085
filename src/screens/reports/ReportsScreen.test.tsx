import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildFleet,
  buildVehicle,
  createServer,
  createTestPlatform,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import type { Schemas } from '../../api/types';

const ACTIVITY = {
  distanceKm: 100,
  tripCount: 4,
  drivingSeconds: 7_500,
  idleSeconds: 600,
  stopCount: 3,
  maxSpeedKmh: 92,
  alertCount: 1,
};
const FUEL = {
  fillCount: 2,
  distanceKm: 500,
  litres: 40,
  litresPer100Km: 8,
  kwh: 0,
  kwhPer100Km: null,
  costs: [{ currency: 'USD', cost: 60, costPerKm: 0.12 }],
};
const van = buildVehicle();
const vanFields = {
  vehicleId: van.id,
  vehicleName: van.name,
  plate: van.plate,
};

function buildActivityReport(distancesKm: number[]): Schemas['ActivityReport'] {
  return {
    rows: distancesKm.map((distanceKm, index) => ({
      ...ACTIVITY,
      distanceKm,
      vehicleId: `${index}`,
      vehicleName: `Van ${index + 1}`,
      plate: '',
    })),
    totals: { ...ACTIVITY, distanceKm: 530 },
    previousTotals: { ...ACTIVITY, distanceKm: 500 },
    seriesInterval: 'day',
    series: [],
  };
}

function buildFuelReport(totals: Schemas['FuelTotals']): Schemas['FuelReport'] {
  return {
    rows: [{ ...totals, ...vanFields, isElectric: false }],
    totals,
    previousTotals: totals,
    seriesInterval: 'day',
    series: [],
  };
}

async function openReports({
  fleet = buildFleet(),
  distancesKm = [130, 400],
  fuel = buildFuelReport(FUEL),
} = {}) {
  const server = createServer({ fleets: [fleet], vehicles: [van] });
  server.handle('get', '/reports/activity', () =>
    buildActivityReport(distancesKm),
  );
  server.handle('get', '/reports/fuel', () => fuel);
  const files = {
    shareCsv: jest.fn(async () => {}),
    pickCsv: async () => null,
  };
  await renderApp({
    server,
    platform: createTestPlatform(server, { files }),
    path: 'reports',
  });
  await screen.findByRole('radio', { name: 'Activity' });
  const getLastQuery = () =>
    server.listRequests('get', '/reports/activity').at(-1)?.query;
  return { server, files, getLastQuery };
}

async function listVehicleNames() {
  return (await screen.findAllByText(/^Van \d+$/)).map(
    text => text.props.children,
  );
}

beforeAll(() =>
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  }),
);

test('compares the distance with the week before', async () => {
  await openReports();

  expect(await screen.findByText('Up 6% on the week before')).toBeOnTheScreen();
});

test('totals the columns in the user’s units', async () => {
  await openReports({ fleet: buildFleet({ unit: 'mi' }) });

  expect(
    await screen.findByLabelText(
      'Total, Miles 329, Trips 4, Driving 2 h 05, Idle 10 min',
    ),
  ).toBeOnTheScreen();
});

test('lists the longest distance first', async () => {
  await openReports();

  expect(await listVehicleNames()).toEqual(['Van 2', 'Van 1']);
});

test('reverses the order when the sorted column is pressed', async () => {
  await openReports();

  await pressControl('Km, sorted descending');

  expect(await listVehicleNames()).toEqual(['Van 1', 'Van 2']);
});

test('pages to the columns that do not fit', async () => {
  await openReports();

  await pressControl('More columns');

  expect(
    screen.getByLabelText('Total, Stops 3, Top speed 92 km/h, Alerts 1'),
  ).toBeOnTheScreen();
});

test('mounts only the first rows of 2,000', async () => {
  await openReports({ distancesKm: Array(2_000).fill(1) });

  expect((await listVehicleNames()).length).toBeLessThan(50);
});

test('requests a custom period', async () => {
  const { getLastQuery } = await openReports();
  await pressControl('Period: Last 7 days');
  await enterText('From', '2026-03-01');
  await enterText('To', '2026-03-20');

  await pressControl('Apply');

  await waitFor(() =>
    expect(getLastQuery()).toMatchObject({
      from: '2026-03-01',
      to: '2026-03-20',
    }),
  );
});

test('requests only the chosen vehicles', async () => {
  const { getLastQuery } = await openReports();
  await pressControl('Vehicles: All vehicles');
  await pressControl(/Van 1/, 'checkbox');

  await pressControl('Done');

  await waitFor(() =>
    expect(getLastQuery()).toMatchObject({ vehicleIds: van.id }),
  );
});

test('shows the cost per mile', async () => {
  await openReports({ fleet: buildFleet({ unit: 'mi' }) });

  await pressControl('Fuel', 'radio');

  expect(await screen.findByText('$0.19')).toBeOnTheScreen();
});

test('keeps each currency in its own column', async () => {
  const costs = [...FUEL.costs, { currency: 'EUR', cost: 25, costPerKm: null }];
  await openReports({ fuel: buildFuelReport({ ...FUEL, costs }) });

  await pressControl('Fuel', 'radio');

  expect(
    await screen.findByLabelText(/^Total, USD \$60.00, EUR €25.00/),
  ).toBeOnTheScreen();
});

test('says when the period has no fill-ups', async () => {
  await openReports({
    fuel: buildFuelReport({ ...FUEL, fillCount: 0, costs: [] }),
  });

  await pressControl('Fuel', 'radio');

  expect(
    await screen.findByText('No fill-ups in this period'),
  ).toBeOnTheScreen();
});

test('counts the plans that are overdue', async () => {
  const { server } = await openReports();
  const totals = {
    doneCount: 1,
    planCount: 4,
    dueSoonCount: 0,
    overdueCount: 2,
  };
  server.handle('get', '/reports/maintenance', () => ({
    rows: [{ ...totals, ...vanFields, nextPlan: null }],
    totals,
    previousTotals: totals,
    seriesInterval: 'day' as const,
    series: [],
  }));

  await pressControl('Maintenance', 'radio');

  expect(
    await screen.findByLabelText(/^Van 1, Overdue 2, Due soon 0, Done 1/),
  ).toBeOnTheScreen();
});

test('offers a member no way to add the first vehicle', async () => {
  await openReports({ fleet: buildFleet({ role: 'member' }), distancesKm: [] });

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
});

test('reports a CSV that could not be fetched', async () => {
  const { server, files } = await openReports();
  server.fail('get', '/reports/activity', 503);

  await pressControl('Share CSV');

  expect(
    await screen.findByText(/Milepost is having trouble/),
  ).toBeOnTheScreen();
  expect(files.shareCsv).not.toHaveBeenCalled();
});
