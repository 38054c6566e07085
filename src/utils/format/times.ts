import { t } from 'i18next';
import type { Schedule } from '../../api/types';
import { type DateRange, getCalendarDate, shiftDate } from '../calendar';

/** An ISO 8601 time, or milliseconds since the epoch. */
type Instant = string | number;

/** 1 January 2024 is a Monday, so its day of the month is the ISO weekday. */
const getWeekdayDate = (isoWeekday: number): string => `2024-01-0${isoWeekday}`;

export function formatDuration(seconds: number): string {
  const totalMinutes = Math.round(seconds / 60);
  if (seconds > 0 && seconds < 60) {
    return t('time.seconds', { seconds: Math.round(seconds) });
  }
  if (totalMinutes < 60) {
    return t('time.minutes', { minutes: totalMinutes });
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0 || hours >= 100
    ? t('time.hours', { hours })
    : t('time.hoursAndMinutes', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
}

/** The time since `instant` in its largest whole unit. */
function formatElapsed(instant: Instant, nowMs: number): string {
  const seconds = Math.max(
    0,
    Math.floor((nowMs - new Date(instant).getTime()) / 1000),
  );
  if (seconds < 60) {
    return t('time.seconds', { seconds });
  }
  if (seconds < 3_600) {
    return t('time.minutes', { minutes: Math.floor(seconds / 60) });
  }
  return seconds < 86_400
    ? t('time.hours', { hours: Math.floor(seconds / 3_600) })
    : t('time.days', { count: Math.floor(seconds / 86_400) });
}

function formatTimeAgo(instant: Instant, nowMs: number): string {
  return nowMs - new Date(instant).getTime() < 2_000
    ? t('time.now')
    : t('time.ago', { elapsed: formatElapsed(instant, nowMs) });
}

/** Instants are shown in `timeZone`, the fleet's. A `date` is YYYY-MM-DD. */
export function createTimeFormat(
  locale: string,
  timeZone: string,
  uses24HourClock?: boolean,
) {
  function createFormat(
    options: Intl.DateTimeFormatOptions,
  ): (instant: Instant) => string {
    let format: Intl.DateTimeFormat | undefined;
    return instant => {
      format ??= new Intl.DateTimeFormat(locale, {
        timeZone: 'UTC',
        ...options,
      });
      return format.format(new Date(instant));
    };
  }

  const hourCycle =
    uses24HourClock === undefined ? undefined : uses24HourClock ? 'h23' : 'h12';
  const clock = { hour: 'numeric', minute: '2-digit', hourCycle } as const;
  const formatTime = createFormat({ ...clock, timeZone });
  const formatUtcTime = createFormat(clock);
  const formatWeekday = createFormat({ weekday: 'short' });
  const formatLongWeekday = createFormat({ weekday: 'long' });
  const formatMonthDay = createFormat({ month: 'short', day: 'numeric' });
  const formatFullDate = createFormat({
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const formatWeekdayDate = createFormat({
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });

  const getToday = () => getCalendarDate(Date.now(), timeZone);
  const isThisYear = (date: string) =>
    date.slice(0, 4) === getToday().slice(0, 4);
  const formatDate = (date: string) =>
    (isThisYear(date) ? formatMonthDay : formatFullDate)(date);
  const formatTimeOfDay = (time: string) =>
    formatUtcTime(`2024-01-01T${time}:00Z`);

  function formatDay(date: string): string {
    const today = getToday();
    if (date === today || date === shiftDate(today, -1)) {
      return t(date === today ? 'time.today' : 'time.yesterday');
    }
    return (isThisYear(date) ? formatWeekdayDate : formatFullDate)(date);
  }

  function formatDateRange({ from, to }: DateRange): string {
    if (from === to) {
      return formatDay(from);
    }
    return new Intl.DateTimeFormat(locale, {
      timeZone: 'UTC',
      year: isThisYear(from) && isThisYear(to) ? undefined : 'numeric',
      month: 'short',
      day: 'numeric',
    }).formatRange(new Date(from), new Date(to));
  }

  function formatSchedule({ days, start, end }: Schedule): string {
    const names = days.map(day => formatWeekday(getWeekdayDate(day)));
    const isConsecutive =
      days.length > 2 && Math.max(...days) - Math.min(...days) < days.length;
    const dayText = isConsecutive
      ? `${names[0]}–${names.at(-1)}`
      : names.join(', ');
    const hours = `${formatTimeOfDay(start)}–${formatTimeOfDay(end)}`;
    return `${days.length === 7 ? t('time.everyDay') : dayText}, ${hours}`;
  }

  return {
    timeZone,
    getToday,
    /** 9:12 AM */
    time: formatTime,
    /** Today, 9:12 AM */
    dateTime: (instant: Instant) =>
      `${formatDay(getCalendarDate(instant, timeZone))}, ${formatTime(instant)}`,
    /** HH:MM as 6:00 PM */
    timeOfDay: formatTimeOfDay,
    /** Jan 8, with the year unless it is the current one */
    date: formatDate,
    /** Jan 8, never with the year */
    monthDay: formatMonthDay,
    /** Today, Yesterday, or Fri, Jan 8 */
    day: formatDay,
    /** Jan 4 – 10, with the years unless both are the current one */
    dateRange: formatDateRange,
    /** Fri */
    weekday: formatWeekday,
    /** Jan */
    month: createFormat({ month: 'short' }),
    isoWeekday: (day: number) => formatWeekday(getWeekdayDate(day)),
    longIsoWeekday: (day: number) => formatLongWeekday(getWeekdayDate(day)),
    schedule: formatSchedule,
    duration: formatDuration,
    elapsed: formatElapsed,
    timeAgo: formatTimeAgo,
  };
}
