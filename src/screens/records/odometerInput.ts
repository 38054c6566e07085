import * as z from 'zod/mini';
import type { Format } from '../../utils/format';
import { createNumberSchema } from '../../utils/forms';

const MAX_ODOMETER_KM = 10_000_000;

/** Reads an odometer in the user's unit, and gives km. */
export function createOdometerSchema(format: Format) {
  const { toDisplay, toStored } = format.odometer;
  const range = { min: 0, max: Math.floor(toDisplay(MAX_ODOMETER_KM)) };
  return z.pipe(createNumberSchema(format, range), z.transform(toStored));
}

export function formatOdometerInput(
  format: Format,
  odometerKm: number,
  maxDigits?: number,
): string {
  return format.numberInput(format.odometer.toDisplay(odometerKm), maxDigits);
}
