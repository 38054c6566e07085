import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type FleetsRoutes = {
  CreateFleet: undefined;
  FleetSettings: undefined;
  /** The parameters come from the link in an invitation mail. */
  AcceptInvite: { token?: string; email?: string } | undefined;
};

export const fleetsRoutes: RouteDefinitions<FleetsRoutes> = {
  CreateFleet: {
    path: 'fleets/new',
    access: 'signedIn',
    component: lazyScreen(
      () => import('./CreateFleetScreen'),
      'CreateFleetScreen',
    ),
  },
  FleetSettings: {
    path: 'settings/fleet',
    access: 'owner',
    component: lazyScreen(
      () => import('./FleetSettingsScreen'),
      'FleetSettingsScreen',
    ),
  },
  // It stays open, with its token, while the recipient signs in or signs up.
  AcceptInvite: {
    path: 'invites',
    access: 'anyone',
    component: lazyScreen(
      () => import('./AcceptInviteScreen'),
      'AcceptInviteScreen',
    ),
  },
};
