import type { AlertFilter } from '../../api/alerts';
import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type AlertsTabParams = AlertFilter & { status?: 'unacknowledged' };

export type AlertsRoutes = {
  Alert: { alertId: string };
};

export const alertsRoutes: RouteDefinitions<AlertsRoutes> = {
  Alert: {
    path: 'alerts/:alertId',
    access: 'fleet',
    component: lazyScreen(() => import('./AlertScreen'), 'AlertScreen'),
  },
};
