export type MaintenanceRoutes = {
  Maintenance: { vehicleId: string };
};

export const maintenanceRoutes = {};
