import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';
import { lightColors, radius } from '../../theme';

const SIZE = 220;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

function buildQrPath(content: string): { path: string; sideLength: number } {
  const modules = toQR(content);
  const moduleCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE + (index % moduleCount);
    const y = QUIET_ZONE + Math.floor(index / moduleCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { path: squares.join(''), sideLength: moduleCount + 2 * QUIET_ZONE };
}

/** Dark on light in both themes, since not every scanner reads an inverted code. */
export function QrCode({ content, label }: { content: string; label: string }) {
  const { path, sideLength } = useMemo(() => buildQrPath(content), [content]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`0 0 ${sideLength} ${sideLength}`}
      >
        <Path d={path} fill={lightColors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.row,
    backgroundColor: lightColors.background,
  },
});
