import { useContext } from 'react';
import { getPlatform, type Platform } from '../../platform';
import { AccountContext } from '../../store/account';
import { createNumberFormat } from './numbers';
import { createMeasures } from './quantities';
import { createTimeFormat } from './times';
import { getUnits, type Units } from './units';

export type { Measure } from './quantities';
export type { Units } from './units';

/** Stands in for a value that is unknown or cannot be computed. */
export const NO_VALUE = '—';

export function createFormat(
  device: Platform['device'],
  units: Units,
  timeZone: string,
) {
  const numbers = createNumberFormat(device.locale);
  return {
    units,
    ...numbers,
    ...createMeasures(units, numbers.number),
    ...createTimeFormat(device.locale, timeZone, device.uses24HourClock),
  };
}

export type Format = ReturnType<typeof createFormat>;

const formatsBySettings = new Map<string, Format>();

/** Formats units, numbers and times for the user. The result's identity is stable. */
export function useFormat(): Format {
  const { user, fleet } = useContext(AccountContext);
  const { device } = getPlatform();
  const settings = [
    device,
    getUnits(user, fleet),
    fleet?.timeZone ?? device.timeZone,
  ] as const;
  const key = JSON.stringify(settings);
  const format = formatsBySettings.get(key) ?? createFormat(...settings);
  formatsBySettings.set(key, format);
  return format;
}
