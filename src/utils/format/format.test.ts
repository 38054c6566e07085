import '../../i18n';
import { createFormat } from '.';
import { parseNumber } from './numbers';

const US_UNITS = { distance: 'mi', volume: 'us_gallon', consumption: 'mpg' };
const format = createFormat({ locale: 'en-US' }, US_UNITS, 'America/Chicago');
const normalizeSpaces = text => text.replace(/\s/g, ' ');

test.each([
  ['34.92', '.', 34.92],
  ['34,92', '.', 34.92],
  ['34.92', ',', 34.92],
  ['1,250', '.', 1250],
  ['1,250', ',', 1.25],
  ['1.250', '.', 1.25],
  ['1.250', ',', 1250],
  ['0,250', '.', 0.25],
  ['1,250.5', ',', 1250.5],
  ['1.250,5', '.', 1250.5],
  [' 52 318 ', ',', 52318],
  ['1,2,3', '.', null],
  ['1e3', '.', null],
  ['', '.', null],
])(
  'reads "%s" with the decimal separator "%s" as %s',
  (text, separator, expected) => {
    expect(parseNumber(text, separator)).toBe(expected);
  },
);

test('a number field reads back its own text in a decimal-comma locale', () => {
  const german = createFormat({ locale: 'de-DE' }, US_UNITS, 'UTC');

  expect(german.parseNumber(german.numberInput(1.125))).toBe(1.125);
});

test.each([
  [0, '0 mi'],
  [77.57, '48.2 mi'],
  [4107, '2,552 mi'],
])('formats %s km as %s', (km, expected) => {
  expect(format.distance.format(km).text).toBe(expected);
});

test('240 mi on 10.65 US gallons is 22.5 mpg', () => {
  const litresPer100Km =
    (format.getVolume(false).toStored(10.65) * 100) /
    format.distance.toStored(240);

  expect(format.getConsumption(false).format(litresPer100Km).text).toBe(
    '22.5 mpg',
  );
});

test('an electric vehicle uses kWh per 100 mi', () => {
  expect(format.getConsumption(true).format(20).text).toBe('32.2 kWh/100 mi');
});

test.each([
  [45, '45 s'],
  [240, '4 min'],
  [3_590, '1 h'],
  [8_040, '2 h 14'],
])('formats %s seconds as %s', (seconds, expected) => {
  expect(format.duration(seconds)).toBe(expected);
});

test('shows a time in the fleet’s time zone', () => {
  expect(normalizeSpaces(format.time('2026-01-08T15:12:00Z'))).toBe('9:12 AM');
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formats the schedule days %j as %s', (days, expected) => {
  const text = format.schedule({ days, start: '08:00', end: '18:00' });

  expect(normalizeSpaces(text)).toBe(`${expected}, 8:00 AM–6:00 PM`);
});
