import { t } from 'i18next';
import type { Vehicle } from '../../api/types';
import type { IconName } from '../../components';
import type { Format } from '../../utils/format';

export interface Preset {
  title: string;
  icon: IconName;
  everyKm: number | null;
  everyDays: number | null;
}

/** Common intervals, as round numbers in the user's unit. */
export function listPresets(vehicle: Vehicle, format: Format): Preset[] {
  const getKm = (distances: { km: number; mi: number }) =>
    format.odometer.toStored(distances[format.units.distance]);
  const oil: Preset = {
    title: t('maintenance.presets.oil'),
    icon: 'oil-can',
    everyKm: getKm({ km: 10_000, mi: 6_000 }),
    everyDays: 180,
  };
  return [
    ...(vehicle.fuelType === 'electric' ? [] : [oil]),
    {
      title: t('maintenance.presets.tyres'),
      icon: 'circle-dot',
      everyKm: getKm({ km: 12_000, mi: 7_500 }),
      everyDays: null,
    },
    {
      title: t('maintenance.presets.inspection'),
      icon: 'clipboard-check',
      everyKm: null,
      everyDays: 365,
    },
  ];
}
