export type FuelRoutes = {
  FuelLog: { vehicleId: string };
  FuelEntry: { vehicleId: string; entryId?: string };
};

export const fuelRoutes = {};
