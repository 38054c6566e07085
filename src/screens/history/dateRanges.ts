import * as z from 'zod/mini';
import { MAX_HISTORY_DAYS } from '../../api/history';
import { countDays, shiftDate, type DateRange } from '../../utils/calendar';

export function getLastDays(dayCount: number, lastDate: string): DateRange {
  return { from: shiftDate(lastDate, 1 - dayCount), to: lastDate };
}

/** Moves `range` by its own length, ending no later than `today`. */
export function stepRange(
  range: DateRange,
  direction: 1 | -1,
  today: string,
): DateRange {
  const dayCount = countDays(range);
  const lastDate = shiftDate(range.to, direction * dayCount);
  return getLastDays(dayCount, lastDate < today ? lastDate : today);
}

const rangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

/** Reads a link's dates. A range that is absent or invalid becomes `today`. */
export function parseRange(
  params: Partial<DateRange>,
  today: string,
): DateRange {
  const range = rangeSchema.safeParse({
    from: params.from,
    to: params.to ?? params.from,
  }).data;
  const dayCount = range ? countDays(range) : 0;
  return range && dayCount >= 1 && dayCount <= MAX_HISTORY_DAYS
    ? range
    : getLastDays(1, today);
}
