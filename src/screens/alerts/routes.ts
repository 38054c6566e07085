export type AlertsRoutes = {
  Alert: { alertId: string };
};

export const alertsRoutes = {};
