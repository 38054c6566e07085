import { StyleSheet, View } from 'react-native';
import {
  type ColorName,
  getTint,
  markerColors,
  radius,
  spacing,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Dot({ color, size = 8 }: { color: string; size?: number }) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
      }}
    />
  );
}

interface BadgeProps {
  label: string;
  /** A vehicle state's colour also gives the badge its dot, unless it has an icon. */
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps) {
  const { colors } = useTheme();
  const dotColor = (markerColors as Partial<Record<ColorName, string>>)[color];
  return (
    // The opaque layer keeps the text's contrast the same on any surface.
    <View style={[styles.base, { backgroundColor: colors.background }]}>
      <View
        style={[styles.content, { backgroundColor: getTint(colors[color]) }]}
      >
        {icon ? (
          <Icon name={icon} size={11} color={color} />
        ) : (
          dotColor && <Dot color={dotColor} />
        )}
        <Text
          size="caption"
          weight="semibold"
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radius.capsule, overflow: 'hidden', maxWidth: '100%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
