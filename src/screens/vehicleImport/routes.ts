import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { VehicleImportScreen } from './VehicleImportScreen';

export type VehicleImportRoutes = {
  VehicleImport: undefined;
};

export const vehicleImportRoutes: RouteDefinitions<VehicleImportRoutes> = {
  VehicleImport: {
    path: 'vehicles/import',
    access: 'owner',
    component: VehicleImportScreen,
  },
};
