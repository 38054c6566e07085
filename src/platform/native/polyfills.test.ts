import './polyfills';
import { getCalendarDate, getStartOfDate } from '../../utils/calendar';
import { createTimeFormat } from '../../utils/format/times';

test('finds local midnight after daylight saving time starts', () => {
  expect(getStartOfDate('2026-03-09', 'America/New_York')).toBe(
    '2026-03-09T04:00:00.000Z',
  );
});

test('finds the local date of an instant', () => {
  expect(getCalendarDate('2026-01-01T20:00:00Z', 'Asia/Kolkata')).toBe(
    '2026-01-02',
  );
});

test('formats a time in an unlisted locale with the device’s clock setting', () => {
  expect(
    createTimeFormat('pl-PL', 'Europe/Warsaw', true).time(
      '2026-07-01T16:05:00Z',
    ),
  ).toBe('18:05');
});

test('names the month of a date range once', () => {
  const text = createTimeFormat('en-US', 'UTC').dateRange({
    from: '2020-01-04',
    to: '2020-01-10',
  });

  expect(text.replace(/\s/g, ' ')).toBe('Jan 4 – 10, 2020');
});
