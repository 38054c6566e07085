import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type FuelRoutes = {
  FuelLog: { vehicleId: string };
  FuelEntry: { vehicleId: string; entryId?: string };
};

export const fuelRoutes: RouteDefinitions<FuelRoutes> = {
  FuelLog: {
    path: 'vehicles/:vehicleId/fuel',
    access: 'fleet',
    component: lazyScreen(() => import('./FuelLogScreen'), 'FuelLogScreen'),
  },
  FuelEntry: {
    path: 'vehicles/:vehicleId/fuel/entry',
    access: 'fleet',
    component: lazyScreen(() => import('./FuelEntryScreen'), 'FuelEntryScreen'),
  },
};
