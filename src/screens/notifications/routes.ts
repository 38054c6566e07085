import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationsRoutes = {
  NotificationSettings: undefined;
};

export const notificationsRoutes: RouteDefinitions<NotificationsRoutes> = {
  NotificationSettings: {
    path: 'settings/notifications',
    access: 'fleet',
    component: NotificationSettingsScreen,
  },
};
