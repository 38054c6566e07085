import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { VehicleDetailScreen } from './VehicleDetailScreen';
import { AddVehicleScreen, EditVehicleScreen } from './VehicleFormScreen';

export type VehiclesRoutes = {
  AddVehicle: undefined;
  EditVehicle: { vehicleId: string };
  Vehicle: { vehicleId: string };
};

export const vehiclesRoutes: RouteDefinitions<VehiclesRoutes> = {
  AddVehicle: {
    path: 'vehicles/new',
    access: 'owner',
    component: AddVehicleScreen,
  },
  EditVehicle: {
    path: 'vehicles/:vehicleId/edit',
    access: 'owner',
    component: EditVehicleScreen,
  },
  Vehicle: {
    path: 'vehicles/:vehicleId',
    access: 'fleet',
    component: VehicleDetailScreen,
  },
};
