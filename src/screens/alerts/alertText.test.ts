import '../../i18n';
import { buildAlert } from '../../../dev/testing/alerts';
import { buildFleet } from '../../../dev/testing/fixtures';
import type { Alert } from '../../api/alerts';
import { createFormat } from '../../utils/format';
import { getUnits } from '../../utils/format/units';
import { describeAlert, describeDue, getAlertTitle } from './alertText';

const format = createFormat(
  { locale: 'en-US', timeZone: 'UTC' },
  getUnits(undefined, buildFleet({ unit: 'mi' })),
  'UTC',
);

test.each<[Partial<Alert>, string]>([
  [{ value: 109.4 }, 'Van 1 hit 68 mph'],
  [
    { type: 'unauthorized_use', trigger: 'ignition' },
    'Van 1 started after hours',
  ],
  [
    { type: 'unauthorized_use', trigger: 'movement' },
    'Van 1 moved after hours',
  ],
  [{ type: 'geofence_enter', geofenceName: 'Depot' }, 'Van 1 entered Depot'],
  [{ type: 'geofence_exit', geofenceName: 'A & <B>' }, 'Van 1 left A & <B>'],
  [{ type: 'device_offline' }, 'Van 1 went offline'],
])('the title of %j is %j', (fields, expected) => {
  expect(getAlertTitle(buildAlert(fields), format)).toBe(expected);
});

test.each([
  [400, null, 'In 249 mi'],
  [null, 1, 'In 1 day'],
  [400, 30, 'In 249 mi or 30 days'],
  [400, 0, 'Due today'],
  [400, -3, '3 days overdue'],
  [-2000, -3, '1,243 mi and 3 days overdue'],
])(
  'a plan with %s km and %s days left reads %j',
  (remainingKm, remainingDays, expected) => {
    const plan = { title: 'Tires', status: 'due_soon' } as const;

    expect(describeDue({ ...plan, remainingKm, remainingDays }, format)).toBe(
      expected,
    );
  },
);

test('a resolved offline alert gives the duration of the outage', () => {
  const alert = buildAlert({
    type: 'device_offline',
    ts: '2026-07-01T10:00:00Z',
    resolvedAt: '2026-07-01T10:25:00Z',
  });

  expect(describeAlert(alert, format)).toBe('Back online after 25 min');
});
