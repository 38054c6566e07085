import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { previousSaturday, set } from 'date-fns';
import type { Account } from '../dev/client/accounts';
import { verifyEmail } from '../dev/client/members';
import {
  createVehicle,
  DEFAULT_LOCATION,
  expect,
  expectAccessible,
  mailbox,
  postFixes,
  signIn,
  test,
} from './support';

const SPEEDING_FIXES = [{ speedKmh: 95 }, { speedKmh: 95 }, { speedKmh: 95 }];
const WEEKDAY_SCHEDULE = {
  days: [1, 2, 3, 4, 5],
  start: '08:00',
  end: '18:00',
  endsNextDay: false,
};

/** Opens `path` once the app listens for pushes. Returns the IDs that it confirms from then on. */
async function openAndListen(page: Page, account: Account, path = 'alerts') {
  const confirmedPushIds: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/pushes/confirm')) {
      confirmedPushIds.push(...request.postDataJSON().pushIds);
    }
  });
  await Promise.all([
    page.waitForResponse(response => response.url().endsWith('/pushes')),
    signIn(page, account, path),
  ]);
  return confirmedPushIds;
}

function getAlertRows(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` });
}

function getToast(page: Page, text: string) {
  return page.getByRole('status').getByRole('button', { name: text });
}

function getLastSaturdayMorning(timeZone: string): string {
  const saturday = previousSaturday(TZDate.tz(timeZone));
  return new Date(set(saturday, { hours: 10, minutes: 0 })).toISOString();
}

test('three fixes over the limit raise and push one overspeed alert', async ({
  page,
  owner,
  vehicle,
}) => {
  const confirmedPushIds = await openAndListen(page, owner);

  await postFixes(vehicle, SPEEDING_FIXES);

  await expect(getToast(page, 'Van 1 hit 95 km/h')).toBeVisible();
  await expect(getAlertRows(page, 'Van 1 hit 95 km/h')).toHaveCount(1);
  await expect(page.getByRole('tab', { name: 'Alerts, 1 new' })).toBeVisible();
  expect(confirmedPushIds).toHaveLength(1);
  await expectAccessible(page);
});

test('a higher peak updates the alert without a second push', async ({
  page,
  owner,
  vehicle,
}) => {
  const confirmedPushIds = await openAndListen(page, owner);
  await postFixes(vehicle, SPEEDING_FIXES);
  await expect(getAlertRows(page, 'Van 1 hit 95 km/h')).toHaveCount(1);

  await postFixes(vehicle, [{ speedKmh: 130 }]);

  await expect(getAlertRows(page, 'Van 1 hit 130 km/h')).toHaveCount(1);
  await expect(getAlertRows(page, 'Van 1 hit 95 km/h')).toHaveCount(0);
  expect(confirmedPushIds).toHaveLength(1);
  expect((await owner.api.get('/pushes')).results).toEqual([]);
});

test('ignition on a Saturday raises and pushes unauthorized use', async ({
  page,
  owner,
  fleet,
}) => {
  const vehicle = await createVehicle(owner, fleet, {
    allowedSchedule: WEEKDAY_SCHEDULE,
  });
  await openAndListen(page, owner);

  await postFixes(vehicle, [
    { ts: getLastSaturdayMorning(fleet.timeZone), speedKmh: 0 },
  ]);

  await expect(
    getToast(page, 'Van 1 started outside allowed hours'),
  ).toBeVisible();
  await expect(getAlertRows(page, 'Van 1 started after hours')).toContainText(
    /Allowed Mon–Fri.*10:00\sAM/,
  );
});

test('unauthorized use is mailed while the app is closed', async ({
  owner,
  fleet,
}) => {
  await verifyEmail(mailbox, owner.api);
  const vehicle = await createVehicle(owner, fleet, {
    allowedSchedule: WEEKDAY_SCHEDULE,
  });

  await postFixes(vehicle, [
    { ts: getLastSaturdayMorning(fleet.timeZone), speedKmh: 0 },
  ]);

  const mail = await mailbox.waitForMail(owner.email, /outside allowed hours/);
  expect(mail.subject).toBe('Van 1 started outside allowed hours');
});

test('two fixes inside a geofence raise and push one entry alert', async ({
  page,
  owner,
  fleet,
  vehicle,
}) => {
  await owner.api.post('/geofences', {
    body: {
      fleetId: fleet.id,
      name: 'Depot',
      kind: 'circle',
      centerLat: DEFAULT_LOCATION.lat,
      centerLon: DEFAULT_LOCATION.lon,
      radiusM: 200,
      vehicleIds: [vehicle.id],
      alertOnEnter: true,
      alertOnExit: false,
    },
  });
  await openAndListen(page, owner);

  // 0.001 degrees of latitude are 111 m.
  await postFixes(
    vehicle,
    [0.003, 0.002, 0.001, 0].map(offset => ({
      lat: DEFAULT_LOCATION.lat + offset,
    })),
  );

  await expect(getToast(page, 'Van 1 entered Depot')).toBeVisible();
  await expect(getAlertRows(page, 'Van 1 entered Depot')).toHaveCount(1);
});

test('a toast opens its alert on the map, where it is acknowledged', async ({
  page,
  owner,
  vehicle,
}) => {
  await openAndListen(page, owner, 'vehicles');
  await postFixes(vehicle, SPEEDING_FIXES);

  await getToast(page, 'Van 1 hit 95 km/h').click();
  await page.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  await expect(page.getByText('Acknowledged by you')).toBeVisible();
  await expectAccessible(page);
});

test('an open feed shows who acknowledged an alert', async ({
  page,
  owner,
  member,
  vehicle,
}) => {
  await postFixes(vehicle, SPEEDING_FIXES);
  await openAndListen(page, owner);
  const [alert] = (await member.api.get('/alerts')).results;

  await member.api.post('/alerts/{alertId}/acknowledge', {
    path: { alertId: alert!.id },
  });

  await expect(page.getByText(`Acknowledged by ${member.email}`)).toBeVisible();
});

test('acknowledging all clears the badge', async ({ page, owner, vehicle }) => {
  await postFixes(vehicle, SPEEDING_FIXES);
  await signIn(page, owner, 'alerts');

  await page.getByRole('button', { name: 'Acknowledge all' }).click();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await expect(page.getByText('Acknowledged by you')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Alerts', exact: true }),
  ).toBeVisible();
});

test('scrolling to the end loads older alerts', async ({
  page,
  owner,
  vehicle,
}) => {
  const HOUR_MS = 3_600_000;
  const startTime = Date.now() - 61 * HOUR_MS;
  const episodes = Array.from({ length: 60 }, (_, episode) =>
    [0, 10_000, 20_000].map(offsetMs => ({
      ts: new Date(startTime + episode * HOUR_MS + offsetMs).toISOString(),
      speedKmh: 100 + episode,
    })),
  );
  await postFixes(vehicle, episodes.flat());
  await signIn(page, owner, 'alerts');
  await getAlertRows(page, 'Van 1 hit 159 km/h').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    expect(await getAlertRows(page, 'Van 1 hit 100 km/h').count()).toBe(1);
  }).toPass();
});

test('a type that is turned off fills the feed without a push', async ({
  page,
  owner,
  vehicle,
}) => {
  const confirmedPushIds = await openAndListen(
    page,
    owner,
    'settings/notifications',
  );
  await page.getByRole('switch', { name: 'Overspeed' }).click();
  await expect(getToast(page, 'Notification settings saved')).toBeVisible();
  await expectAccessible(page);

  await postFixes(vehicle, SPEEDING_FIXES);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Alerts, 1 new' })).toBeVisible();
  expect(confirmedPushIds).toEqual([]);
  expect((await owner.api.get('/pushes')).results).toEqual([]);
});

test('a hidden tab shows a browser notification that opens its alert', async ({
  page,
  owner,
  vehicle,
}) => {
  // Headless Chromium has no notification tray and never hides a tab.
  await page.addInitScript(() => {
    class RecordedNotification extends EventTarget {
      static permission = 'granted';
      constructor(readonly title: string) {
        super();
        Object.assign(window, { lastNotification: this });
      }
      close() {}
    }
    Object.assign(window, { Notification: RecordedNotification });
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  });
  const confirmedPushIds = await openAndListen(page, owner, 'vehicles');
  await postFixes(vehicle, SPEEDING_FIXES);
  await page.waitForFunction(
    'window.lastNotification?.title === "Van 1 hit 95 km/h"',
  );

  await page.evaluate('lastNotification.dispatchEvent(new Event("click"))');

  await expect(
    page.getByRole('heading', { name: 'Van 1 hit 95 km/h' }),
  ).toBeVisible();
  expect(confirmedPushIds).toEqual([]);
});
