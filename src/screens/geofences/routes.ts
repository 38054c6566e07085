export type GeofencesRoutes = {
  Geofences: undefined;
};

export const geofencesRoutes = {};
