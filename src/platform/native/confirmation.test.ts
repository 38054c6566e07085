import '../../i18n';
import { Alert } from 'react-native';
import { showConfirmationAlert } from './confirmation';

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, isConfirmed) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  const result = await showConfirmationAlert({
    title: 'Delete Van 1?',
    message: 'Its history is deleted too.',
    confirmLabel: 'Delete',
  });

  expect(result).toBe(isConfirmed);
});
