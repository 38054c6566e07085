import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type TrackersRoutes = {
  ConnectTracker: { vehicleId: string };
};

export const trackersRoutes: RouteDefinitions<TrackersRoutes> = {
  ConnectTracker: {
    path: 'vehicles/:vehicleId/tracker',
    access: 'owner',
    component: lazyScreen(
      () => import('./ConnectTrackerScreen'),
      'ConnectTrackerScreen',
    ),
  },
};
