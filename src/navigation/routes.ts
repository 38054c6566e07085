import type { NavigatorScreenParams } from '@react-navigation/native';
import { type AccountRoutes, accountRoutes } from '../screens/account/routes';
import {
  type AlertsRoutes,
  alertsRoutes,
  type AlertsTabParams,
} from '../screens/alerts/routes';
import { type AuthRoutes, authRoutes } from '../screens/auth/routes';
import { type FleetsRoutes, fleetsRoutes } from '../screens/fleets/routes';
import { type FollowRoutes, followRoutes } from '../screens/follow/routes';
import { type FuelRoutes, fuelRoutes } from '../screens/fuel/routes';
import {
  type GeofencesRoutes,
  geofencesRoutes,
} from '../screens/geofences/routes';
import { type HistoryRoutes, historyRoutes } from '../screens/history/routes';
import {
  type MaintenanceRoutes,
  maintenanceRoutes,
} from '../screens/maintenance/routes';
import { type MembersRoutes, membersRoutes } from '../screens/members/routes';
import {
  type NotificationsRoutes,
  notificationsRoutes,
} from '../screens/notifications/routes';
import { type OfflineRoutes, offlineRoutes } from '../screens/offline/routes';
import {
  type SettingsRoutes,
  settingsRoutes,
} from '../screens/settings/routes';
import { type SupportRoutes, supportRoutes } from '../screens/support/routes';
import {
  type TrackersRoutes,
  trackersRoutes,
} from '../screens/trackers/routes';
import {
  type VehicleImportRoutes,
  vehicleImportRoutes,
} from '../screens/vehicleImport/routes';
import {
  type VehiclesRoutes,
  vehiclesRoutes,
} from '../screens/vehicles/routes';

export type TabParams = {
  Map: undefined;
  Vehicles: undefined;
  Alerts: AlertsTabParams | undefined;
  Reports: undefined;
  More: undefined;
};

export type RootParams = {
  Loading: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthRoutes &
  FleetsRoutes &
  MembersRoutes &
  AccountRoutes &
  SettingsRoutes &
  SupportRoutes &
  VehiclesRoutes &
  TrackersRoutes &
  VehicleImportRoutes &
  HistoryRoutes &
  FollowRoutes &
  AlertsRoutes &
  NotificationsRoutes &
  GeofencesRoutes &
  MaintenanceRoutes &
  FuelRoutes &
  OfflineRoutes;

/** When no open route remains accessible, the app goes to the tabs or the first one that is. */
export const routeDefinitions = {
  ...authRoutes,
  ...fleetsRoutes,
  ...membersRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...supportRoutes,
  ...vehiclesRoutes,
  ...trackersRoutes,
  ...vehicleImportRoutes,
  ...historyRoutes,
  ...followRoutes,
  ...alertsRoutes,
  ...notificationsRoutes,
  ...geofencesRoutes,
  ...maintenanceRoutes,
  ...fuelRoutes,
  ...offlineRoutes,
};

/** The tab beneath a route that a link opens. The default is Map. */
export const routesByTab: Partial<Record<keyof TabParams, object>> = {
  Vehicles: {
    ...vehiclesRoutes,
    ...trackersRoutes,
    ...vehicleImportRoutes,
    ...historyRoutes,
    ...followRoutes,
    ...maintenanceRoutes,
    ...fuelRoutes,
  },
  Alerts: alertsRoutes,
  More: {
    ...fleetsRoutes,
    ...membersRoutes,
    ...accountRoutes,
    ...settingsRoutes,
    ...supportRoutes,
    ...notificationsRoutes,
    ...geofencesRoutes,
    ...offlineRoutes,
  },
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing API
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootParams {}
  }
}
