import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { MaintenanceScreen } from './MaintenanceScreen';
import { PlanScreen } from './PlanScreen';

export type MaintenanceRoutes = {
  Maintenance: { vehicleId: string };
  MaintenancePlan: { vehicleId: string; planId?: string };
};

export const maintenanceRoutes: RouteDefinitions<MaintenanceRoutes> = {
  Maintenance: {
    path: 'vehicles/:vehicleId/maintenance',
    access: 'fleet',
    component: MaintenanceScreen,
  },
  MaintenancePlan: {
    path: 'vehicles/:vehicleId/maintenance/plan',
    access: 'owner',
    component: PlanScreen,
  },
};
