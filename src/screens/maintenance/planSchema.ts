import { t } from 'i18next';
import * as z from 'zod/mini';
import type { Plan } from '../../api/offlineQueue';
import type { Format } from '../../utils/format';
import {
  createOptionalNumberSchema,
  createTextSchema,
} from '../../utils/forms';
import {
  createOdometerSchema,
  formatOdometerInput,
} from '../records/odometerInput';

const MAX_TITLE_LENGTH = 60;
const MAX_INTERVAL_KM = 1_000_000;
const MAX_INTERVAL_DAYS = 3_650;

/** Converts the form's text to the stored units. Its keys are the API's. */
export function createPlanSchema(format: Format) {
  const { toDisplay, toStored } = format.odometer;
  return z
    .object({
      title: createTextSchema(MAX_TITLE_LENGTH),
      everyKm: z.pipe(
        createOptionalNumberSchema(format, {
          min: 1,
          max: Math.floor(toDisplay(MAX_INTERVAL_KM)),
        }),
        z.transform(distance => distance && toStored(distance)),
      ),
      everyDays: createOptionalNumberSchema(format, {
        min: 1,
        max: MAX_INTERVAL_DAYS,
      }).check(
        z.refine(
          days => days === null || Number.isInteger(days),
          t('maintenance.plan.wholeDaysError'),
        ),
      ),
      lastDoneAt: z.iso.date(t('validation.required')),
      lastDoneKm: createOdometerSchema(format),
    })
    .check(
      z.refine(plan => plan.everyKm !== null || plan.everyDays !== null, {
        path: ['everyKm'],
        error: t('maintenance.plan.intervalError'),
      }),
    );
}

export function getIntervalInput(
  { everyKm, everyDays }: Pick<Plan, 'everyKm' | 'everyDays'>,
  format: Format,
) {
  return {
    everyKm: everyKm === null ? '' : formatOdometerInput(format, everyKm),
    everyDays: everyDays === null ? '' : String(everyDays),
  };
}
