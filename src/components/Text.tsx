import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { type ColorName, fonts, typeScale, useTheme } from '../theme';

export interface TextProps extends NativeTextProps {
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
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
