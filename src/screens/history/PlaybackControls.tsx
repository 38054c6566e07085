import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Text, Touchable } from '../../components';
import { Slider } from '../../components/Slider';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import type { PlaybackStore } from './playbackStore';
import { sampleTrack, type PlaybackTrack } from './playbackTrack';
import { SpeedChart } from './SpeedChart';

/** Frames stop in the background, and playback must not jump on return. */
const MAX_FRAME_DURATION_MS = 250;
const SLIDER_STEP = 0.02;
const THUMB_SIZE = 20;

interface PlaybackControlsProps {
  track: PlaybackTrack;
  playback: PlaybackStore;
  speedLimitKmh: number | undefined;
  hasSeveralDays: boolean;
}

export function PlaybackControls({
  track,
  playback,
  speedLimitKmh,
  hasSeveralDays,
}: PlaybackControlsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { offsetMs, isPlaying, rate, togglePlaying, cycleRate, seek, advance } =
    useStore(playback);
  const { durationMs } = track;
  const sample = sampleTrack(track, offsetMs ?? 0);
  const fraction = sample.offsetMs / durationMs;
  const formatTime = hasSeveralDays ? format.dateTime : format.time;
  const readout = `${formatTime(sample.time)} · ${format.speed.format(sample.speedKmh).text}`;

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    let previousTime = Date.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const now = Date.now();
      advance(Math.min(now - previousTime, MAX_FRAME_DURATION_MS), durationMs);
      previousTime = now;
      frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, advance, durationMs]);

  return (
    <View style={styles.controls}>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(
          isPlaying ? 'history.playback.pause' : 'history.playback.play',
        )}
        style={styles.playButton}
        onPress={() => togglePlaying(durationMs)}
      />
      <View style={styles.track}>
        <View style={styles.readoutRow}>
          <Text
            size="label"
            weight="medium"
            numberOfLines={1}
            style={styles.readout}
          >
            {readout}
          </Text>
          <Touchable
            aria-label={t('history.playback.changeRate', { rate })}
            hitSlop={10}
            style={styles.rateButton}
            onPress={cycleRate}
          >
            <Text size="label" weight="medium" color="accentText">
              {t('history.playback.rate', { rate })}
            </Text>
          </Touchable>
        </View>
        <Slider
          label={t('history.playback.slider')}
          value={fraction}
          valueText={readout}
          step={SLIDER_STEP}
          onChange={value => seek(value * durationMs)}
        >
          <SpeedChart track={track} speedLimitKmh={speedLimitKmh} />
          <View style={[styles.playhead, { left: `${fraction * 100}%` }]}>
            <View style={styles.needle} />
            <View style={styles.thumb} />
          </View>
        </Slider>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg + spacing.xs,
  },
  playButton: {
    width: sizes.field,
    height: sizes.field,
    marginTop: spacing.lg,
  },
  track: { flex: 1 },
  readoutRow: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1 },
  rateButton: {
    minWidth: sizes.touchTarget,
    minHeight: 24,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: -THUMB_SIZE / 2,
    marginLeft: -THUMB_SIZE / 2,
    alignItems: 'center',
  },
  needle: { flex: 1, width: 2, backgroundColor: colors.text },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.capsule,
    borderWidth: 3,
    borderColor: colors.accentText,
    backgroundColor: colors.background,
  },
}));
