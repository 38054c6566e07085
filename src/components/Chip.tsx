import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createStyles,
  floatingShadow,
  radius,
  sizes,
  spacing,
  useFontScale,
  useIsWide,
} from '../theme';
import { Dot } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_WIDTH = 280;

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  /** "radio" for one of several, "checkbox" for a toggle, "button" to open a picker or act. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: string;
  hasChevron?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  role = 'radio',
  isSelected = false,
  icon,
  dotColor,
  hasChevron,
  isFloating,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const maxWidth = MAX_WIDTH * useFontScale();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      style={[
        styles.chip,
        { maxWidth },
        isFloating && floatingShadow,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {dotColor && <Dot color={dotColor} size={10} />}
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        size="label"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={11} color={color} />}
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges on a phone, and wraps on a wide screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (useIsWide()) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The padding leaves room for a floating chip's shadow.
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  scrollingContent: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
