export type VehicleImportRoutes = {
  VehicleImport: undefined;
};

export const vehicleImportRoutes = {};
