import { t } from 'i18next';
import type { Geofence } from '../../api/geofences';
import type { Format } from '../../utils/format';
import { getShape } from './shape';

const METRES_PER_FOOT = 0.3048;
// Below these, a radius reads better in metres or feet than as a fraction.
const SHORT_RADIUS_LIMITS_M = { km: 1000, mi: 805 };

export function formatRadius(format: Format, radiusM: number): string {
  const unit = format.units.distance;
  if (radiusM >= SHORT_RADIUS_LIMITS_M[unit]) {
    return format.distance.format(radiusM / 1000).text;
  }
  return unit === 'km'
    ? t('geofences.metres', { value: format.number(radiusM) })
    : t('geofences.feet', {
        value: format.number(Math.round(radiusM / METRES_PER_FOOT / 10) * 10),
      });
}

export function describeSize(format: Format, geofence: Geofence): string {
  const { kind, radiusM, corners } = getShape(geofence);
  return kind === 'circle'
    ? t('geofences.radiusSummary', { radius: formatRadius(format, radiusM) })
    : t('geofences.cornerCount', { count: corners.length });
}

export function describeVehicles({
  appliesToAllVehicles,
  vehicleIds,
}: Geofence): string {
  return appliesToAllVehicles
    ? t('vehiclePicker.all')
    : t('geofences.vehicleCount', { count: vehicleIds.length });
}

export function describeAlerts({
  alertOnEnter,
  alertOnExit,
}: Geofence): string {
  if (alertOnEnter) {
    return t(alertOnExit ? 'geofences.alerts.both' : 'geofences.alerts.enter');
  }
  return t(alertOnExit ? 'geofences.alerts.exit' : 'geofences.alerts.none');
}
