import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertType, FeedFilter } from '../../api/alerts';
import { useVehicles } from '../../api/vehicles';
import { Chip, ChipRow, OptionSheet, toVehicleOption } from '../../components';
import { ALERT_APPEARANCE, ALERT_TYPES } from './alertTypes';

const ALL = 'all';

interface AlertFiltersProps {
  filter: FeedFilter;
  /** Undefined if there is no unacknowledged alert. */
  countText?: string;
  onChange(filter: FeedFilter): void;
}

export function AlertFilters({
  filter,
  countText,
  onChange,
}: AlertFiltersProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'type' | 'vehicle'>();
  const { type, vehicleId } = filter;
  // Each live position would otherwise render the chips again.
  const isSubscribed = !!vehicleId || openSheet === 'vehicle';
  const vehicles = useVehicles({ isSubscribed }).data ?? [];
  const vehicleName = vehicles.find(({ id }) => id === vehicleId)?.name;
  const isUnacknowledgedOnly = filter.isAcknowledged === false;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ChipRow>
        <Chip
          role="checkbox"
          label={
            countText
              ? t('alerts.filters.unacknowledgedCount', { countText })
              : t('alerts.unacknowledged')
          }
          isSelected={isUnacknowledgedOnly}
          onPress={() =>
            onChange({
              ...filter,
              isAcknowledged: isUnacknowledgedOnly ? undefined : false,
            })
          }
        />
        <Chip
          hasChevron
          role="button"
          label={type ? t(`alerts.types.${type}`) : t('alerts.filters.type')}
          isSelected={!!type}
          onPress={() => setOpenSheet('type')}
        />
        <Chip
          hasChevron
          role="button"
          label={vehicleName ?? t('alerts.filters.vehicle')}
          isSelected={!!vehicleId}
          onPress={() => setOpenSheet('vehicle')}
        />
      </ChipRow>
      {openSheet === 'type' && (
        <OptionSheet<AlertType | typeof ALL>
          title={t('alerts.filters.type')}
          options={[
            { value: ALL, label: t('alerts.filters.allTypes'), icon: 'bell' },
            ...ALERT_TYPES.map(value => ({
              value,
              label: t(`alerts.types.${value}`),
              icon: ALERT_APPEARANCE[value].icon,
            })),
          ]}
          value={type ?? ALL}
          onChange={value =>
            onChange({ ...filter, type: value === ALL ? undefined : value })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'vehicle' && (
        <OptionSheet
          title={t('alerts.filters.vehicle')}
          options={[
            { value: ALL, label: t('vehiclePicker.all') },
            ...vehicles.map(toVehicleOption),
          ]}
          value={vehicleId ?? ALL}
          onChange={value =>
            onChange({
              ...filter,
              vehicleId: value === ALL ? undefined : value,
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
