import { expect, signIn, test } from './support';

test('a duplicate tracker shows its message and saves nothing', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, 'vehicles/new');
  await page.getByLabel('Name').fill('Van 2');
  await page.getByLabel('Plate').fill('IL 2');
  await page.getByLabel('Tracker device ID').fill(vehicle.deviceId);

  await page.getByRole('button', { name: 'Save vehicle' }).click();

  await expect(
    page.getByText('This tracker is already registered'),
  ).toBeVisible();
  expect((await owner.api.get('/vehicles')).results).toHaveLength(1);
});

test('a schedule that ends before it starts is explained', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/edit`);
  await page.getByRole('switch', { name: 'Limit when it may be used' }).click();
  await page.getByLabel('Until').fill('06:00');

  await page.getByRole('button', { name: 'Save vehicle' }).click();

  await expect(
    page.getByText('The end must be after the start.'),
  ).toBeVisible();
});

test('a renamed vehicle shows its new name after going back', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name').fill('<b>Truck</b> & co');

  await page.getByRole('button', { name: 'Save vehicle' }).click();

  await expect(
    page.getByRole('heading', { name: '<b>Truck</b> & co' }),
  ).toBeVisible();
});

test('deleting the only vehicle leads to the empty list', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, 'vehicles');
  await page.getByRole('button', { name: vehicle.name }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Delete vehicle' }).click();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Add your first vehicle')).toBeVisible();
});
