import { expect, expectAccessible, postFixes, signIn, test } from './support';

test('a plan every 10,000 km is due soon at 9,600 km, and an alert appears', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/maintenance`);
  await page.getByRole('button', { name: 'Add plan' }).click();
  await page.getByLabel('Name').fill('Brake pads');
  await page.getByLabel('Distance').fill('10000');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByText('Due in 10,000 km')).toBeVisible();

  await postFixes(vehicle, [{ odometerKm: 9_600 }]);

  await expect(page.getByText('Due soon', { exact: true })).toBeVisible();
  await expect(page.getByText('Due in 400 km')).toBeVisible();
  await page.goto('alerts');
  await expect(
    page.getByRole('button', { name: /brake pads due soon/i }),
  ).toBeVisible();
});

test('a preset becomes the next maintenance with one tap', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}`);
  await page.getByRole('button', { name: /Next maintenance/ }).click();

  await page.getByRole('button', { name: 'Add Tyre rotation' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Tyre rotation in 12,000 km')).toBeVisible();
});

test('a member resets an overdue plan by marking it done', async ({
  page,
  owner,
  member,
  vehicle,
}) => {
  await owner.api.post('/maintenance', {
    body: {
      vehicleId: vehicle.id,
      title: 'Inspection',
      everyDays: 365,
      lastDoneAt: '2020-01-01',
    },
  });
  await signIn(page, member, `vehicles/${vehicle.id}/maintenance`);

  await page.getByRole('button', { name: 'Mark done: Inspection' }).click();
  await page.getByRole('button', { name: 'Save service' }).click();

  await expect(page.getByText('Inspection marked done')).toBeVisible();
  await expect(page.getByText('Due in 365 days')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /0 km Inspection/ }),
  ).toBeVisible();
  await expectAccessible(page);
});
