/** The server's due rules, applied here to the live odometer and to plans edited offline. */
import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { Plan } from '../../api/offlineQueue';
import type { Schemas } from '../../api/types';

export type PlanStatus = Schemas['MaintenancePlan']['status'];

const DUE_SOON_REMAINDERS = { km: 500, days: 7 };
const STATUSES_BY_URGENCY: PlanStatus[] = ['ok', 'due_soon', 'overdue'];

/** Progress toward one of a plan's limits. */
export interface Progress {
  unit: 'km' | 'days';
  /** Negative once the limit is passed. */
  remainder: number;
  usedRatio: number;
  status: PlanStatus;
}

function measureLimit(
  unit: Progress['unit'],
  interval: number | null,
  used: number,
): Progress[] {
  if (interval === null) {
    return [];
  }
  // Values converted from miles are inexact, so distances are compared in whole metres.
  const remainder = Math.round((interval - used) * 1000) / 1000;
  const dueStatus = remainder < 0 ? 'overdue' : 'due_soon';
  const status = remainder > DUE_SOON_REMAINDERS[unit] ? 'ok' : dueStatus;
  return [{ unit, remainder, usedRatio: used / interval, status }];
}

/** Sorts the more urgent first. */
function compareUrgency(a: Progress, b: Progress): number {
  return (
    STATUSES_BY_URGENCY.indexOf(b.status) -
      STATUSES_BY_URGENCY.indexOf(a.status) || b.usedRatio - a.usedRatio
  );
}

/** Returns the progress toward the more urgent of the plan's limits. */
export function measureProgress(
  plan: Plan,
  odometerKm: number,
  today: string,
): Progress {
  const elapsedDays = differenceInCalendarDays(
    parseISO(today),
    parseISO(plan.lastDoneAt),
  );
  return [
    ...measureLimit('km', plan.everyKm, odometerKm - plan.lastDoneKm),
    ...measureLimit('days', plan.everyDays, elapsedDays),
  ].reduce((a, b) => (compareUrgency(a, b) <= 0 ? a : b));
}

export function sortByUrgency<PlanType extends Plan>(
  plans: PlanType[],
  odometerKm: number,
  today: string,
) {
  return plans
    .map(plan => ({ plan, progress: measureProgress(plan, odometerKm, today) }))
    .sort(
      (a, b) =>
        compareUrgency(a.progress, b.progress) ||
        a.plan.title.localeCompare(b.plan.title),
    );
}
