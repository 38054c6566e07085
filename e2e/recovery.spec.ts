import { createFleet, expect, signIn, test } from './support';

test('signing out in one tab signs out the other', async ({
  page,
  context,
  owner,
  fleet,
}) => {
  await signIn(page, owner, 'more');
  await expect(page.getByText(fleet.name)).toBeVisible();
  const otherPage = await context.newPage();
  await otherPage.goto('./account');

  await otherPage.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a screen whose script failed to download opens on a retry', async ({
  page,
  owner,
  vehicle,
}) => {
  await page.route('**/VehiclesScreen-*.js', route => route.abort());
  await signIn(page, owner, 'vehicles');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await page.unrouteAll();

  await retryButton.click();

  await expect(page.getByText(vehicle.name)).toBeVisible();
});

test('the map loads tiles after its worker failed to download', async ({
  page,
  context,
  owner,
}) => {
  await createFleet(owner);
  await context.route('**/maplibre-gl-worker-*.js', route => route.abort(), {
    times: 1,
  });
  const tileRequest = context.waitForEvent('request', {
    predicate: request => request.url().endsWith('.mvt'),
    timeout: 60_000,
  });

  await signIn(page, owner);

  expect((await tileRequest).url()).toContain('/basemap/');
});

test('the map’s sheet rests again after another tab hid it', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner);
  const row = page.getByRole('button', { name: new RegExp(vehicle.name) });
  await expect(row).toBeInViewport({ ratio: 1 });
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(row).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Expand/ })).toBeVisible();
});

test('the map’s sheet stays expanded after a vehicle’s screen hid it', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner);
  await page.getByRole('searchbox').waitFor();
  await page.getByRole('button', { name: 'Expand panel' }).click();
  const handle = page.getByRole('button', { name: 'Shrink panel' });
  const getTop = async () => Math.round((await handle.boundingBox()).y);
  const expandedTop = await getTop();
  await page.getByRole('button', { name: vehicle.name }).click();
  await expect(page.getByRole('heading', { name: vehicle.name })).toBeVisible();

  await page.goBack();

  await expect.poll(getTop).toBe(expandedTop);
});
