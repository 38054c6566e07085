import type { AlertType } from '../../api/alerts';
import type { IconName } from '../../components';
import type { ColorName } from '../../theme';

export const ALERT_APPEARANCE = {
  overspeed: { icon: 'gauge-high', color: 'overspeed' },
  unauthorized_use: { icon: 'key', color: 'unauthorizedUse' },
  geofence_enter: { icon: 'right-to-bracket', color: 'geofenceEnter' },
  geofence_exit: { icon: 'right-from-bracket', color: 'geofenceExit' },
  device_offline: { icon: 'plug-circle-xmark', color: 'deviceOffline' },
  maintenance_due: { icon: 'wrench', color: 'maintenanceDue' },
} satisfies Record<AlertType, { icon: IconName; color: ColorName }>;

export const ALERT_TYPES = Object.keys(ALERT_APPEARANCE) as AlertType[];
