import '../../i18n';
import { describePreviousPeriod, listPresets } from './periods';

const WEDNESDAY = '2028-03-15';

test.each([
  ['Today', WEDNESDAY, WEDNESDAY],
  ['Last 7 days', '2028-03-09', WEDNESDAY],
  ['Last week', '2028-03-06', '2028-03-12'],
  ['Last 30 days', '2028-02-15', WEDNESDAY],
  ['This month', '2028-03-01', WEDNESDAY],
  ['Last month', '2028-02-01', '2028-02-29'],
  ['Last 12 months', '2027-04-01', WEDNESDAY],
])('%s is %s to %s', (label, from, to) => {
  expect(listPresets(WEDNESDAY)).toContainEqual({ label, range: { from, to } });
});

test.each([
  ['2027-01-08', '2027-01-08', 'the day before'],
  ['2027-01-04', '2027-01-10', 'the week before'],
  ['2027-01-01', '2027-01-10', 'the 10 days before'],
  ['2026-02-01', '2027-01-10', 'the period before'],
  ['2027-02-01', '2027-02-28', 'the month before'],
  ['2027-01-01', '2027-03-31', 'the 3 months before'],
])('%s to %s is compared with %s', (from, to, expected) => {
  expect(describePreviousPeriod({ from, to })).toBe(expected);
});
