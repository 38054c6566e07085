import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { VehicleState } from '../../api/types';
import { floatingShadow, markerColors, radius, useTheme } from '../../theme';

const SIZE = 34;
const CENTER = SIZE / 2;

/** Each state has its own shape, so that none depends on colour alone. */
const GLYPH_PATHS: Record<VehicleState, string> = {
  moving: 'M17 10.5l4.2 11-4.2-2.4-4.2 2.4z',
  idle: 'M13.5 13h1.2v8h-1.2zM19.3 13h1.2v8h-1.2z',
  parked: 'M14.2 22V12h3.8a3 3 0 0 1 0 6h-3.8',
  offline: 'M17 11.5v6.5M17 22v.1',
};

interface VehicleDiscProps {
  state: VehicleState;
  heading: number | null;
  isSelected?: boolean;
}

export const VehicleDisc = memo(function VehicleDisc({
  state,
  heading,
  isSelected,
}: VehicleDiscProps) {
  const { colors } = useTheme();
  const isSolidGlyph = state === 'moving' || state === 'idle';
  const rotation = state === 'moving' ? (heading ?? 0) : 0;
  return (
    <View
      style={[
        styles.disc,
        isSelected && { boxShadow: `0 0 0 3px ${colors.accentText}` },
      ]}
    >
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={14}
          fill={markerColors[state]}
          stroke={markerColors.outline}
          strokeWidth={2}
        />
        <Path
          d={GLYPH_PATHS[state]}
          transform={`rotate(${rotation} ${CENTER} ${CENTER})`}
          fill={isSolidGlyph ? markerColors.outline : 'none'}
          stroke={markerColors.outline}
          strokeWidth={isSolidGlyph ? 1.5 : 2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    ...floatingShadow,
    borderRadius: radius.capsule,
    backgroundColor: '#FFFFFF',
  },
});
