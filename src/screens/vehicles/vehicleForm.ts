import { t } from 'i18next';
import * as z from 'zod/mini';
import type { Schedule, Vehicle } from '../../api/types';
import type { VehicleSettings } from '../../api/vehicles';
import type { Format } from '../../utils/format';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
} from '../../utils/forms';

export const FUEL_TYPES = ['petrol', 'diesel', 'electric', 'other'] as const;

const SPEED_LIMIT_RANGE_KMH = { min: 10, max: 250 };
const MAX_ODOMETER_KM = 10_000_000;
const DEFAULT_SPEED_LIMITS = { km: 120, mi: 75 };
const DEFAULT_SCHEDULE: Schedule = {
  days: [1, 2, 3, 4, 5],
  start: '08:00',
  end: '18:00',
  endsNextDay: false,
};

export function createVehicleSchema(format: Format) {
  return z
    .object({
      name: createTextSchema(60),
      plate: createTextSchema(15),
      deviceId: createTextSchema(64),
      fuelType: z.enum(FUEL_TYPES),
      speedLimit: createNumberSchema(format, {
        min: Math.ceil(format.speed.toDisplay(SPEED_LIMIT_RANGE_KMH.min)),
        max: Math.floor(format.speed.toDisplay(SPEED_LIMIT_RANGE_KMH.max)),
      }),
      odometer: createOptionalNumberSchema(format, {
        min: 0,
        max: Math.floor(format.odometer.toDisplay(MAX_ODOMETER_KM)),
      }),
      hasSchedule: z.boolean(),
      allowedSchedule: z.object({
        days: z.array(z.number()),
        start: z.string(),
        end: z.string(),
        endsNextDay: z.boolean(),
      }),
    })
    .check(
      z.refine(
        values => !values.hasSchedule || values.allowedSchedule.days.length > 0,
        {
          path: ['allowedSchedule', 'days'],
          error: t('vehicles.form.daysRequired'),
        },
      ),
    );
}

export type VehicleFormInput = z.input<ReturnType<typeof createVehicleSchema>>;
export type VehicleFormOutput = z.output<
  ReturnType<typeof createVehicleSchema>
>;

export function getDefaultValues(
  format: Format,
  vehicle?: Vehicle,
): VehicleFormInput {
  const speedLimit = vehicle
    ? format.speed.toDisplay(vehicle.speedLimitKmh)
    : DEFAULT_SPEED_LIMITS[format.units.distance];
  return {
    name: vehicle?.name ?? '',
    plate: vehicle?.plate ?? '',
    deviceId: vehicle?.deviceId ?? '',
    fuelType: vehicle?.fuelType ?? 'petrol',
    speedLimit: format.numberInput(speedLimit, 1),
    odometer: vehicle
      ? format.numberInput(format.odometer.toDisplay(vehicle.odometerKm), 1)
      : '',
    hasSchedule: !!vehicle?.allowedSchedule,
    allowedSchedule: vehicle?.allowedSchedule ?? DEFAULT_SCHEDULE,
  };
}

/** An untouched number is not converted back: that would round the limit and reset the odometer. */
export function toVehicleSettings(
  format: Format,
  {
    speedLimit,
    odometer,
    hasSchedule,
    allowedSchedule,
    ...fields
  }: VehicleFormOutput,
  dirtyFields: { speedLimit?: boolean; odometer?: boolean },
  vehicle?: Vehicle,
): VehicleSettings {
  return {
    ...fields,
    speedLimitKmh:
      vehicle && !dirtyFields.speedLimit
        ? vehicle.speedLimitKmh
        : format.speed.toStored(speedLimit),
    odometerKm:
      dirtyFields.odometer && odometer !== null
        ? format.odometer.toStored(odometer)
        : undefined,
    allowedSchedule: hasSchedule ? allowedSchedule : null,
  };
}
