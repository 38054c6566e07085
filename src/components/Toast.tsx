import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '../api/errors';
import {
  type ColorName,
  createStyles,
  floatingShadow,
  radius,
  sizes,
  spacing,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a form's main button. */
const BOTTOM_OFFSET = 84;

interface ToastProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  onPress?(): void;
}

export function showToast(
  message: string,
  options: Omit<ToastProps, 'message'> = {},
): void {
  Toast.show({ type: 'message', props: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), {
    icon: 'circle-exclamation',
    color: 'dangerText',
  });
}

function ToastContent({
  message,
  icon = 'circle-check',
  color = 'accentText',
  onPress,
}: ToastProps) {
  const styles = useStyles();
  function handlePress() {
    Toast.hide();
    onPress?.();
  }
  return (
    <View role="status" style={styles.container}>
      <Touchable style={styles.toast} onPress={handlePress}>
        <Icon name={icon} color={color} />
        <Text size="label" weight="medium" style={styles.message}>
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" size={12} />}
      </Touchable>
    </View>
  );
}

const config: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastContent {...props} />,
};

export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={bottomOffset}
    />
  );
}

const useStyles = createStyles(colors => ({
  container: {
    maxWidth: sizes.formWidth,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
  },
  toast: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.search,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  message: { flexShrink: 1 },
}));
