import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { AddGeofenceScreen, GeofenceScreen } from './GeofenceScreen';
import { GeofencesScreen } from './GeofencesScreen';

export type GeofencesRoutes = {
  Geofences: undefined;
  AddGeofence: undefined;
  Geofence: { geofenceId: string };
};

export const geofencesRoutes: RouteDefinitions<GeofencesRoutes> = {
  Geofences: { path: 'geofences', access: 'fleet', component: GeofencesScreen },
  AddGeofence: {
    path: 'geofences/new',
    access: 'owner',
    component: AddGeofenceScreen,
  },
  Geofence: {
    path: 'geofences/:geofenceId',
    access: 'fleet',
    component: GeofenceScreen,
  },
};
