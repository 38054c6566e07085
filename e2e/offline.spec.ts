import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support';
import { addFillUp, buildFillUp } from './support/fuel';

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(
    page
      .getByText('Offline – showing last known positions')
      .filter({ visible: true }),
  ).toBeVisible();
}

test('a fill-up added offline syncs after reconnecting', async ({
  page,
  context,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);
  await page.getByText('No fill-ups yet').waitFor();
  await goOffline(page);
  await addFillUp(page, '40', '10000');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  const { results } = await owner.api.get('/fuel', {
    query: { vehicleId: vehicle.id },
  });
  expect(results.map(entry => entry.litres)).toEqual([40]);
});

test('a fill-up whose response was lost is stored once after a reload', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);
  await page.route(
    url => url.pathname === '/fuel' && url.search === '',
    async route => {
      await route.fetch();
      await route.abort();
    },
  );
  await addFillUp(page, '40', '10000');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await page.unrouteAll();

  await page.reload();

  await expect(
    page.getByRole('button', { name: /40\.00 L.*L\/100 km/ }),
  ).toBeVisible();
  const { results } = await owner.api.get('/fuel', {
    query: { vehicleId: vehicle.id },
  });
  expect(results).toHaveLength(1);
});

test('a refused fill-up shows the reason and can be corrected', async ({
  page,
  context,
  owner,
  vehicle,
}) => {
  await owner.api.post('/fuel', { body: buildFillUp(vehicle.id, 10_000) });
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);
  await page.getByText('All fill-ups').waitFor();
  await goOffline(page);
  await addFillUp(page, '40', '1050');
  await page.getByText('Waiting to sync').waitFor();
  await context.setOffline(false);

  await page
    .getByRole('button', { name: /The odometer cannot be below 10,000 km/ })
    .click();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Odometer' }).fill('10500');
  await page.getByRole('button', { name: 'Save fill-up' }).click();

  await expect(
    page.getByRole('button', { name: /8\.0 L\/100 km/ }),
  ).toBeVisible();
});

test('a plan added and marked done offline syncs in order', async ({
  page,
  context,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/maintenance`);
  await page.getByText('No maintenance plans').waitFor();
  await goOffline(page);
  await page.getByRole('button', { name: 'Add Oil change' }).click();
  await page.getByRole('button', { name: 'Mark done: Oil change' }).click();
  await page.getByRole('textbox', { name: 'Odometer' }).fill('120');
  await page.getByRole('button', { name: 'Save service' }).click();
  await expect(page.getByText('Waiting to sync')).toHaveCount(2);

  await context.setOffline(false);

  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  const { results } = await owner.api.get('/maintenance', {
    query: { vehicleId: vehicle.id },
  });
  expect(results.map(plan => plan.lastDoneKm)).toEqual([120]);
});

test('an edit whose vehicle was deleted can be discarded', async ({
  page,
  context,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/fuel`);
  await page.getByText('No fill-ups yet').waitFor();
  await goOffline(page);
  await addFillUp(page, '40', '10000');
  await page.getByText('Waiting to sync').waitFor();
  await owner.api.delete('/vehicles/{vehicleId}', {
    path: { vehicleId: vehicle.id },
  });
  await context.setOffline(false);
  await page.goto('unsynced-edits');
  await expect(page.getByText('Not saved')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard edit' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
});
