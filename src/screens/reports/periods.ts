import {
  differenceInCalendarMonths,
  isFirstDayOfMonth,
  isLastDayOfMonth,
  parseISO,
  startOfISOWeek,
  startOfMonth,
  subMonths,
} from 'date-fns';
import { t } from 'i18next';
import {
  countDays,
  type DateRange,
  shiftDate,
  toCalendarDate,
} from '../../utils/calendar';

const DAYS_PER_WEEK = 7;
const MAX_NAMED_DAY_COUNT = 31;

export function getRecentDays(today: string, dayCount: number): DateRange {
  return { from: shiftDate(today, 1 - dayCount), to: today };
}

export function listPresets(
  today: string,
): { label: string; range: DateRange }[] {
  const monday = toCalendarDate(startOfISOWeek(parseISO(today)));
  const getMonthStart = (monthsAgo: number) =>
    toCalendarDate(subMonths(startOfMonth(parseISO(today)), monthsAgo));
  return [
    { label: t('reports.presets.today'), range: getRecentDays(today, 1) },
    {
      label: t('reports.presets.last7Days'),
      range: getRecentDays(today, DAYS_PER_WEEK),
    },
    {
      label: t('reports.presets.lastWeek'),
      range: getRecentDays(shiftDate(monday, -1), DAYS_PER_WEEK),
    },
    { label: t('reports.presets.last30Days'), range: getRecentDays(today, 30) },
    {
      label: t('reports.presets.thisMonth'),
      range: { from: getMonthStart(0), to: today },
    },
    {
      label: t('reports.presets.lastMonth'),
      range: { from: getMonthStart(1), to: shiftDate(getMonthStart(0), -1) },
    },
    {
      label: t('reports.presets.last12Months'),
      range: { from: getMonthStart(11), to: today },
    },
  ];
}

/** Names the period that the server compares with: as many whole months, or else as many days. */
export function describePreviousPeriod(range: DateRange): string {
  const [start, end] = [parseISO(range.from), parseISO(range.to)];
  if (isFirstDayOfMonth(start) && isLastDayOfMonth(end)) {
    return t('reports.previous.months', {
      count: differenceInCalendarMonths(end, start) + 1,
    });
  }
  const count = countDays(range);
  if (count > MAX_NAMED_DAY_COUNT) {
    return t('reports.previous.period');
  }
  return count === DAYS_PER_WEEK
    ? t('reports.previous.week')
    : t('reports.previous.days', { count });
}
