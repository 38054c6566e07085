import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  createStyles,
  floatingShadow,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  isFloating,
  style,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.capsule,
        isFloating && styles.floating,
        isFocused && styles.focused,
        style,
      ]}
    >
      <Icon name="magnifying-glass" size={15} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="text"
          color="textMuted"
          icon="circle-xmark"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.search,
    paddingLeft: 18,
    paddingRight: spacing.xs,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { ...floatingShadow, backgroundColor: colors.background },
  focused: { borderColor: colors.accentText },
}));
