import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { Touchable } from '../Touchable';

interface MarkerBodyProps {
  label: string;
  onPress?(): void;
  children: ReactNode;
}

/** A touch target around a marker's picture: a button, or an image without `onPress`. */
export function MarkerBody({ label, onPress, children }: MarkerBodyProps) {
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.body, styles.button]}
    >
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.body}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { pointerEvents: 'auto' },
});
