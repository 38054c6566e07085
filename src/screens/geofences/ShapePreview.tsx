import { View } from 'react-native';
import Svg, { Path, Polygon } from 'react-native-svg';
import { POLYGON_FILL_OPACITY } from '../../platform/map';
import { createStyles, radius, useTheme } from '../../theme';
import { getOutline, projectToPlane, type Shape } from './shape';

const SIZE = 56;
const SHAPE_SIZE = 36;
const GRID_PATH = 'M14 0V56M28 0V56M42 0V56M0 14H56M0 28H56M0 42H56';

function fitOutline(shape: Shape): string {
  const points = projectToPlane(getOutline(shape));
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = SHAPE_SIZE / Math.max(right - left, bottom - top);
  return points
    .map(({ x, y }) => [
      SIZE / 2 + (x - (left + right) / 2) * scale,
      SIZE / 2 + (y - (top + bottom) / 2) * scale,
    ])
    .join(' ');
}

export function ShapePreview({ shape }: { shape: Shape }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={useStyles().tile}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={GRID_PATH} stroke={colors.border} />
        <Polygon
          points={fitOutline(shape)}
          fill={colors.geofenceEnter}
          fillOpacity={POLYGON_FILL_OPACITY}
          stroke={colors.geofenceEnter}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
