import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  type TextStyle,
} from 'react-native';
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

type OptionPickerProps<Value extends string> = Pick<
  SelectFieldProps<Value>,
  'label' | 'options' | 'value' | 'onChange' | 'disabled'
> & { style?: StyleProp<TextStyle> };

function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: OptionPickerProps<Value>) {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={newValue => onChange(newValue)}
      style={style}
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
}

/** The wheel reports every option that it stops at, so the value changes only on Done. */
function WheelSheet<Value extends string>({
  value,
  onChange,
  onClose,
  ...picker
}: OptionPickerProps<Value> & { onClose(): void }) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);
  function applyValue() {
    onClose();
    if (draftValue !== value) {
      onChange(draftValue);
    }
  }
  return (
    <Sheet
      title={picker.label}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={applyValue} />}
    >
      <OptionPicker<Value>
        {...picker}
        value={draftValue}
        onChange={setDraftValue}
      />
    </Sheet>
  );
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const valueLabel =
    options.find(option => option.value === value)?.label ?? value;
  const isSearchable = options.length > MAX_PICKER_OPTIONS;
  // The system's picker is a wheel on iOS. Elsewhere it is a menu, laid invisibly over the field.
  const usesSheet = isSearchable || Platform.OS === 'ios';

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
          <OptionPicker
            label={field.label}
            options={options}
            value={value}
            onChange={onChange}
            disabled={disabled}
            style={styles.overlay}
          />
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
      {isOpen && !isSearchable && (
        <WheelSheet
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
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
