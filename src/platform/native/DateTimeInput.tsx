import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { Text, Touchable } from '../../components';
import { useTheme } from '../../theme';
import type { DateTimeInputProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The pickers work in the device's time zone, and only the wall-clock value leaves them. */
export function DateTimeInput({
  mode,
  value,
  displayText,
  label,
  maxDate,
  onChange,
}: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-01T${value}`),
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
    onValueChange: (_: unknown, date: Date) =>
      onChange(lightFormat(date, VALUE_FORMATS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        themeVariant={scheme}
        accentColor={colors.accentText}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${label}: ${displayText}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: uses24HourClock(),
        })
      }
      style={styles.trigger}
    >
      <Text numberOfLines={1}>{displayText}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
