export type FollowRoutes = {
  Follow: { vehicleId: string };
};

export const followRoutes = {};
