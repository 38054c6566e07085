export type MembersRoutes = {
  Members: undefined;
};

export const membersRoutes = {};
