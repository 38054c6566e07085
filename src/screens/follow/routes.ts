import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type FollowRoutes = {
  Follow: { vehicleId: string };
};

export const followRoutes: RouteDefinitions<FollowRoutes> = {
  Follow: {
    path: 'vehicles/:vehicleId/follow',
    access: 'fleet',
    component: lazyScreen(() => import('./FollowScreen'), 'FollowScreen'),
  },
};
