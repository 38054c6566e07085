import type { Vehicle } from '../../api/types';

/** A fix is routinely this late after a gap in coverage, so only more suggests a wrong clock. */
const MAX_CLOCK_LAG_SECONDS = 10 * 60;
const MAX_CLOCK_LEAD_SECONDS = 5 * 60;

export type TrackerStatus =
  | 'waiting'
  | 'noGps'
  | 'connected'
  | 'silent'
  | 'clockAhead'
  | 'clockBehind'
  | NonNullable<Vehicle['lastRejectionCode']>;

/** How far the last fix's own time is ahead of its arrival. Negative if it is behind. */
export function getClockLeadSeconds({
  lastFixAt,
  lastReceivedAt,
}: Vehicle): number {
  return lastFixAt && lastReceivedAt
    ? (Date.parse(lastFixAt) - Date.parse(lastReceivedAt)) / 1000
    : 0;
}

export function getTrackerStatus(vehicle: Vehicle): TrackerStatus {
  const { lastRejectionCode, lastRejectionAt, lastReceivedAt, lastFixAt } =
    vehicle;
  const isRejectionNewest =
    lastRejectionAt &&
    (!lastReceivedAt ||
      Date.parse(lastRejectionAt) > Date.parse(lastReceivedAt));
  if (lastRejectionCode && isRejectionNewest) {
    return lastRejectionCode;
  }
  if (!lastFixAt) {
    return lastReceivedAt ? 'noGps' : 'waiting';
  }
  if (vehicle.state === 'offline') {
    return 'silent';
  }
  const leadSeconds = getClockLeadSeconds(vehicle);
  if (leadSeconds > MAX_CLOCK_LEAD_SECONDS) {
    return 'clockAhead';
  }
  return leadSeconds < -MAX_CLOCK_LAG_SECONDS ? 'clockBehind' : 'connected';
}
