import { t } from 'i18next';
import type { Alert } from '../../api/alerts';
import type { Format } from '../../utils/format';

const SEPARATOR = ' · ';

function getTitleKey({ type, trigger, maintenance }: Alert) {
  if (type === 'unauthorized_use') {
    return trigger ?? 'ignition';
  }
  return type === 'maintenance_due'
    ? (maintenance?.status ?? 'due_soon')
    : type;
}

/** `isShort` leaves out the vehicle, for a screen that already names it. */
export function getAlertTitle(alert: Alert, format: Format, isShort = false) {
  const group = isShort ? 'shortTitles' : 'titles';
  return t(`alerts.${group}.${getTitleKey(alert)}`, {
    vehicle: alert.vehicleName,
    speed: format.speed.format(alert.value ?? 0).text,
    geofence: alert.geofenceName,
    plan: alert.maintenance?.title,
  });
}

/** Names the passed limits of an overdue plan, or every remainder of one that is due soon. */
export function describeDue(
  { remainingKm, remainingDays }: NonNullable<Alert['maintenance']>,
  format: Format,
): string {
  const remainders = [
    remainingKm !== null && {
      isPassed: remainingKm < 0,
      text: format.odometer.format(Math.abs(remainingKm)).text,
    },
    remainingDays !== null && {
      isPassed: remainingDays < 0,
      text: t('time.days', { count: Math.abs(remainingDays) }),
    },
  ].filter(remainder => remainder !== false);
  const passed = remainders.filter(({ isPassed }) => isPassed);
  if (passed.length > 0) {
    const [first, second] = passed.map(({ text }) => text);
    const key = second ? 'overdueByBoth' : 'overdueBy';
    return t(`alerts.facts.${key}`, { first, second });
  }
  if (remainingDays === 0) {
    return t('alerts.facts.dueToday');
  }
  const [first, second] = remainders.map(({ text }) => text);
  const key = second ? 'dueInEither' : 'dueIn';
  return t(`alerts.facts.${key}`, { first, second });
}

export function describeResolution(
  { ts, resolvedAt }: Alert,
  format: Format,
): string | undefined {
  if (resolvedAt) {
    const seconds = Math.max(0, Date.parse(resolvedAt) - Date.parse(ts)) / 1000;
    return t('alerts.facts.backOnline', { duration: format.duration(seconds) });
  }
}

/** The line under the title. */
export function describeAlert(
  alert: Alert,
  format: Format,
  isShort = false,
): string {
  const { address, speedLimitKmh, allowedSchedule, maintenance } = alert;
  if (speedLimitKmh !== null) {
    const limit = format.speed.format(speedLimitKmh).text;
    return isShort
      ? [t('alerts.facts.limit', { limit }), address]
          .filter(Boolean)
          .join(SEPARATOR)
      : t('alerts.facts.overspeed', { limit });
  }
  if (allowedSchedule) {
    return t('alerts.facts.allowed', {
      schedule: format.schedule(allowedSchedule),
    });
  }
  if (maintenance) {
    return describeDue(maintenance, format);
  }
  const typeName = t(`alerts.types.${alert.type}`);
  if (alert.type === 'device_offline') {
    return (
      describeResolution(alert, format) ??
      (address ? t('alerts.facts.lastSeen', { address }) : typeName)
    );
  }
  // Inside a small geofence, the address is that geofence's name.
  return address && address !== alert.geofenceName ? address : typeName;
}

export function describeAcknowledgement(alert: Alert, userId: string): string {
  if (alert.acknowledgedBy === userId) {
    return t('alerts.acknowledgedByYou');
  }
  return alert.acknowledgedByName
    ? t('alerts.acknowledgedBy', { name: alert.acknowledgedByName })
    : t('alerts.acknowledgedByFormerMember');
}
