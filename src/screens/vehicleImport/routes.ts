import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type VehicleImportRoutes = {
  VehicleImport: undefined;
};

export const vehicleImportRoutes: RouteDefinitions<VehicleImportRoutes> = {
  VehicleImport: {
    path: 'vehicles/import',
    access: 'owner',
    component: lazyScreen(
      () => import('./VehicleImportScreen'),
      'VehicleImportScreen',
    ),
  },
};
