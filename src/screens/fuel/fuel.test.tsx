import { screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildVehicle,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {
  addFillUp,
  buildFuelEntry,
  createRecordServer,
} from '../../../dev/testing/records';

const van = buildVehicle({ odometerKm: 10_400.4 });

function renderLog(
  data: Parameters<typeof createRecordServer>[1] = {},
  vehicle = van,
) {
  return renderApp({
    path: `vehicles/${vehicle.id}/fuel`,
    server: createRecordServer(vehicle, data),
  });
}

test('the average is total fuel over total distance', async () => {
  await renderLog({
    entries: [
      buildFuelEntry(van, { distanceKm: 500, litresPer100Km: 8 }),
      buildFuelEntry(van, { distanceKm: 50, litresPer100Km: 20 }),
    ],
  });

  expect(await screen.findByText('9.1 L/100 km')).toBeOnTheScreen();
});

test('the trend chart names its values, oldest first', async () => {
  await renderLog({
    entries: [
      buildFuelEntry(van, {
        date: '2025-03-09',
        distanceKm: 500,
        litresPer100Km: 9,
      }),
      buildFuelEntry(van, {
        date: '2025-03-02',
        distanceKm: 500,
        litresPer100Km: 8,
      }),
    ],
  });

  expect(
    await screen.findByRole('img', { name: /oldest first: 8\.0, 9\.0$/ }),
  ).toBeOnTheScreen();
});

test('a partial fill has no consumption', async () => {
  await renderLog({ entries: [buildFuelEntry(van, { isFullTank: false })] });

  expect(
    await screen.findByRole('button', { name: /40\.00 L/ }),
  ).toHaveTextContent(/—Partial$/);
});

test('an electric vehicle logs charges in kWh', async () => {
  const electricVan = buildVehicle({ fuelType: 'electric' });
  await renderLog({ entries: [buildFuelEntry(electricVan)] }, electricVan);

  expect(await screen.findByText('40.0 kWh · $60.00')).toBeOnTheScreen();
});

test('a new entry starts with the odometer of the vehicle', async () => {
  await renderLog();

  await pressControl('Add fill-up');

  expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('10400');
});

test('a new entry starts with the currency of the latest one', async () => {
  await renderLog({ entries: [buildFuelEntry(van, { currency: 'CHF' })] });

  await pressControl('Add fill-up');

  expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('CHF');
});

test('gallons and miles are sent as litres and km', async () => {
  const { server } = await renderLog({ fleets: [buildFleet({ unit: 'mi' })] });

  await addFillUp('10,65', '240');

  expect(server.listRequests('post', '/fuel')[0]?.body).toMatchObject({
    litres: 10.65 * 3.785411784,
    odometerKm: 240 * 1.609344,
  });
});

test('an amount of 0 is refused beside its field', async () => {
  await renderLog();

  await addFillUp('0', '240');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an amount above 0.',
  );
});

test('an edit sends only the changed field', async () => {
  const entry = buildFuelEntry(van);
  const { server } = await renderLog({ entries: [entry] });
  await pressControl(/40\.00 L/);

  await enterText('Total cost', '61.5');
  await pressControl('Save fill-up');

  expect(
    server.listRequests('patch', `/fuel/${entry.id}`).map(({ body }) => body),
  ).toEqual([{ cost: 61.5 }]);
});

test('a refusal while online stays in the form', async () => {
  const { server } = await renderLog();
  const fieldErrors = { odometerKm: ['Too low.'] };
  server.fail('post', '/fuel', 422, {
    code: 'invalid',
    message: 'Too low.',
    fieldErrors,
  });

  await addFillUp('40', '240');

  expect(screen.getByRole('alert')).toHaveTextContent('Too low.');
});

test('a member cannot delete an entry', async () => {
  await renderLog({
    entries: [buildFuelEntry(van)],
    fleets: [buildFleet({ role: 'member' })],
  });

  await pressControl(/40\.00 L/);

  expect(screen.queryByRole('button', { name: 'Delete fill-up' })).toBeNull();
});
