import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { CreateFleetScreen } from './CreateFleetScreen';

export type FleetsRoutes = {
  CreateFleet: undefined;
};

export const fleetsRoutes: RouteDefinitions<FleetsRoutes> = {
  CreateFleet: {
    path: 'fleets/new',
    access: 'signedIn',
    component: CreateFleetScreen,
  },
};
