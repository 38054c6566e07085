import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../../api/reachability';
import {
  MAX_REPORT_DAYS,
  MAX_REPORT_VEHICLES,
  type ReportType,
  useReport,
  useShareReport,
} from '../../api/reports';
import { useVehicle } from '../../api/vehicles';
import {
  Button,
  Chip,
  DateRangeSheet,
  QueryContent,
  Screen,
  showErrorToast,
  VehiclePickerSheet,
  type VehicleSelection,
} from '../../components';
import { createStyles, sizes, spacing, useIsWide } from '../../theme';
import { useFormat } from '../../utils/format';
import { getRecentDays, listPresets } from './periods';
import { REPORT_ICONS, ReportContent } from './ReportContent';

const REPORT_TYPES: ReportType[] = ['activity', 'fuel', 'maintenance'];
const INITIAL_DAY_COUNT = 7;
const MAX_WIDTH = 1200;
const MIN_WIDTH_FOR_ICONS = 360;
const SKELETON_HEIGHTS = [236, 44, 44, 44, 44];

/** A component of its own, so that live positions do not render the report again. */
function VehiclesChip({
  selection,
  onPress,
}: {
  selection: VehicleSelection;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const onlyId =
    selection !== 'all' && selection.length === 1 ? selection[0] : undefined;
  const onlyVehicle = useVehicle(onlyId ?? '').data;
  const label =
    selection === 'all'
      ? t('vehiclePicker.all')
      : (onlyVehicle?.name ??
        t('reports.vehicleCount', { count: selection.length }));
  return (
    <Chip
      role="button"
      hasChevron
      label={label}
      aria-label={t('reports.vehiclesLabel', { selection: label })}
      style={useStyles().select}
      onPress={onPress}
    />
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const [type, setType] = useState<ReportType>('activity');
  const [vehicleIds, setVehicleIds] = useState<VehicleSelection>('all');
  const [range, setRange] = useState(() =>
    getRecentDays(format.getToday(), INITIAL_DAY_COUNT),
  );
  const [openSheet, setOpenSheet] = useState<'vehicles' | 'period'>();
  const report = useReport(type, { range, vehicleIds });
  const share = useShareReport(type, { range, vehicleIds });

  const presets = listPresets(format.getToday());
  const preset = presets.find(
    ({ range: { from, to } }) => from === range.from && to === range.to,
  );
  const period = preset?.label ?? format.dateRange(range);
  const closeSheet = () => setOpenSheet(undefined);
  const openPeriodSheet = () => setOpenSheet('period');

  return (
    <Screen
      isTab
      isScrollable={false}
      maxWidth={MAX_WIDTH}
      title={t('reports.title')}
      actions={
        <Button
          isCompact
          variant="secondary"
          icon="share-from-square"
          label={t('reports.share')}
          disabled={!isOnline}
          isBusy={share.isPending}
          onPress={() => share.mutate(undefined, { onError: showErrorToast })}
        />
      }
      toolbar={
        <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
          <View
            role="radiogroup"
            aria-label={t('reports.typeLabel')}
            style={styles.types}
          >
            {REPORT_TYPES.map(option => (
              <Chip
                key={option}
                label={t(`reports.types.${option}`)}
                icon={hasIcons ? REPORT_ICONS[option] : undefined}
                isSelected={option === type}
                style={styles.type}
                onPress={() => setType(option)}
              />
            ))}
          </View>
          <View style={[styles.filters, isWide && styles.wideFilters]}>
            <VehiclesChip
              selection={vehicleIds}
              onPress={() => setOpenSheet('vehicles')}
            />
            <Chip
              role="button"
              hasChevron
              label={period}
              aria-label={t('reports.periodLabel', { period })}
              style={styles.select}
              onPress={openPeriodSheet}
            />
          </View>
        </View>
      }
    >
      <QueryContent query={report} skeletonHeights={SKELETON_HEIGHTS}>
        {data => (
          <ReportContent
            report={data}
            range={range}
            onChangePeriod={openPeriodSheet}
            onRefresh={report.refetch}
          />
        )}
      </QueryContent>
      {openSheet === 'vehicles' && (
        <VehiclePickerSheet
          value={vehicleIds}
          maxCount={MAX_REPORT_VEHICLES}
          onChange={setVehicleIds}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'period' && (
        <DateRangeSheet
          title={t('reports.period')}
          value={range}
          maxDays={MAX_REPORT_DAYS}
          presets={presets}
          onChange={setRange}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  toolbar: { gap: spacing.md },
  wideToolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  type: { flexGrow: 1 },
  filters: { flexDirection: 'row', gap: spacing.sm },
  wideFilters: { width: sizes.formWidth, flexShrink: 1 },
  select: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
}));
