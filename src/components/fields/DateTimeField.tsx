import { type DateTimeInputProps, getPlatform } from '../../platform';
import { useFormat } from '../../utils/format';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type DateTimeFieldProps = FieldProps &
  Omit<DateTimeInputProps, 'displayText'>;

export function DateTimeField({
  mode,
  value,
  maxDate,
  onChange,
  ...field
}: DateTimeFieldProps) {
  const format = useFormat();
  const { DateTimeInput } = getPlatform();
  return (
    <FieldFrame {...field}>
      <DateTimeInput
        {...{ mode, value, maxDate, onChange }}
        label={field.label}
        displayText={
          mode === 'date' ? format.day(value) : format.timeOfDay(value)
        }
      />
    </FieldFrame>
  );
}
