import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Text } from '../../components';
import { createStyles, spacing, typeScale, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { getSpeedProfile, type PlaybackTrack } from './playbackTrack';

const SAMPLE_COUNT = 90;
const HEIGHT = 52;
const STROKE_WIDTH = 1.75;
const LIMIT_LABEL_HEIGHT = typeScale.caption.lineHeight;

interface SpeedChartProps {
  track: PlaybackTrack;
  speedLimitKmh: number | undefined;
}

/** The track's speed, with the limit as a dashed line. */
export const SpeedChart = memo(function SpeedChart({
  track,
  speedLimitKmh,
}: SpeedChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const speeds = getSpeedProfile(track, SAMPLE_COUNT);
  const topSpeed = Math.max(...speeds, speedLimitKmh ?? 1);
  const plotHeight = HEIGHT - STROKE_WIDTH - LIMIT_LABEL_HEIGHT / 2;
  const getY = (speed: number) =>
    HEIGHT - STROKE_WIDTH - (speed / topSpeed) * plotHeight;
  const points = speeds
    .map((speed, index) => `${index},${getY(speed).toFixed(1)}`)
    .join(' ');
  const lastX = SAMPLE_COUNT - 1;

  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${lastX} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`M0,${HEIGHT} ${points} ${lastX},${HEIGHT}z`}
          fill={colors.accentText}
          fillOpacity={0.16}
        />
        <Path
          d={`M${points}`}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {speedLimitKmh !== undefined && (
        <View
          style={[
            styles.limit,
            { top: getY(speedLimitKmh) - LIMIT_LABEL_HEIGHT / 2 },
          ]}
        >
          <View style={styles.limitLine}>
            <Svg width="100%" height={2}>
              <Line
                x2="100%"
                y1={1}
                y2={1}
                stroke={colors.overspeed}
                strokeDasharray="3 4"
              />
            </Svg>
          </View>
          <Text
            size="caption"
            color="overspeed"
            maxFontSizeMultiplier={1.2}
            style={styles.limitLabel}
          >
            {t('history.playback.limit', {
              speed: format.speed.format(speedLimitKmh).value,
            })}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  chart: { pointerEvents: 'none' },
  limit: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  limitLine: { flex: 1 },
  // The speed line can pass behind the label.
  limitLabel: {
    paddingLeft: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
}));
