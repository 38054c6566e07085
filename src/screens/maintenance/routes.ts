import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type MaintenanceRoutes = {
  Maintenance: { vehicleId: string };
  MaintenancePlan: { vehicleId: string; planId?: string };
};

export const maintenanceRoutes: RouteDefinitions<MaintenanceRoutes> = {
  Maintenance: {
    path: 'vehicles/:vehicleId/maintenance',
    access: 'fleet',
    component: lazyScreen(
      () => import('./MaintenanceScreen'),
      'MaintenanceScreen',
    ),
  },
  MaintenancePlan: {
    path: 'vehicles/:vehicleId/maintenance/plan',
    access: 'owner',
    component: lazyScreen(() => import('./PlanScreen'), 'PlanScreen'),
  },
};
