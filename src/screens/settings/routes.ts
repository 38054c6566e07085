import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsRoutes> = {
  Settings: {
    path: 'settings',
    access: 'fleet',
    component: lazyScreen(() => import('./SettingsScreen'), 'SettingsScreen'),
  },
};
