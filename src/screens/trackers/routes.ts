export type TrackersRoutes = {
  ConnectTracker: { vehicleId: string };
};

export const trackersRoutes = {};
