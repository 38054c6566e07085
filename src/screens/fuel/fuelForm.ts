import { t } from 'i18next';
import * as z from 'zod/mini';
import type { FuelEntry } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import { getPlatform } from '../../platform';
import type { Format, Measure } from '../../utils/format';
import { createNumberSchema } from '../../utils/forms';
import {
  createOdometerSchema,
  formatOdometerInput,
} from '../records/odometerInput';

const MAX_LITRES = 10_000;
const MAX_COST = 1_000_000_000;
export const CURRENCY_PATTERN = /^[A-Z]{3}$/i;

/** Converts the form's text to the stored units. Its keys are the API's. */
export function createFuelSchema(format: Format, volume: Measure) {
  const volumeRange = { min: 0, max: Math.floor(volume.toDisplay(MAX_LITRES)) };
  return z.object({
    date: z.iso.date(t('validation.required')),
    litres: z.pipe(
      createNumberSchema(format, volumeRange).check(
        z.positive(t('fuel.volumeError')),
      ),
      z.transform(volume.toStored),
    ),
    cost: createNumberSchema(format, { min: 0, max: MAX_COST }),
    currency: z
      .string()
      .check(
        z.trim(),
        z.regex(CURRENCY_PATTERN, t('fuel.currencyError')),
        z.toUpperCase(),
      ),
    odometerKm: createOdometerSchema(format),
    isFullTank: z.boolean(),
    hasMissedFill: z.boolean(),
  });
}

export type FuelInput = z.input<ReturnType<typeof createFuelSchema>>;

export function getEntryInput(
  entry: FuelEntry,
  format: Format,
  volume: Measure,
): FuelInput {
  return {
    date: entry.date,
    litres: format.numberInput(volume.toDisplay(entry.litres)),
    cost: format.numberInput(entry.cost),
    currency: entry.currency,
    odometerKm: formatOdometerInput(format, entry.odometerKm),
    isFullTank: entry.isFullTank,
    hasMissedFill: entry.hasMissedFill,
  };
}

export function getNewEntryInput(
  vehicle: Vehicle,
  latest: FuelEntry | undefined,
  format: Format,
): FuelInput {
  const fallbackCurrency = format.units.distance === 'mi' ? 'USD' : 'EUR';
  const isLatestAhead = latest && latest.odometerKm >= vehicle.odometerKm;
  return {
    date: format.getToday(),
    litres: '',
    cost: '',
    currency:
      latest?.currency ?? getPlatform().device.currency ?? fallbackCurrency,
    odometerKm: isLatestAhead
      ? formatOdometerInput(format, latest.odometerKm)
      : formatOdometerInput(format, vehicle.odometerKm, 0),
    isFullTank: true,
    hasMissedFill: false,
  };
}
