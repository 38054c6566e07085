import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { fonts, useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { type Option, OptionSheet } from '../OptionSheet';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A longer list opens in a searchable sheet instead of the system's picker. */
const MAX_PICKER_OPTIONS = 12;

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const valueLabel =
    options.find(option => option.value === value)?.label ?? value;
  const isSearchable = options.length > MAX_PICKER_OPTIONS;
  // The system's picker is a wheel on iOS. Elsewhere it is a menu, laid invisibly over the field.
  const usesSheet = isSearchable || Platform.OS === 'ios';

  const picker = !isSearchable && (
    <Picker
      accessibilityLabel={field.label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={newValue => onChange(newValue)}
      style={usesSheet ? undefined : styles.overlay}
      itemStyle={{ color: colors.text, fontFamily: fonts.regular }}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  return (
    <>
      <FieldFrame {...field}>
        <Text
          aria-hidden
          color={disabled ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={12} />
        {usesSheet ? (
          <Touchable
            aria-label={`${field.label}: ${valueLabel}`}
            disabled={disabled}
            onPress={() => setIsOpen(true)}
            style={styles.trigger}
          />
        ) : (
          picker
        )}
      </FieldFrame>
      {isOpen && isSearchable && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
      {isOpen && picker && (
        <Sheet
          title={field.label}
          onClose={closeSheet}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  trigger: {
    position: 'absolute',
    inset: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});
