import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_HISTORY_DAYS } from '../../api/history';
import type { Vehicle } from '../../api/types';
import { useVehicles } from '../../api/vehicles';
import {
  BackButton,
  DateRangeSheet,
  IconButton,
  OptionSheet,
  Text,
  Touchable,
  toVehicleOption,
} from '../../components';
import { useFloatingStyle } from '../../components/map';
import { createStyles, radius, sizes, spacing } from '../../theme';
import type { DateRange } from '../../utils/calendar';
import { useFormat } from '../../utils/format';
import { getLastDays, stepRange } from './dateRanges';

const PRESET_DAY_COUNTS = [7, MAX_HISTORY_DAYS];
/** The vehicle and the dates share one line between three buttons. */
const MAX_TITLE_SCALE = 1.3;

interface HistoryControlsProps {
  vehicle: Vehicle | null | undefined;
  range: DateRange;
  isPickingRange: boolean;
  onPickingRangeChange(isPickingRange: boolean): void;
  onRangeChange(range: DateRange): void;
  onVehicleChange(vehicleId: string): void;
}

export function HistoryControls({
  vehicle,
  range,
  isPickingRange,
  onPickingRangeChange,
  onRangeChange,
  onVehicleChange,
}: HistoryControlsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const floatingStyle = useFloatingStyle();
  const [isPickingVehicle, setIsPickingVehicle] = useState(false);
  const today = format.getToday();
  const rangeText = format.dateRange(range);
  const todayRange = getLastDays(1, today);
  const presets = [
    { label: t('time.today'), range: todayRange },
    { label: t('time.yesterday'), range: stepRange(todayRange, -1, today) },
    ...PRESET_DAY_COUNTS.map(count => ({
      label: t('history.range.lastDays', { count }),
      range: getLastDays(count, today),
    })),
  ];

  return (
    <View style={styles.row}>
      <BackButton style={floatingStyle} />
      <View style={[styles.stepper, floatingStyle]}>
        <IconButton
          variant="text"
          color="text"
          icon="chevron-left"
          label={t('history.range.previous')}
          onPress={() => onRangeChange(stepRange(range, -1, today))}
        />
        <View style={styles.titles}>
          {vehicle && (
            <Touchable
              aria-label={t('history.range.changeVehicle', {
                name: vehicle.name,
              })}
              style={[styles.title, styles.vehicleTitle]}
              onPress={() => setIsPickingVehicle(true)}
            >
              <Text
                weight="medium"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                align="right"
              >
                {vehicle.name}
              </Text>
            </Touchable>
          )}
          {vehicle && (
            <Text aria-hidden maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              ·
            </Text>
          )}
          <Touchable
            aria-label={t('history.range.change', { range: rangeText })}
            style={styles.title}
            onPress={() => onPickingRangeChange(true)}
          >
            <Text
              weight="medium"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {rangeText}
            </Text>
          </Touchable>
        </View>
        <IconButton
          variant="text"
          color="text"
          icon="chevron-right"
          label={t('history.range.next')}
          disabled={range.to >= today}
          onPress={() => onRangeChange(stepRange(range, 1, today))}
        />
      </View>
      {isPickingRange && (
        <DateRangeSheet
          title={t('history.range.title')}
          value={range}
          maxDays={MAX_HISTORY_DAYS}
          presets={presets}
          onChange={onRangeChange}
          onClose={() => onPickingRangeChange(false)}
        />
      )}
      {isPickingVehicle && vehicle && (
        <VehicleSheet
          value={vehicle.id}
          onChange={onVehicleChange}
          onClose={() => setIsPickingVehicle(false)}
        />
      )}
    </View>
  );
}

/** Its own component, so that the fleet's updates render only while it is open. */
function VehicleSheet(props: {
  value: string;
  onChange(vehicleId: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const vehicles = useVehicles().data ?? [];
  return (
    <OptionSheet
      title={t('history.range.vehicle')}
      options={vehicles.map(toVehicleOption)}
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.border,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  // A long name is shortened before the dates are.
  vehicleTitle: { flexShrink: 100 },
}));
