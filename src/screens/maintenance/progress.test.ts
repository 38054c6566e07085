import { buildVehicle } from '../../../dev/testing/fixtures';
import { buildPlan } from '../../../dev/testing/records';
import { measureProgress } from './progress';

const plan = buildPlan(buildVehicle(), {
  everyKm: 10_000,
  everyDays: 30,
  lastDoneAt: '2026-01-01',
});

test.each([
  [9_499, 'ok'],
  [9_500, 'due_soon'],
  [10_000, 'due_soon'],
  [10_001, 'overdue'],
])('at %i km the plan is %s', (odometerKm, expected) => {
  expect(measureProgress(plan, odometerKm, '2026-01-01').status).toBe(expected);
});

test.each([
  ['2026-01-23', 'ok'],
  ['2026-01-24', 'due_soon'],
  ['2026-01-31', 'due_soon'],
  ['2026-02-01', 'overdue'],
])('on %s the plan is %s', (today, expected) => {
  expect(measureProgress(plan, 0, today).status).toBe(expected);
});

test('a limit that is due soon outranks one with a larger used share', () => {
  expect(measureProgress(plan, 9_400, '2026-01-24')).toMatchObject({
    unit: 'days',
    remainder: 7,
  });
});
