import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type MembersRoutes = {
  Members: undefined;
  InviteMember: undefined;
};

export const membersRoutes: RouteDefinitions<MembersRoutes> = {
  Members: {
    path: 'members',
    access: 'fleet',
    component: lazyScreen(() => import('./MembersScreen'), 'MembersScreen'),
  },
  InviteMember: {
    path: 'members/invite',
    access: 'owner',
    component: lazyScreen(
      () => import('./InviteMemberScreen'),
      'InviteMemberScreen',
    ),
  },
};
