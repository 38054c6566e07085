import { expect, signIn, test, VIEWPORTS } from './support';

async function submitSignInForm(page, { email, password }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

test('a screen has its own URL and page title', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, 'vehicles');

  await page.getByRole('button', { name: vehicle.name }).click();

  await expect(page).toHaveURL(`vehicles/${vehicle.id}`);
  await expect(page).toHaveTitle('Van 1 · Milepost');
});

test('the browser’s Back button returns to the previous screen', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, 'vehicles');
  await page.getByRole('button', { name: vehicle.name }).click();
  await expect(page).toHaveURL(`vehicles/${vehicle.id}`);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Vehicles' })).toBeVisible();
});

test('a link opened while signed out opens after signing in', async ({
  page,
  owner,
  vehicle,
}) => {
  await page.goto(`vehicles/${vehicle.id}`);

  await submitSignInForm(page, owner);

  await expect(page.getByRole('heading', { name: vehicle.name })).toBeVisible();
});

test('a switch toggles with the space bar', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/edit`);
  const control = page.getByRole('switch', {
    name: 'Limit when it may be used',
  });

  await control.press('Space');

  await expect(control).toBeChecked();
});

test('Escape closes a sheet', async ({ page, owner, vehicle }) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/edit`);
  await page.getByRole('button', { name: 'Delete vehicle' }).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('the rail of a wide screen', () => {
  test.use({ viewport: VIEWPORTS.desktop });

  for (const [path, tab] of [
    ['reports', 'Reports'],
    ['vehicles/:id/history', 'Vehicles'],
    ['alerts/:id', 'Alerts'],
    ['geofences/new', 'More'],
    ['invites', 'More'],
  ]) {
    test(`highlights ${tab} for a link to ${path}`, async ({
      page,
      owner,
      vehicle,
    }) => {
      await signIn(page, owner, path.replace(':id', vehicle.id));

      await expect(
        page.getByRole('tab', { selected: true }),
      ).toHaveAccessibleName(tab);
    });
  }

  test('highlights the tab of a link that needed a sign-in', async ({
    page,
    owner,
    vehicle,
  }) => {
    await page.goto(`vehicles/${vehicle.id}`);

    await submitSignInForm(page, owner);

    await expect(
      page.getByRole('tab', { selected: true }),
    ).toHaveAccessibleName('Vehicles');
  });
});
