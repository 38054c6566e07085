import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildVehicle,
  enterText,
  pressControl,
  renderApp,
} from '../../../../dev/testing';
import {
  getMapTransition,
  getMarkerProps,
  pressMap,
} from '../../../../dev/testing/FakeMapSurface';
import {
  buildGeofence,
  createGeofenceServer,
} from '../../../../dev/testing/geofences';
import type { Geofence } from '../../../api/geofences';

const SQUARE: [number, number][] = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
];
const VAN = buildVehicle({ name: 'Van 1' });

async function openEditor(geofence?: Geofence) {
  const stored = geofence ? [geofence] : [];
  const app = await renderApp({
    path: `geofences/${geofence?.id ?? 'new'}`,
    server: createGeofenceServer(stored, { vehicles: [VAN] }),
  });
  await screen.findByLabelText('Name');
  return { ...app, stored };
}

function openPolygon(points = SQUARE) {
  return openEditor(buildGeofence({ kind: 'polygon', points }));
}

async function tapMap(lat: number, lon: number) {
  await act(async () => pressMap({ lat, lon }));
}

async function dragHandle(label: string, ...path: [number, number][]) {
  await act(async () => getMarkerProps(label).drag?.onStart?.());
  for (const [lat, lon] of path) {
    await act(async () => getMarkerProps(label).drag?.onMove({ lat, lon }));
  }
}

async function saveGeofence() {
  await pressControl('Save geofence');
  await screen.findByText('1 area');
}

test('saves a circle where the map was tapped', async () => {
  const { stored } = await openEditor();
  await tapMap(41.9, -87.6);
  await enterText('Name', 'Depot');

  await saveGeofence();

  expect(stored).toMatchObject([
    {
      name: 'Depot',
      kind: 'circle',
      centerLat: 41.9,
      centerLon: -87.6,
      radiusM: 200,
    },
  ]);
});

test('saves a polygon in the order of the taps', async () => {
  const { stored } = await openEditor();
  await pressControl('Polygon', 'radio');
  for (const [lat, lon] of SQUARE) {
    await tapMap(lat, lon);
  }
  await enterText('Name', 'Depot');

  await saveGeofence();

  expect(stored[0]?.points).toEqual(SQUARE);
});

test('saves the chosen vehicles and alerts', async () => {
  const { stored } = await openEditor(buildGeofence());
  await pressControl(/Vehicles/);
  await pressControl(/Van 1/, 'checkbox');
  await pressControl('Done');
  await pressControl('Alert when leaving', 'switch');

  await saveGeofence();

  expect(stored).toMatchObject([
    { appliesToAllVehicles: false, vehicleIds: [VAN.id], alertOnExit: false },
  ]);
});

test('leaves an untouched shape exactly as it was', async () => {
  const shape = {
    centerLat: 52.123456789,
    centerLon: 13.987654321,
    radiusM: 1234,
  };
  const { stored } = await openEditor(buildGeofence(shape));
  await enterText('Name', 'Depot');

  await saveGeofence();

  expect(stored).toMatchObject([shape]);
});

test.each([
  [52.009, '1.0 km'],
  [52.0001, '50 m'],
  [54, '50.0 km'],
])(
  'dragging the edge to latitude %d gives a radius of %s',
  async (lat, expected) => {
    await openEditor(buildGeofence());

    await dragHandle('Edge of the circle', [lat, 13]);

    expect(
      screen.getByRole('slider', { name: 'Radius' }),
    ).toHaveAccessibilityValue({ text: expected });
  },
);

test('a screen reader steps the radius', async () => {
  await openEditor(buildGeofence());

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByText('220 m')).toBeOnTheScreen();
});

test('undoes a whole drag at once', async () => {
  await openPolygon();
  await dragHandle('Corner 3', [1.1, 1.1], [1.2, 1.2]);

  await pressControl('Undo');

  expect(getMarkerProps('Corner 3').coordinate).toEqual({ lat: 1, lon: 1 });
});

test('removes the tapped corner', async () => {
  const { stored } = await openPolygon();
  await act(async () => getMarkerProps('Corner 1').drag?.onPress?.());
  await pressControl('Remove corner 1');

  await saveGeofence();

  expect(stored[0]?.points).toEqual(SQUARE.slice(1));
});

test('keeps the polygon when the kind is switched and back', async () => {
  await openPolygon();

  await pressControl('Circle', 'radio');
  await pressControl('Polygon', 'radio');

  expect(screen.getByText(/4 of 50/)).toBeOnTheScreen();
});

test('refuses a 51st corner', async () => {
  await openPolygon(
    Array.from({ length: 50 }, (_, index) => [
      Math.sin(index / 8),
      Math.cos(index / 8),
    ]),
  );

  await tapMap(2, 2);

  expect(
    await screen.findByText('A polygon can have at most 50 corners.'),
  ).toBeOnTheScreen();
});

test('does not save an outline that crosses itself', async () => {
  const { stored } = await openPolygon();
  await dragHandle('Corner 1', [0.5, 2]);

  await pressControl('Save geofence');

  expect(
    screen.getByRole('alert', { name: /crosses itself/ }),
  ).toBeOnTheScreen();
  expect(stored[0]?.points).toEqual(SQUARE);
});

test('names everything that is missing', async () => {
  await openEditor();

  await pressControl('Save geofence');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(
    screen.getByText('Tap the map to place the circle.'),
  ).toBeOnTheScreen();
});

test('shows the server’s objection to a shape', async () => {
  const { server } = await openPolygon();
  const message = 'The corners lie on one line.';
  server.fail('patch', '/geofences/{geofenceId}', 422, {
    code: 'invalid',
    message,
    fieldErrors: { points: [message] },
  });

  await pressControl('Save geofence');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('moves the map to a found address', async () => {
  const { server } = await openPolygon();
  const place = { name: 'Lindenweg 7', area: 'Germany', lat: 52, lon: 13 };
  server.handle('get', '/places', () => ({ results: [place], next: null }));
  await pressControl(/Search an address/);
  await enterText('Search an address', 'linden');

  await pressControl(/Lindenweg 7/);

  expect(getMapTransition()?.center).toEqual({
    lat: expect.closeTo(52, 1),
    lon: expect.closeTo(13, 1),
  });
});

test('asks before discarding a drawn shape', async () => {
  await openEditor();
  await tapMap(41.9, -87.6);

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes a geofence after confirmation', async () => {
  await openEditor(buildGeofence());
  await pressControl('Delete geofence');

  await pressControl('Delete');

  expect(await screen.findByText('No geofences yet')).toBeOnTheScreen();
});

test.each(['Save geofence', 'Delete geofence'])(
  'blocks "%s" while offline',
  async name => {
    const { setOnline } = await openEditor(buildGeofence());

    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
