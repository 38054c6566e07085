import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from './DateTimeInput';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

afterEach(() => jest.restoreAllMocks());

test('iOS reports the picked date as YYYY-MM-DD', () => {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      mode="date"
      value="2026-03-01"
      displayText="Mar 1"
      label="Date"
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByLabelText('Date'), 'change', {
    nativeEvent: { timestamp: new Date(2026, 2, 8, 23, 30).getTime() },
  });

  expect(onChange).toHaveBeenCalledWith('2026-03-08');
});

test('Android reports the time picked in its dialog as HH:MM', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) =>
      onValueChange({}, new Date(2024, 0, 1, 6, 5)),
    );
  const onChange = jest.fn();
  render(
    <DateTimeInput
      mode="time"
      value="08:00"
      displayText="8:00"
      label="From"
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'From: 8:00' }));

  expect(onChange).toHaveBeenCalledWith('06:05');
});
