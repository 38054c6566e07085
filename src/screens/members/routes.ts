import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { InviteMemberScreen } from './InviteMemberScreen';
import { MembersScreen } from './MembersScreen';

export type MembersRoutes = {
  Members: undefined;
  InviteMember: undefined;
};

export const membersRoutes: RouteDefinitions<MembersRoutes> = {
  Members: { path: 'members', access: 'fleet', component: MembersScreen },
  InviteMember: {
    path: 'members/invite',
    access: 'owner',
    component: InviteMemberScreen,
  },
};
