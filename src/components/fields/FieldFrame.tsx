import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useFontScale,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for assistive technology only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message?: string }) {
  const styles = useStyles();
  return message ? (
    <Text
      role="alert"
      size="caption"
      weight="medium"
      color="dangerText"
      style={styles.inset}
    >
      {message}
    </Text>
  ) : null;
}

/** The label, capsule and message that every field shares. */
export function FieldFrame({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  style,
  isMultiline,
  children,
}: FieldProps & { isMultiline?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden size="label" weight="medium" style={styles.inset}>
          {label}
        </Text>
      )}
      <View
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.capsule,
          isMultiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={14} color="textMuted" />}
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text size="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const MIN_FIELD_WIDTH = 150;

/** Puts fields side by side where they fit. */
export function FieldRow({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: 6 },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: 18,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  multiline: { borderRadius: radius.card },
  focused: {
    borderWidth: 2,
    paddingHorizontal: 17,
    borderColor: colors.accentText,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.dangerText },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
