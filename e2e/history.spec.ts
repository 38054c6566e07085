import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { addSeconds, set, subDays } from 'date-fns';
import type { Account } from '../dev/client/accounts';
import {
  expect,
  expectAccessible,
  postFixes,
  signIn,
  test,
  type TrackedVehicle,
} from './support';

const FIX_INTERVAL_SECONDS = 10;
/** 111 m of latitude, or 40 km/h. */
const DEGREES_PER_FIX = 0.001;

/** Dates `fixes` 10 s apart from noon yesterday, in the test fleet's time zone. */
function dateYesterday<Fields>(fixes: Fields[]) {
  const noon = set(subDays(TZDate.tz('America/Chicago'), 1), {
    hours: 12,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  return fixes.map((fix, index) => ({
    ...fix,
    ts: new Date(+addSeconds(noon, index * FIX_INTERVAL_SECONDS)).toISOString(),
  }));
}

/** Three minutes of driving north, a pause of four, and three more of driving. */
function buildTripWithPause() {
  const speeds = [
    ...Array(18).fill(40),
    ...Array(24).fill(0),
    ...Array(18).fill(40),
    0,
  ];
  let lat = 41.88;
  return dateYesterday(
    speeds.map(speedKmh => {
      const fix = { lat, lon: -87.68, speedKmh };
      lat += speedKmh > 0 ? DEGREES_PER_FIX : 0;
      return fix;
    }),
  );
}

async function openYesterday(
  page: Page,
  owner: Account,
  vehicle: TrackedVehicle,
) {
  await signIn(page, owner, `vehicles/${vehicle.id}`);
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Earlier' }).click();
}

test('a trip with a 4-minute pause lists one trip and one stop', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, buildTripWithPause());

  await openYesterday(page, owner, vehicle);

  await expect(page.getByRole('button', { name: /top speed/ })).toHaveText([
    /12:00\sPM – 12:10\sPM · top speed 40 km\/h4\.0 km$/,
  ]);
  await expect(page.getByRole('button', { name: /engine running/ })).toHaveText(
    [/12:03\sPM – 12:07\sPM · engine running4 min$/],
  );
  await expect(page.getByRole('button', { name: 'Stop 1' })).toBeInViewport();
  await expectAccessible(page);
});

test('dragging the slider moves the playhead', async ({
  page,
  owner,
  vehicle,
}) => {
  await postFixes(vehicle, buildTripWithPause());
  await openYesterday(page, owner, vehicle);
  const slider = page.getByRole('slider', { name: 'Playback position' });

  await slider.hover({ position: { x: 10, y: 30 } });
  await page.mouse.down();
  await slider.hover({ position: { x: 80, y: 30 } });
  await slider.hover();
  await page.mouse.up();

  await expect(slider).toHaveAttribute(
    'aria-valuetext',
    /^12:05\sPM · 0 km\/h$/,
  );
  await expect(
    page.getByRole('img', { name: 'Vehicle during playback' }),
  ).toBeInViewport();
});

test('a route across the antimeridian is shown at street zoom', async ({
  page,
  owner,
  vehicle,
}) => {
  const longitudes = [179.997, 179.999, -179.999, -179.997];
  await postFixes(
    vehicle,
    dateYesterday(longitudes.map(lon => ({ lat: 0, lon, speedKmh: 80 }))),
  );

  await openYesterday(page, owner, vehicle);

  await expect(page.getByRole('button', { name: /top speed/ })).toContainText(
    '0.7 km',
  );
  const getLeft = async (name: string) =>
    (await page.getByRole('img', { name, exact: true }).boundingBox())!.x;
  // The route runs east and spans the screen between the fit's margins.
  await expect
    .poll(async () =>
      Math.round((await getLeft('End')) - (await getLeft('Start'))),
    )
    .toBe(262);
});
