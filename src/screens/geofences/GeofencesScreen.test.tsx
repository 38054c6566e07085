import { screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildVehicle,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import { getMapFeatures } from '../../../dev/testing/FakeMapSurface';
import {
  buildGeofence,
  createGeofenceServer,
} from '../../../dev/testing/geofences';

const MEMBER_FLEETS = [buildFleet({ role: 'member' })];

function openList(...parameters: Parameters<typeof createGeofenceServer>) {
  return renderApp({
    path: 'geofences',
    server: createGeofenceServer(...parameters),
  });
}

test('describes the size, vehicles and alerts of a geofence', async () => {
  await openList([buildGeofence({ alertOnExit: false })]);

  expect(
    await screen.findByRole('button', { name: /North yard/ }),
  ).toHaveTextContent(/200 m radius · All vehicles.*Entering only/);
});

test.each([
  [200, /660 ft radius/],
  [5000, /3.1 mi radius/],
])(
  'shows a radius of %d m in the units of a fleet that uses miles',
  async (radiusM, expected) => {
    await openList([buildGeofence({ radiusM })], {
      fleets: [buildFleet({ unit: 'mi' })],
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('draws every geofence on the overview map', async () => {
  await openList([buildGeofence(), buildGeofence({ name: 'Depot' })]);
  await screen.findByText('2 areas');

  expect(getMapFeatures()).toHaveLength(2);
});

test('filters a long list by name', async () => {
  await openList(
    Array.from({ length: 8 }, (_, index) =>
      buildGeofence({ name: `Yard ${index}` }),
    ),
  );

  await enterText('Search geofences', 'yard 3');

  expect(screen.getAllByRole('button', { name: /Yard/ })).toHaveLength(1);
});

test('leads from the empty state to the editor', async () => {
  await openList([]);

  await pressControl('Add geofence');

  expect(
    await screen.findByRole('button', { name: 'Save geofence' }),
  ).toBeOnTheScreen();
});

test('offers a retry when the list fails to load', async () => {
  const server = createGeofenceServer([]);
  server.fail('get', '/geofences', 500);

  await renderApp({ path: 'geofences', server });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('blocks adding while offline', async () => {
  const { setOnline } = await openList([buildGeofence()]);
  await screen.findByText('1 area');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Add geofence' })).toBeDisabled();
});

test('offers a member no way to add', async () => {
  await openList([buildGeofence()], { fleets: MEMBER_FLEETS });
  await screen.findByText('1 area');

  expect(screen.queryByRole('button', { name: 'Add geofence' })).toBeNull();
});

test('shows a member the chosen vehicles in place of the editor', async () => {
  const vehicle = buildVehicle({ name: 'Truck 3' });
  await openList(
    [buildGeofence({ appliesToAllVehicles: false, vehicleIds: [vehicle.id] })],
    {
      fleets: MEMBER_FLEETS,
      vehicles: [vehicle],
    },
  );

  await pressControl(/North yard/);

  expect(await screen.findByText('Truck 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save geofence' })).toBeNull();
});
