import { useState } from 'react';
import { fonts, typeScale, useTheme } from '../../theme';
import type { DateTimeInputProps } from '../types';

export function DateTimeInput({
  mode,
  value,
  label,
  maxDate,
  onChange,
}: DateTimeInputProps) {
  const { colors, scheme } = useTheme();
  // The element's value is empty while a segment is being retyped.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      value={isIncomplete ? '' : value}
      max={mode === 'date' ? (maxDate ?? '9999-12-31') : undefined}
      onChange={({ target }) => {
        setIsIncomplete(!target.value);
        if (target.value) {
          onChange(target.value);
        }
      }}
      onBlur={() => setIsIncomplete(false)}
      style={{
        flex: 1,
        alignSelf: 'stretch',
        width: 0,
        border: 0,
        outline: 0,
        background: 'none',
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.regular,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
