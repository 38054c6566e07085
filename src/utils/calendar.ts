/** Calendar dates as YYYY-MM-DD strings, which sort and compare as text. */
import { TZDate } from '@date-fns/tz';
import {
  addDays,
  differenceInCalendarDays,
  lightFormat,
  parseISO,
} from 'date-fns';

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getCalendarDate(
  instant: string | number,
  timeZone: string,
): string {
  return toCalendarDate(new TZDate(new Date(instant), timeZone));
}

export function shiftDate(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

/** Returns the instant at which `date` begins in `timeZone`, in ISO 8601 UTC. */
export function getStartOfDate(date: string, timeZone: string): string {
  const day = parseISO(date);
  const start = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    timeZone,
  );
  return new Date(start.getTime()).toISOString();
}
