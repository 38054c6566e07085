import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeProps,
} from 'react-native';
import {
  fonts,
  MAX_FONT_SCALE,
  spacing,
  typeScale,
  useTheme,
} from '../../theme';

export type TextInputProps = NativeProps & { ref?: Ref<NativeTextInput> };

/** The bare input. Its parent draws the border and the focus ring. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: {
    minHeight: 140,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
