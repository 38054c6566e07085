import {
  createFleet,
  createVehicle,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support';
import { addFillUp, buildFillUp } from './support/fuel';

test('40 L over 500 km shows 8.0 L/100 km', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);

  await addFillUp(page, '35', '10000');
  await addFillUp(page, '40', '10500');

  await expect(
    page.getByRole('button', { name: /40\.00 L.*8\.0 L\/100 km/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('miles and gallons read back as typed', async ({ page, owner }) => {
  const vehicle = await createVehicle(
    owner,
    await createFleet(owner, { unit: 'mi' }),
  );
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);
  await addFillUp(page, '12', '52318');
  await addFillUp(page, '10.65', '52558');

  await page.getByRole('button', { name: /22\.5 mpg/ }).click();

  await expect(page.getByLabel('Fuel added')).toHaveValue('10.65');
  await expect(page.getByRole('textbox', { name: 'Odometer' })).toHaveValue(
    '52558',
  );
});

test('an odometer below the previous entry is refused beside its field', async ({
  page,
  owner,
  vehicle,
}) => {
  await owner.api.post('/fuel', { body: buildFillUp(vehicle.id, 10_000) });
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);

  await addFillUp(page, '40', '9000');

  await expect(page.getByRole('alert')).toHaveText(
    'The odometer cannot be below 10,000 km, logged on Jan 5, 2026.',
  );
});

test('an owner deletes a fill-up', async ({ page, owner, vehicle }) => {
  await owner.api.post('/fuel', { body: buildFillUp(vehicle.id, 10_000) });
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);

  await page.getByRole('button', { name: /30\.00 L/ }).click();
  await page.getByRole('button', { name: 'Delete fill-up' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No fill-ups yet')).toBeVisible();
});
