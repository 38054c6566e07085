export type SupportRoutes = {
  Support: undefined;
};

export const supportRoutes = {};
