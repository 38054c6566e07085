export type HistoryRoutes = {
  History: { vehicleId: string; from?: string; to?: string };
};

export const historyRoutes = {};
