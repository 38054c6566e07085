import { act, screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  buildVehicle,
  createServer,
  createTestPlatform,
  pressControl,
  renderApp,
} from '../../../dev/testing';

const publicUrl = 'https://track.example';

async function openConnectTracker(
  vehicle = buildVehicle(),
  fleet = buildFleet(),
) {
  const server = createServer({ vehicles: [vehicle], fleets: [fleet] });
  server.handle('get', '/vehicles/{vehicleId}/ingest-key', () => ({
    publicUrl,
    ingestKey: 'vehicle-key',
  }));
  server.handle('get', '/fleets/{fleetId}/ingest-key', () => ({
    publicUrl,
    ingestKey: 'fleet-key',
  }));
  server.handle('post', '/vehicles/{vehicleId}/ingest-key/rotate', () => ({
    publicUrl,
    ingestKey: 'new-key',
  }));
  const copyText = jest.fn(async () => {});
  const platform = createTestPlatform(server, { copyText });
  const app = await renderApp({
    server,
    platform,
    path: `vehicles/${vehicle.id}/tracker`,
  });
  return { ...app, vehicle, copyText };
}

test('copies the phone’s URL on the server’s public address', async () => {
  const { copyText } = await openConnectTracker();

  await pressControl('Copy Server URL');

  expect(copyText).toHaveBeenCalledWith(
    'https://track.example/ingest/osmand/vehicle-key',
  );
});

test('configures Traccar with the fleet’s key', async () => {
  await openConnectTracker();

  await pressControl('Hardware', 'radio');

  expect(
    await screen.findByText(/Authorization: Bearer fleet-key/),
  ).toBeOnTheScreen();
});

test('confirms the first fix when it arrives', async () => {
  const { server, vehicle } = await openConnectTracker();
  await screen.findByText('Waiting for the first position');

  await act(async () =>
    server.emit('position', [buildMovingVehicle({ id: vehicle.id })]),
  );

  expect(await screen.findByText('Tracker connected')).toBeOnTheScreen();
});

test('says how far the tracker’s clock is ahead', async () => {
  await openConnectTracker(
    buildMovingVehicle({
      lastReceivedAt: '2027-01-08T10:00:00Z',
      lastFixAt: '2027-01-08T12:00:00Z',
    }),
  );

  expect(await screen.findByText(/dated 2 h in the future/)).toBeOnTheScreen();
});

test('shows the new key after a confirmed rotation', async () => {
  await openConnectTracker();
  await pressControl('Replace this vehicle’s key');

  await pressControl('Replace key');

  expect(
    await screen.findByText('https://track.example/ingest/osmand/new-key'),
  ).toBeOnTheScreen();
});

test('keeps the key when the rotation is cancelled', async () => {
  const { server, vehicle } = await openConnectTracker();
  await pressControl('Replace this vehicle’s key');

  await pressControl('Cancel');

  expect(
    server.listRequests('post', `/vehicles/${vehicle.id}/ingest-key/rotate`),
  ).toEqual([]);
});

test('blocks the rotation while offline', async () => {
  const { setOnline } = await openConnectTracker();
  const button = await screen.findByRole('button', {
    name: 'Replace this vehicle’s key',
  });

  await setOnline(false);

  expect(button).toBeDisabled();
});

test('is closed to a member', async () => {
  await openConnectTracker(buildVehicle(), buildFleet({ role: 'member' }));

  await screen.findByRole('tab', { name: 'Map' });
  expect(screen.queryByText('Connect tracker')).toBeNull();
});
