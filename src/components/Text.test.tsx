import { render, screen } from '@testing-library/react-native';
import { setFontScale } from '../../dev/testing/fontScale';
import { Text } from './Text';

test.each([
  [1, 1],
  [2, 2],
  [3.5, 2],
])('at font scale %d, one line of text may take %d', (fontScale, lineCount) => {
  render(<Text numberOfLines={1}>Van 12</Text>);

  setFontScale(fontScale);

  expect(screen.getByText('Van 12')).toHaveProp('numberOfLines', lineCount);
});

test('text with a low maxFontSizeMultiplier keeps its line count', () => {
  render(
    <Text numberOfLines={1} maxFontSizeMultiplier={1.2}>
      Van 12
    </Text>,
  );

  setFontScale(2);

  expect(screen.getByText('Van 12')).toHaveProp('numberOfLines', 1);
});
