import { t } from 'i18next';
import type { Plan } from '../../api/offlineQueue';
import type { Format } from '../../utils/format';
import type { Progress } from './progress';

export function describeInterval(
  { everyKm, everyDays }: Pick<Plan, 'everyKm' | 'everyDays'>,
  format: Format,
): string {
  const distance = everyKm === null ? '' : format.odometer.format(everyKm).text;
  const days = everyDays === null ? '' : t('time.days', { count: everyDays });
  return distance && days
    ? t('maintenance.everyEither', { distance, days })
    : t('maintenance.every', { interval: distance || days });
}

/** Returns the translation key that suits the progress, and the remainder as text. */
export function describeRemainder(
  { unit, remainder }: Progress,
  format: Format,
) {
  const size = Math.abs(remainder);
  if (unit === 'days' && size === 0) {
    return { key: 'dueToday', remainder: '' } as const;
  }
  if (unit === 'km' && Math.round(format.odometer.toDisplay(size)) === 0) {
    return { key: 'dueNow', remainder: '' } as const;
  }
  return {
    key: remainder < 0 ? 'overdueBy' : 'dueIn',
    remainder:
      unit === 'km'
        ? format.odometer.format(size).text
        : t('time.days', { count: size }),
  } as const;
}
