import type { Locator, Page } from '@playwright/test';
import {
  createVehicle,
  expect,
  expectAccessible,
  postFixes,
  signIn,
  test,
  VIEWPORTS,
} from './support';

const FIRST_FIX_TIMEOUT_MS = 5_000;
const DEPOT = { lat: 41.9, lon: -87.68 };
const DOWN_THE_STREET = { lat: 41.901, lon: -87.68 };

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

async function panMap(page: Page) {
  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(160, 200, { steps: 5 });
}

test('a new fleet’s map is empty and links to Add vehicle', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await page.getByLabel('Fleet name').fill('Lakeside Couriers');
  await page.getByRole('button', { name: 'Create fleet' }).click();
  await expect(page.getByText('Add your first vehicle').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(
    page.getByRole('heading', { name: 'No vehicles yet' }),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await expect(
    page.getByRole('heading', { name: 'Add vehicle' }),
  ).toBeVisible();
});

test('a first fix at 10 km/h shows a green marker within 5 s', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  const marker = page.getByRole('button', { name: 'Van 1, Moving' });

  await Promise.all([
    postFixes(vehicle, [{ speedKmh: 10 }]),
    expect(marker).toBeInViewport({ timeout: FIRST_FIX_TIMEOUT_MS }),
  ]);

  await expect(marker.locator('circle')).toHaveAttribute('fill', '#3AD04B');
  await expectAccessible(page);
});

test('a new fix moves the marker and not the map', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [DEPOT]);
  await signIn(page, owner);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const marker = page.getByRole('button', { name: 'Van 1, Moving' });
  const start = await getCenter(marker);

  await postFixes(vehicle, [DOWN_THE_STREET]);

  // 111 m is 63 pixels at zoom 15.
  await expect
    .poll(async () => start.y - (await getCenter(marker)).y)
    .toBeGreaterThan(60);
});

test('a cluster opens into its vehicles', async ({
  page,
  owner,
  fleet,
  vehicle,
}) => {
  await postFixes(vehicle, [DEPOT]);
  await postFixes(await createVehicle(owner, fleet, { name: 'Van 2' }), [
    { ...DEPOT, lon: -87.6804 },
  ]);
  await signIn(page, owner);

  await page.getByRole('button', { name: '2 vehicles, zoom in' }).click();

  await expect(
    page.getByRole('button', { name: /^Van \d, Moving$/ }),
  ).toHaveCount(2);
});

test('the expanded sheet’s list fills the screen', async ({
  page,
  owner,
  fleet,
}) => {
  for (let number = 1; number <= 8; number++) {
    await createVehicle(owner, fleet, { name: `Van ${number}` });
  }
  await signIn(page, owner);
  await expect(page.getByText('Van 8')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('van');

  await expect(page.getByText('Van 8')).toBeInViewport();
});

test('without WebGL the list still opens a vehicle', async ({
  page,
  owner,
  vehicle,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await signIn(page, owner);
  await expect(
    page.getByText('The map can’t be shown on this device.'),
  ).toBeVisible();

  await page.getByRole('button', { name: vehicle.name }).click();

  await expect(page.getByRole('heading', { name: vehicle.name })).toBeVisible();
});

test('without tiles the markers still show', async ({
  page,
  owner,
  vehicle,
}) => {
  await page
    .context()
    .route('**/basemap/**', route => route.fulfill({ body: 'not a tile' }));
  await postFixes(vehicle, [DEPOT]);

  await signIn(page, owner);

  await expect(
    page.getByRole('button', { name: 'Van 1, Moving' }),
  ).toBeInViewport();
});

test('Follow live offers to recentre after a pan', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [DEPOT]);
  await signIn(page, owner, `vehicles/${vehicle.id}/follow`);
  const marker = page.getByRole('img', { name: 'Van 1, Moving' });
  await expect(marker).toBeInViewport();
  await panMap(page);
  await page.mouse.up();
  await expect
    .poll(async () => (await getCenter(marker)).x)
    .toBeGreaterThan(250);

  await page.getByRole('button', { name: 'Recentre' }).click();

  await expect.poll(async () => (await getCenter(marker)).x).toBe(195);
});

test.describe('on a desktop', () => {
  test.use({ viewport: VIEWPORTS.desktop });

  test('a marker opens the vehicle beside the map', async ({
    page,
    owner,
    vehicle,
  }) => {
    await postFixes(vehicle, [DEPOT]);
    await signIn(page, owner);

    await page.getByRole('button', { name: 'Van 1, Moving' }).click();

    await expect(
      page.getByRole('button', { name: 'Follow live' }),
    ).toBeVisible();
    await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
    await expectAccessible(page);
  });
});

test('the Mapbox logo links to Mapbox, clear of the sheet and the buttons', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [DEPOT]);
  await page.setViewportSize(VIEWPORTS.narrow);

  await signIn(page, owner);

  const logo = page.getByRole('link', { name: 'Mapbox', exact: true });
  await expect(logo).toHaveAttribute('href', 'https://www.mapbox.com/');
  await expect(logo.getByRole('img')).toHaveJSProperty('naturalWidth', 88);
  // A trial click fails if another element covers the logo.
  await logo.click({ trial: true });
});

test('the sheet appears at its resting position', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [DEPOT]);
  await page.addInitScript(() => {
    window.visibleSheetTops = new Set();
    requestAnimationFrame(function recordSheetTop() {
      const top = document
        .querySelector('[aria-label="Expand panel"]')
        ?.getBoundingClientRect().top;
      if (top < window.innerHeight) {
        window.visibleSheetTops.add(Math.round(top));
      }
      requestAnimationFrame(recordSheetTop);
    });
  });

  await signIn(page, owner);
  await expect(page.getByRole('button', { name: /^Van 1, / })).toBeVisible();

  expect(await page.evaluate(() => [...window.visibleSheetTops])).toHaveLength(
    1,
  );
});
