import { render, screen, within } from '@testing-library/react-native';
import { setFontScale } from '../../dev/testing/fontScale';
import { Row } from './Row';
import { Text } from './Text';

function getContentOfRow() {
  render(
    <Row detail={<Text>12 mph</Text>}>
      <Text>Van 12</Text>
    </Row>,
  );
  let element = screen.getByText('Van 12').parent;
  while (element.type !== 'View') {
    element = element.parent;
  }
  return within(element);
}

test('the detail is beside the content at the normal text size', () => {
  setFontScale(1);

  expect(getContentOfRow().queryByText('12 mph')).toBeNull();
});

test('the detail moves below the content in large text', () => {
  setFontScale(2);

  expect(getContentOfRow().getByText('12 mph')).toBeOnTheScreen();
});
