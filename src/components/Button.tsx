import { ActivityIndicator } from 'react-native';
import {
  type ColorName,
  createStyles,
  floatingShadow,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import { useDelayedFlag } from '../utils/useDelayedFlag';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  surface: 'text',
  floating: 'text',
  danger: 'onDanger',
  dangerOutline: 'dangerText',
  text: 'accentText',
} satisfies Record<string, ColorName>;

interface BaseProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  /** Ignores presses, and shows a spinner after 400 ms. */
  isBusy?: boolean;
}

function ButtonIcon({
  name,
  color,
  isBusy,
  size,
}: {
  name?: IconName;
  color: ColorName;
  isBusy: boolean;
  size: number;
}) {
  const { colors } = useTheme();
  if (useDelayedFlag(isBusy)) {
    return <ActivityIndicator aria-hidden color={colors[color]} />;
  }
  return name ? <Icon name={name} color={color} size={size} /> : null;
}

interface ButtonProps extends BaseProps {
  icon?: IconName;
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = variant === 'text',
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[
        styles.base,
        isCompact ? styles.compact : styles.regular,
        styles[variant],
        style,
      ]}
      {...props}
    >
      <ButtonIcon
        name={icon}
        color={color}
        isBusy={isBusy}
        size={isCompact ? 13 : 15}
      />
      <Text
        size={isCompact ? 'label' : 'subtitle'}
        weight={isCompact ? 'medium' : 'semibold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseProps {
  icon: IconName;
  color?: ColorName;
}

/** A round button. `label` is its accessible name. */
export function IconButton({
  label,
  icon,
  variant = 'surface',
  color = CONTENT_COLORS[variant],
  isBusy = false,
  onPress,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.base, styles[variant], styles.round, style]}
      {...props}
    >
      <ButtonIcon name={icon} color={color} isBusy={isBusy} size={16} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.capsule,
  },
  regular: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.chip, paddingHorizontal: 14, gap: 6 },
  round: { width: sizes.touchTarget, height: sizes.touchTarget },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: {
    ...floatingShadow,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: spacing.xs },
}));
