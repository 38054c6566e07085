import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'textMuted',
  'accentText',
  'dangerText',
  'moving',
  'idle',
  'parked',
  'offline',
  'overspeed',
  'unauthorizedUse',
  'maintenanceDue',
  'geofenceEnter',
  'geofenceExit',
  'deviceOffline',
];

const parseColor = hex =>
  [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16) / 255);

function computeLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const values = [foreground, background].map(computeLuminance);
  return (Math.max(...values) + 0.05) / (Math.min(...values) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_, colors) => {
  const listFailures = getBackground =>
    TEXT_COLORS.filter(name => {
      const foreground = parseColor(colors[name]);
      return (
        computeContrast(foreground, getBackground(foreground)) <
        MIN_TEXT_CONTRAST
      );
    });

  test.each(['background', 'surface', 'surfaceHeader'])(
    'text passes WCAG AA on %s',
    name => {
      expect(listFailures(() => parseColor(colors[name]))).toEqual([]);
    },
  );

  test('text passes WCAG AA on its own tint', () => {
    const blendTint = foreground =>
      parseColor(colors.background).map(
        (value, index) => value * 0.88 + foreground[index] * 0.12,
      );

    expect(listFailures(blendTint)).toEqual([]);
  });

  test.each([
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
    ['accentText', 'accentSubtle'],
  ])('%s passes WCAG AA on %s', (foreground, background) => {
    expect(
      computeContrast(
        parseColor(colors[foreground]),
        parseColor(colors[background]),
      ),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
