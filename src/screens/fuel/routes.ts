import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { FuelEntryScreen } from './FuelEntryScreen';
import { FuelLogScreen } from './FuelLogScreen';

export type FuelRoutes = {
  FuelLog: { vehicleId: string };
  FuelEntry: { vehicleId: string; entryId?: string };
};

export const fuelRoutes: RouteDefinitions<FuelRoutes> = {
  FuelLog: {
    path: 'vehicles/:vehicleId/fuel',
    access: 'fleet',
    component: FuelLogScreen,
  },
  FuelEntry: {
    path: 'vehicles/:vehicleId/fuel/entry',
    access: 'fleet',
    component: FuelEntryScreen,
  },
};
