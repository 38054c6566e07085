import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({
  style,
  disabled,
  onPress,
  role = 'button',
  ...props
}: TouchableProps) {
  // react-native-web presses on the space bar only for the role "button".
  const keyboardProps = role !== 'button' && {
    onKeyDown(
      event: Parameters<NonNullable<typeof onPress>>[0] & { key: string },
    ) {
      if (event.key === ' ' && !disabled) {
        event.preventDefault();
        onPress?.(event);
      }
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...keyboardProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
