import type { Locator, Page } from '@playwright/test';
import type { Account } from '../dev/client/accounts';
import {
  DEFAULT_LOCATION,
  expect,
  expectAccessible,
  postFixes,
  signIn,
  test,
} from './support';

const OUTSIDE = { lat: DEFAULT_LOCATION.lat + 0.05 };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function createCircle({ api }: Account, fleetId: string) {
  const { id } = await api.post('/geofences', {
    body: {
      fleetId,
      name: 'Depot',
      kind: 'circle',
      centerLat: DEFAULT_LOCATION.lat,
      centerLon: DEFAULT_LOCATION.lon,
      radiusM: 200,
    },
  });
  return `geofences/${id}`;
}

async function saveGeofence(page: Page, { api }: Account) {
  await getButton(page, 'Save geofence').click();
  await expect(
    page.getByRole('heading', { name: 'Geofences', exact: true }),
  ).toBeVisible();
  return (await api.get('/geofences')).results[0];
}

async function dragHandle(handle: Locator, right: number, down: number) {
  // Hovering waits until the camera has stopped.
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  const { mouse } = handle.page();
  await mouse.down();
  await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 5 });
  await mouse.up();
}

/** Draws on the part of a phone's map between the toolbar and the sheet. */
async function drawSquare(page: Page) {
  await page.getByRole('radio', { name: 'Polygon' }).click();
  const corners = [
    [110, 200],
    [280, 200],
    [280, 370],
    [110, 370],
  ] as const;
  for (const [index, [x, y]] of corners.entries()) {
    await page
      .getByRole('region', { name: 'Map', exact: true })
      .click({ position: { x, y } });
    await expect(getButton(page, `Corner ${index + 1}`)).toBeVisible();
  }
}

test('a drawn polygon raises an alert when a vehicle enters it', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [{}]);
  await signIn(page, owner, 'geofences');
  await getButton(page, 'Add geofence').click();
  await drawSquare(page);
  await page.getByLabel('Name').fill('Market');
  await expectAccessible(page);
  await saveGeofence(page, owner);

  const start = Date.now() + 60_000;
  await postFixes(
    vehicle,
    [OUTSIDE, {}, {}].map((fix, index) => ({
      ...fix,
      ts: new Date(start + index * 60_000).toISOString(),
    })),
  );

  await page.goto('./alerts');
  await expect(page.getByText('Van 1 entered Market')).toHaveCount(1);
});

test('dragging a corner across a side is refused until it is undone', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [{}]);
  await signIn(page, owner, 'geofences/new');
  await drawSquare(page);

  await dragHandle(getButton(page, 'Corner 1'), 220, 80);
  await expect(page.getByText('The outline crosses itself')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(page.getByText('4 of 50')).toBeVisible();
});

test('dragging the edge of a circle outward enlarges it', async ({
  page,
  owner,
  fleet,
}) => {
  await signIn(page, owner, await createCircle(owner, fleet.id));

  await dragHandle(getButton(page, 'Edge of the circle'), 40, 0);

  expect((await saveGeofence(page, owner))?.radiusM).toBeGreaterThan(250);
});

test('pressing the middle of the slider sets a radius of 1.6 km', async ({
  page,
  owner,
  fleet,
}) => {
  await signIn(page, owner, await createCircle(owner, fleet.id));

  await page.getByRole('slider', { name: 'Radius' }).click();

  expect((await saveGeofence(page, owner))?.radiusM).toBe(1600);
});

test('a circle is placed, moved and sized with the keyboard alone', async ({
  page,
  owner,
  fleet,
}) => {
  await signIn(page, owner, 'geofences/new');

  await getButton(page, 'Search an address').press('Enter');
  await page.getByRole('searchbox').pressSequentially('evanston illinois');
  await expect(getButton(page, /^Evanston/)).toBeVisible();
  await page.keyboard.press('Enter');
  await getButton(page, 'Centre').press('ArrowUp');
  await page.getByRole('slider', { name: 'Radius' }).press('End');
  await page.getByLabel('Name').fill('Suburbs');

  const saved = await saveGeofence(page, owner);
  const { results } = await owner.api.get('/places', {
    query: { fleetId: fleet.id, q: 'evanston illinois' },
  });
  expect(saved?.radiusM).toBe(50_000);
  expect(saved?.centerLat).toBeGreaterThan(results[0]!.lat);
});

test('the Delete key removes the focused corner', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, [{}]);
  await signIn(page, owner, 'geofences/new');
  await drawSquare(page);

  await getButton(page, 'Corner 2').press('Delete');

  await expect(page.getByText('3 of 50')).toBeVisible();
});

test('an open list shows a geofence that an owner adds elsewhere', async ({
  page,
  owner,
  fleet,
  member,
}) => {
  await signIn(page, member, 'geofences');
  await expect(page.getByText('No geofences yet')).toBeVisible();

  await createCircle(owner, fleet.id);

  await expect(getButton(page, /^Depot/)).toBeVisible();
});
