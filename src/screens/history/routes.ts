import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type HistoryRoutes = {
  /** `from` and `to` are inclusive local dates. The default is today. */
  History: { vehicleId: string; from?: string; to?: string };
};

export const historyRoutes: RouteDefinitions<HistoryRoutes> = {
  History: {
    path: 'vehicles/:vehicleId/history',
    access: 'fleet',
    component: lazyScreen(() => import('./HistoryScreen'), 'HistoryScreen'),
  },
};
