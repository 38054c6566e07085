import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { FollowScreen } from './FollowScreen';

export type FollowRoutes = {
  Follow: { vehicleId: string };
};

export const followRoutes: RouteDefinitions<FollowRoutes> = {
  Follow: {
    path: 'vehicles/:vehicleId/follow',
    access: 'fleet',
    component: FollowScreen,
  },
};
