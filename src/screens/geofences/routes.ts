import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type GeofencesRoutes = {
  Geofences: undefined;
  AddGeofence: undefined;
  Geofence: { geofenceId: string };
};

export const geofencesRoutes: RouteDefinitions<GeofencesRoutes> = {
  Geofences: {
    path: 'geofences',
    access: 'fleet',
    component: lazyScreen(() => import('./GeofencesScreen'), 'GeofencesScreen'),
  },
  AddGeofence: {
    path: 'geofences/new',
    access: 'owner',
    component: lazyScreen(
      () => import('./GeofenceScreen'),
      'AddGeofenceScreen',
    ),
  },
  Geofence: {
    path: 'geofences/:geofenceId',
    access: 'fleet',
    component: lazyScreen(() => import('./GeofenceScreen'), 'GeofenceScreen'),
  },
};
