import { screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildVehicle,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import { buildPlan, createRecordServer } from '../../../dev/testing/records';

const van = buildVehicle({ odometerKm: 9_600 });
const oilChange = buildPlan(van);

function renderMaintenance(
  data: Parameters<typeof createRecordServer>[1] = {},
  vehicle = van,
) {
  return renderApp({
    path: `vehicles/${vehicle.id}/maintenance`,
    server: createRecordServer(vehicle, data),
  });
}

test('a plan shows its status and what remains', async () => {
  await renderMaintenance({ plans: [oilChange] });

  expect(await screen.findByText('Due soon')).toBeOnTheScreen();
  expect(screen.getByText('Due in 400 km')).toBeOnTheScreen();
});

test('vehicle detail shows the most urgent plan', async () => {
  const plans = [
    oilChange,
    buildPlan(van, { title: 'Brakes', everyKm: 9_000 }),
  ];
  await renderApp({
    path: `vehicles/${van.id}`,
    server: createRecordServer(van, { plans }),
  });

  expect(await screen.findByText('Brakes: 600 km overdue')).toBeOnTheScreen();
});

test('a preset is added with one tap, from the current odometer', async () => {
  const { server } = await renderMaintenance();

  await pressControl('Add Oil change');

  expect(server.listRequests('post', '/maintenance')[0]?.body).toMatchObject({
    title: 'Oil change',
    everyKm: 10_000,
    lastDoneKm: 9_600,
  });
});

test('an electric vehicle is offered no oil change', async () => {
  await renderMaintenance({}, buildVehicle({ fuelType: 'electric' }));

  await screen.findByText('Quick add');

  expect(screen.queryByText('Oil change')).toBeNull();
});

test('a preset fills the form in the unit of the user', async () => {
  await renderMaintenance({ fleets: [buildFleet({ unit: 'mi' })] });
  await pressControl('Add plan');

  await pressControl(/^Tyre rotation$/);

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('7500');
});

test('a plan needs an interval', async () => {
  await renderMaintenance();
  await pressControl('Add plan');

  await enterText('Name', 'Brakes');
  await pressControl('Save plan');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a distance, a time or both.',
  );
});

test('marking done offline resets the plan at once', async () => {
  const { setOnline } = await renderMaintenance({ plans: [oilChange] });
  await screen.findByText('Due soon');
  await setOnline(false);

  await pressControl('Mark done: Oil change');
  await pressControl('Save service');

  expect(screen.getByText('Due in 10,000 km')).toBeOnTheScreen();
});

test('deleting a plan asks first', async () => {
  const { server } = await renderMaintenance({ plans: [oilChange] });
  await pressControl('Edit Oil change');

  await pressControl('Delete plan');

  expect(screen.getByText('Delete Oil change?')).toBeOnTheScreen();
  expect(server.listRequests('delete', `/maintenance/${oilChange.id}`)).toEqual(
    [],
  );
});

test('a member can mark a plan done, and cannot add or edit one', async () => {
  await renderMaintenance({
    plans: [oilChange],
    fleets: [buildFleet({ role: 'member' })],
  });

  await screen.findByRole('button', { name: 'Mark done: Oil change' });

  expect(screen.queryByRole('button', { name: /^(Add|Edit) / })).toBeNull();
});
