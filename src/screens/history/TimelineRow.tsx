import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, Row, Text } from '../../components';
import { getTint, radius, useTheme } from '../../theme';
import { getCalendarDate } from '../../utils/calendar';
import { useFormat, type Format } from '../../utils/format';
import type { StopEntry, TimelineEntry } from './timeline';

const BADGE_SIZE = 36;

interface EntryContent {
  badge: ReactNode;
  title: string;
  details: string[];
  value?: string;
}

/** Times on a day other than `date` name their day. */
function describeEntry(
  entry: TimelineEntry,
  date: string,
  format: Format,
): EntryContent {
  const formatTime = (ts: string) =>
    getCalendarDate(ts, format.timeZone) === date
      ? format.time(ts)
      : format.dateTime(ts);
  const formatPeriod = (endTs: string | null) =>
    t('history.timeline.period', {
      start: formatTime(entry.startTs),
      end: endTs ? formatTime(endTs) : t('time.now'),
    });
  const formatDuration = (endTs: string) =>
    format.duration((Date.parse(endTs) - Date.parse(entry.startTs)) / 1000);
  const formatAddress = (address: string | null) =>
    address || t('history.timeline.unknownAddress');

  switch (entry.kind) {
    case 'trip':
      return {
        badge: <IconCircle name="route" size={BADGE_SIZE} />,
        title: t(
          entry.endTs
            ? 'history.timeline.trip'
            : 'history.timeline.tripInProgress',
          {
            start: formatAddress(entry.startAddress),
            end: formatAddress(entry.endAddress),
          },
        ),
        details: [
          formatPeriod(entry.endTs),
          t('history.timeline.topSpeed', {
            speed: format.speed.format(entry.maxSpeedKmh).text,
          }),
        ],
        value: format.distance.format(entry.distanceKm).text,
      };
    case 'stop':
      return {
        badge: <StopNumber stop={entry} />,
        title: formatAddress(entry.address),
        details: [
          formatPeriod(entry.endTs),
          t(
            entry.isEngineRunning
              ? 'history.timeline.engineRunning'
              : 'history.timeline.parked',
          ),
        ],
        value: formatDuration(entry.endTs),
      };
    case 'gap':
      return {
        badge: (
          <IconCircle name="satellite-dish" color="offline" size={BADGE_SIZE} />
        ),
        title: t('history.timeline.gap'),
        details: [formatPeriod(entry.endTs)],
        value: formatDuration(entry.endTs),
      };
    case 'currentPause':
      return {
        badge: (
          <IconCircle
            name={entry.state === 'idle' ? 'pause' : 'square-parking'}
            color={entry.state}
            size={BADGE_SIZE}
          />
        ),
        title: formatAddress(entry.address),
        details: [
          t(`history.timeline.since.${entry.state}`, {
            time: formatTime(entry.startTs),
          }),
        ],
      };
  }
}

function StopNumber({ stop }: { stop: StopEntry }) {
  const color = stop.isEngineRunning ? 'idle' : 'parked';
  const backgroundColor = getTint(useTheme().colors[color]);
  return (
    <View style={[styles.stopNumber, { backgroundColor }]}>
      <Text
        size="label"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {stop.number}
      </Text>
    </View>
  );
}

interface TimelineRowProps {
  entry: TimelineEntry;
  date: string;
  isSelected: boolean;
  onPress(entry: TimelineEntry): void;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  date,
  isSelected,
  onPress,
}: TimelineRowProps) {
  const { badge, title, details, value } = describeEntry(
    entry,
    date,
    useFormat(),
  );
  return (
    <Row
      isSelected={isSelected}
      onPress={() => onPress(entry)}
      leading={badge}
      detail={
        value && (
          <Text size="label" weight="medium">
            {value}
          </Text>
        )
      }
    >
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <Text size="caption" color="textMuted">
        {details.join(' · ')}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  stopNumber: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
});
