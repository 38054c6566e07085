import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type NotificationsRoutes = {
  NotificationSettings: undefined;
};

export const notificationsRoutes: RouteDefinitions<NotificationsRoutes> = {
  NotificationSettings: {
    path: 'settings/notifications',
    access: 'fleet',
    component: lazyScreen(
      () => import('./NotificationSettingsScreen'),
      'NotificationSettingsScreen',
    ),
  },
};
