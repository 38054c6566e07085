import type { AlertFilter } from '../../api/alerts';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { AlertScreen } from './AlertScreen';

export type AlertsTabParams = AlertFilter & { status?: 'unacknowledged' };

export type AlertsRoutes = {
  Alert: { alertId: string };
};

export const alertsRoutes: RouteDefinitions<AlertsRoutes> = {
  Alert: { path: 'alerts/:alertId', access: 'fleet', component: AlertScreen },
};
