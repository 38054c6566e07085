export type AccountRoutes = {
  Account: undefined;
};

export const accountRoutes = {};
