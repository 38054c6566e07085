import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Line,
  Polyline,
  Rect,
  Text as SvgText,
} from 'react-native-svg';
import { fonts, markerColors, typeScale, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { computeTicks } from './scale';

const HEIGHT = 150;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 26;
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 10;
const MAX_BAR_WIDTH = 20;

export interface ChartPoint {
  label: string;
  /** In the user's unit. Null draws nothing. */
  value: number | null;
}

interface TrendChartProps {
  /** Bars start at zero. A line's axis fits its values. */
  kind: 'bar' | 'line';
  points: ChartPoint[];
  /** What the chart shows, for assistive technology. */
  label: string;
}

const measureLabels = (labels: string[]): number =>
  Math.max(0, ...labels.map(label => label.length)) * CHARACTER_WIDTH +
  LABEL_GAP;

export function TrendChart({ kind, points, label }: TrendChartProps) {
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const values = points.flatMap(point => point.value ?? []);
  const maxValue = Math.max(0, ...values);
  const ticks = computeTicks(
    kind === 'bar' ? 0 : Math.min(maxValue, ...values),
    maxValue,
  );
  const [minTick = 0, secondTick = 1] = ticks;
  const tickStep = secondTick - minTick;
  const tickDigits = Math.max(0, Math.ceil(-Math.log10(tickStep) - 1e-9));
  const tickLabels = ticks.map(tick => format.number(tick, tickDigits));

  const plotLeft = measureLabels(tickLabels);
  const slotWidth = (width - plotLeft) / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.62);
  const labelWidth = measureLabels(points.map(point => point.label));
  const labelInterval = Math.ceil(labelWidth / slotWidth);
  const getX = (index: number) => plotLeft + slotWidth * (index + 0.5);
  const getY = (value: number) =>
    PLOT_BOTTOM -
    ((value - minTick) / (tickStep * (ticks.length - 1))) *
      (PLOT_BOTTOM - PLOT_TOP);
  const isLabeled = (index: number) =>
    index % labelInterval === 0 &&
    getX(index) + labelWidth / 2 <= width + LABEL_GAP / 2;
  const marks = points.flatMap(({ value }, index) =>
    value === null ? [] : { x: getX(index), y: getY(value), value },
  );
  const textProps = {
    fill: colors.textMuted,
    fontFamily: fonts.regular,
    fontSize: typeScale.caption.fontSize,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > plotLeft && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick, index) => (
            <Fragment key={tick}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
                strokeDasharray="4 4"
              />
              <SvgText
                x={plotLeft - LABEL_GAP}
                y={getY(tick) + 4}
                textAnchor="end"
                {...textProps}
              >
                {tickLabels[index]}
              </SvgText>
            </Fragment>
          ))}
          {points.map(
            (point, index) =>
              isLabeled(index) && (
                <SvgText
                  key={index}
                  x={getX(index)}
                  y={HEIGHT - 5}
                  textAnchor="middle"
                  {...textProps}
                >
                  {point.label}
                </SvgText>
              ),
          )}
          {kind === 'line' && (
            <Polyline
              points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.accentText}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
          {marks.map(({ x, y, value }) =>
            kind === 'line' ? (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={3.5}
                fill={colors.background}
                stroke={colors.accentText}
                strokeWidth={2}
              />
            ) : (
              <Rect
                key={x}
                x={x - barWidth / 2}
                y={y}
                width={barWidth}
                height={PLOT_BOTTOM - y}
                rx={Math.min(6, barWidth / 3)}
                fill={markerColors.moving}
                fillOpacity={value === maxValue ? 1 : 0.55}
              />
            ),
          )}
        </Svg>
      )}
    </View>
  );
}
