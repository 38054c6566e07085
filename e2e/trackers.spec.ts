import type { Page } from '@playwright/test';
import {
  createDeviceId,
  createFleet,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support';

const POSITION = { lat: '41.9097', lon: '-87.6773' };

async function copyValue(page: Page, label: string): Promise<string> {
  await page.getByRole('button', { name: `Copy ${label}` }).click();
  await expect(page.getByText(`${label} copied`)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

function postAsPhone(url: string, fields: Record<string, string>) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('adding a vehicle leads to its confirmed first fix', async ({
  page,
  owner,
}) => {
  await createFleet(owner);
  const deviceId = createDeviceId();
  await signIn(page, owner, 'vehicles/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Van 20');
  await page.getByRole('textbox', { name: 'Plate' }).fill('IL 20');
  await page.getByRole('textbox', { name: 'Tracker device ID' }).fill(deviceId);
  await page.getByRole('button', { name: 'Save vehicle' }).click();
  await expect(page.getByText('Waiting for the first position')).toBeVisible();

  await postAsPhone(await copyValue(page, 'Server URL'), {
    id: deviceId,
    ...POSITION,
    speed: '20',
  });

  await expect(page.getByText('Tracker connected')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Van 20, Moving' })).toBeVisible();
  await expectAccessible(page);
});

test('a wrong device ID is explained live', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/tracker`);

  await postAsPhone(await copyValue(page, 'Server URL'), {
    id: 'other',
    ...POSITION,
  });

  await expect(
    page.getByText(`Set its ID to ${vehicle.deviceId}`),
  ).toBeVisible();
});

test('a heartbeat before the first fix shows that the tracker was found', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/tracker`);

  await postAsPhone(await copyValue(page, 'Server URL'), {
    id: vehicle.deviceId,
  });

  await expect(page.getByText('Tracker found, waiting for GPS')).toBeVisible();
});

test('replacing the key ends the previous URL', async ({
  page,
  owner,
  vehicle,
}) => {
  await signIn(page, owner, `vehicles/${vehicle.id}/tracker`);
  const previousUrl = await copyValue(page, 'Server URL');

  await page
    .getByRole('button', { name: 'Replace this vehicle’s key' })
    .click();
  await page.getByRole('button', { name: 'Replace key' }).click();
  await expect(page.getByText('Key replaced')).toBeVisible();

  const fix = { id: vehicle.deviceId, ...POSITION };
  expect((await postAsPhone(previousUrl, fix)).status).toBe(401);
  expect(
    (await postAsPhone(await copyValue(page, 'Server URL'), fix)).status,
  ).toBe(200);
});
