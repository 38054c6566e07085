import { createIconSet } from '@react-native-vector-icons/common';
import solidGlyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import { Platform, StyleSheet, View } from 'react-native';
import { type ColorName, getTint, radius, useTheme } from '../theme';

export type IconName = keyof typeof solidGlyphs;

// The package's own component also bundles the glyph maps of the styles that are not used.
const SolidIcon = createIconSet(solidGlyphs, {
  postScriptName: 'FontAwesome6Free-Solid',
  fontFileName: 'FontAwesome6_Solid.ttf',
  fontStyle: Platform.select({ ios: { fontWeight: '900' } }),
});

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row that holds it carries the label. */
export function Icon({ name, size = 16, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <SolidIcon aria-hidden name={name} size={size} color={colors[color]} />
  );
}

/** An icon on a round tint of its own colour. `size` is the circle's diameter. */
export function IconCircle({
  name,
  size = 40,
  color = 'accentText',
}: IconProps) {
  const backgroundColor = getTint(useTheme().colors[color]);
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={name} size={size * 0.42} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
