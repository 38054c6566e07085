import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsRoutes> = {
  Settings: { path: 'settings', access: 'fleet', component: SettingsScreen },
};
