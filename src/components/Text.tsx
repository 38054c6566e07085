import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  type ColorName,
  fonts,
  MAX_FONT_SCALE,
  typeScale,
  useFontScale,
  useTheme,
} from '../theme';

export interface TextProps extends NativeTextProps {
  maxFontSizeMultiplier?: number;
  size?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Larger text gets more lines, so that it is cut at about the same word.
      numberOfLines={numberOfLines && numberOfLines * Math.round(fontScale)}
      style={[
        typeScale[size],
        { fontFamily: fonts[weight], color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

/** Level 1 is the screen's title. */
export function Heading({
  level = 2,
  ...props
}: TextProps & { level?: 1 | 2 }) {
  return (
    <Text role="heading" aria-level={level} weight="semibold" {...props} />
  );
}
