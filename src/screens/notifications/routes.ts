export type NotificationsRoutes = {
  NotificationSettings: undefined;
};

export const notificationsRoutes = {};
