import { TZDate } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, isWeekend, set } from 'date-fns';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Schemas } from '../../client/api';
import { FLEET, type Shift } from '../catalog';

/** Epoch milliseconds. The vehicle heads home after the first stop that ends past `end`. */
export type WorkPeriod = { start: number; end: number };

const SHIFT_HOURS = 12;
const WEEKDAY_START_HOUR = 8;
const WEEKDAY_HOURS = 9;
const AFTER_HOURS_INTERVAL_DAYS = 5;
const AFTER_HOURS_START = { hours: 2, minutes: 37 };
const OFFLINE_SHIFT = -5;
const OFFLINE_MINUTES_AT_CREATION = 42;

function getStartHour(
  shift: Exclude<Shift, 'weekdays'>,
  fleetCreatedAt: number,
): number {
  const creationHour = new TZDate(fleetCreatedAt, FLEET.timeZone).getHours();
  return (
    (creationHour + (shift === 'offline' ? OFFLINE_SHIFT : shift) + 24) % 24
  );
}

function formatHour(hour: number): string {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

export function getAllowedSchedule(
  shift: Shift,
  fleetCreatedAt: number,
): Schemas['AllowedScheduleRequest'] {
  if (shift === 'weekdays') {
    return { days: [1, 2, 3, 4, 5], start: '07:00', end: '19:00' };
  }
  const startHour = getStartHour(shift, fleetCreatedAt);
  const endHour = startHour + SHIFT_HOURS + 2;
  return {
    days: [1, 2, 3, 4, 5, 6, 7],
    start: formatHour(startHour),
    end: formatHour(endHour),
    endsNextDay: endHour >= 24,
  };
}

/** Returns when the vehicle's tracker stops reporting. */
export function getLastReportTime(
  shift: Shift,
  fleetCreatedAt: number,
): number {
  return shift === 'offline'
    ? fleetCreatedAt - OFFLINE_MINUTES_AT_CREATION * millisecondsInMinute
    : Infinity;
}

function getWorkPeriods(
  shift: Shift,
  fleetCreatedAt: number,
  day: TZDate,
): WorkPeriod[] {
  function createPeriod(
    timeOfDay: { hours: number; minutes?: number },
    hourCount: number,
  ) {
    const start = set(day, {
      minutes: 0,
      seconds: 0,
      milliseconds: 0,
      ...timeOfDay,
    }).getTime();
    return { start, end: start + hourCount * millisecondsInHour };
  }

  if (shift !== 'weekdays') {
    return [
      createPeriod({ hours: getStartHour(shift, fleetCreatedAt) }, SHIFT_HOURS),
    ];
  }
  const dayIndex = differenceInCalendarDays(day, fleetCreatedAt);
  return [
    ...(dayIndex % AFTER_HOURS_INTERVAL_DAYS === 0
      ? [createPeriod(AFTER_HOURS_START, 0)]
      : []),
    ...(isWeekend(day)
      ? []
      : [createPeriod({ hours: WEEKDAY_START_HOUR }, WEEKDAY_HOURS)]),
  ];
}

/** Yields every period in order, from one that starts before `fromTime`. */
export function* generateWorkPeriods(
  shift: Shift,
  fleetCreatedAt: number,
  fromTime: number,
): Generator<WorkPeriod, never> {
  const lookbackDays = shift === 'weekdays' ? 3 : 1;
  let day = addDays(new TZDate(fromTime, FLEET.timeZone), -lookbackDays);
  while (true) {
    yield* getWorkPeriods(shift, fleetCreatedAt, day);
    day = addDays(day, 1);
  }
}
