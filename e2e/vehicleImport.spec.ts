import {
  createDeviceId,
  createVehicle,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support';
import {
  chooseCsvFile,
  downloadCsvFile,
  VEHICLE_FILE_HEADER,
} from './support/csvFiles';

test.beforeEach(async ({ page, owner, fleet }) => {
  await createVehicle(owner, fleet);
  await signIn(page, owner, 'vehicles');
  await page.getByRole('button', { name: 'Import' }).click();
});

test('a file as a European spreadsheet saves it is imported', async ({
  page,
}) => {
  await chooseCsvFile(page, [
    '\uFEFFOur fleet;;;;',
    'NAME;PLATE;DEVICE ID;SPEED LIMIT;ODOMETER',
    `Citroën, blue;B 12;${createDeviceId()};90;52318,5`,
    ';;;;',
    `Truck 6;B 13;${createDeviceId()};80;`,
  ]);
  await expect(page.getByText('2 vehicles are ready to import.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Import 2 vehicles' }).click();

  await expect(
    page.getByRole('button', { name: /Citroën, blue/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Truck 6/ })).toBeVisible();
});

test('a registered tracker blocks the whole import', async ({
  page,
  vehicle,
}) => {
  await chooseCsvFile(page, [
    VEHICLE_FILE_HEADER,
    `Van 2,IL 2,${createDeviceId()},80`,
    `Van 3,IL 3,${vehicle.deviceId},80`,
  ]);

  await expect(
    page.getByText('Device ID: This tracker is already registered.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import \d/ })).toBeHidden();
});

test('the template downloads with the user’s units', async ({ page }) => {
  expect(await downloadCsvFile(page, 'Get template')).toEqual({
    name: 'vehicles.csv',
    lines: ['Name,Plate,Device ID,Speed limit (km/h),Odometer (km),Fuel type'],
  });
});
