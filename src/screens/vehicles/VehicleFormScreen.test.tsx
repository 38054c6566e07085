import { screen, waitFor } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  createServer,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';

async function fillRequiredFields() {
  await enterText('Name', 'Van 1');
  await enterText('Plate', 'IL 1');
  await enterText('Tracker device ID', 'T1');
}

async function openEditForm() {
  const vehicle = buildMovingVehicle({ odometerKm: 1234.567 });
  const server = createServer({
    vehicles: [vehicle],
    fleets: [buildFleet({ unit: 'mi' })],
  });
  return renderApp({ server, path: `vehicles/${vehicle.id}/edit` });
}

test('names each missing field', async () => {
  await renderApp({ path: 'vehicles/new' });

  await pressControl('Save vehicle');

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test('stores a limit typed in mph as km/h', async () => {
  const server = createServer({ fleets: [buildFleet({ unit: 'mi' })] });
  await renderApp({ server, path: 'vehicles/new' });
  await fillRequiredFields();
  await enterText('Speed limit', '55');

  await pressControl('Save vehicle');

  await waitFor(() =>
    expect(server.data.vehicles[0]?.speedLimitKmh).toBeCloseTo(88.514, 3),
  );
});

test('states the range of the speed limit', async () => {
  await renderApp({ path: 'vehicles/new' });
  await enterText('Speed limit', '251');

  await pressControl('Save vehicle');

  expect(
    await screen.findByText('Enter a value from 10 to 250.'),
  ).toBeOnTheScreen();
});

test('stores a night shift', async () => {
  const { server } = await renderApp({ path: 'vehicles/new' });
  await fillRequiredFields();
  await pressControl('Limit when it may be used', 'switch');
  await pressControl('Friday', 'checkbox');
  await enterText('From', '22:00');
  await enterText('Until', '06:00');
  await pressControl('Ends the next day', 'switch');

  await pressControl('Save vehicle');

  await waitFor(() =>
    expect(server.data.vehicles[0]?.allowedSchedule).toEqual({
      days: [1, 2, 3, 4],
      start: '22:00',
      end: '06:00',
      endsNextDay: true,
    }),
  );
});

test('shows a duplicate tracker beside its field and keeps the input', async () => {
  const { server } = await renderApp({ path: 'vehicles/new' });
  const message = 'This tracker is already registered';
  server.fail('post', '/vehicles', 409, {
    code: 'duplicate_device_id',
    message,
  });
  await fillRequiredFields();

  await pressControl('Save vehicle');

  expect(await screen.findByHintText(message)).toHaveDisplayValue('T1');
});

test('leaves an untouched odometer and limit exactly as they were', async () => {
  const { server } = await openEditForm();
  await enterText('Name', 'Truck 1');

  await pressControl('Save vehicle');

  await waitFor(() =>
    expect(server.data.vehicles[0]).toMatchObject({
      name: 'Truck 1',
      odometerKm: 1234.567,
      speedLimitKmh: 80,
    }),
  );
});

test('deletes a vehicle after confirmation', async () => {
  const { server } = await openEditForm();
  await pressControl('Delete vehicle');

  await pressControl('Delete');

  await waitFor(() => expect(server.data.vehicles).toEqual([]));
});

test('asks before discarding typed input', async () => {
  await renderApp({ path: 'vehicles/new' });
  await enterText('Name', 'Van 1');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('blocks saving while offline', async () => {
  const { setOnline } = await openEditForm();
  await screen.findByLabelText('Name');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save vehicle' })).toBeDisabled();
});
