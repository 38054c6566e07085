import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { ConnectTrackerScreen } from './ConnectTrackerScreen';

export type TrackersRoutes = {
  ConnectTracker: { vehicleId: string };
};

export const trackersRoutes: RouteDefinitions<TrackersRoutes> = {
  ConnectTracker: {
    path: 'vehicles/:vehicleId/tracker',
    access: 'owner',
    component: ConnectTrackerScreen,
  },
};
