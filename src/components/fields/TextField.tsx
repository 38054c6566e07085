import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shown after the value, such as "km/h". */
  unit?: string;
  isPassword?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  style,
  unit,
  isPassword,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame
      {...{ label, isLabelHidden, icon, hint, error, style }}
      isMultiline={inputProps.multiline}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        // The keyboard stays open while the focus moves to the next field.
        submitBehavior={
          inputProps.enterKeyHint === 'next' ? 'submit' : undefined
        }
        {...inputProps}
      />
      {unit && (
        <Text size="label" color="textMuted">
          {unit}
        </Text>
      )}
      {isPassword && (
        <IconButton
          variant="text"
          color="textMuted"
          icon={isRevealed ? 'eye-slash' : 'eye'}
          label={t(
            isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
          )}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.md },
});
