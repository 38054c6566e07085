import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type VehiclesRoutes = {
  AddVehicle: undefined;
  EditVehicle: { vehicleId: string };
  Vehicle: { vehicleId: string };
};

export const vehiclesRoutes: RouteDefinitions<VehiclesRoutes> = {
  AddVehicle: {
    path: 'vehicles/new',
    access: 'owner',
    component: lazyScreen(
      () => import('./VehicleFormScreen'),
      'AddVehicleScreen',
    ),
  },
  EditVehicle: {
    path: 'vehicles/:vehicleId/edit',
    access: 'owner',
    component: lazyScreen(
      () => import('./VehicleFormScreen'),
      'EditVehicleScreen',
    ),
  },
  Vehicle: {
    path: 'vehicles/:vehicleId',
    access: 'fleet',
    component: lazyScreen(
      () => import('./VehicleDetailScreen'),
      'VehicleDetailScreen',
    ),
  },
};
