import type { Account } from '../dev/client/accounts';
import { getCalendarDate, shiftDate } from '../src/utils/calendar';
import {
  createVehicle,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support';
import { downloadCsvFile } from './support/csvFiles';

const getToday = () => getCalendarDate(Date.now(), 'America/Chicago');

/** Logs full tanks at 10,000 km and at 10,500 km. */
async function logFillUps(owner: Account, vehicleId: string, litres: number) {
  const fillUp = { vehicleId, litres, cost: 60, currency: 'USD' };
  await owner.api.post('/fuel', {
    body: { ...fillUp, date: shiftDate(getToday(), -2), odometerKm: 10_000 },
  });
  await owner.api.post('/fuel', {
    body: { ...fillUp, date: getToday(), odometerKm: 10_500 },
  });
}

test('40 L over 500 km shows as 8.0 L/100 km', async ({
  page,
  owner,
  vehicle,
}) => {
  await logFillUps(owner, vehicle.id, 40);
  await signIn(page, owner, 'reports');

  await page.getByRole('radio', { name: 'Fuel' }).click();

  await expect(page.getByText('8.0 L/100 km')).toBeVisible();
  await expectAccessible(page);
});

test('Share CSV downloads the chosen vehicle’s report', async ({
  page,
  owner,
  fleet,
  vehicle,
}) => {
  const truck = await createVehicle(owner, fleet, { name: 'Citroën, 2' });
  await logFillUps(owner, vehicle.id, 40);
  await logFillUps(owner, truck.id, 100);
  await signIn(page, owner, 'reports');
  await page.getByRole('radio', { name: 'Fuel' }).click();
  await page.getByRole('button', { name: 'Vehicles: All vehicles' }).click();
  await page.getByRole('checkbox', { name: /Citroën, 2/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  const file = await downloadCsvFile(page, 'Share CSV');

  expect(file.name).toBe(
    `fuel-${shiftDate(getToday(), -6)}-to-${getToday()}.csv`,
  );
  expect(file.lines.slice(1)).toEqual([
    expect.stringMatching(/^"Citroën, 2",.*,20\.0/),
    expect.stringMatching(/^Total,/),
  ]);
});
