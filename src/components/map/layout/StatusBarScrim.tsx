import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme';

/** Keeps the status bar readable over the map. */
export function StatusBarScrim({ height }: { height: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.5" stopColor={colors.background} stopOpacity={0.9} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', pointerEvents: 'none' },
});
