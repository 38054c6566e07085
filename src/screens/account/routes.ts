import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type AccountRoutes = {
  Account: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: RouteDefinitions<AccountRoutes> = {
  Account: {
    path: 'account',
    access: 'signedIn',
    component: lazyScreen(() => import('./AccountScreen'), 'AccountScreen'),
  },
  VerifyEmail: {
    path: 'verify-email',
    access: 'signedIn',
    component: lazyScreen(
      () => import('./VerifyEmailScreen'),
      'VerifyEmailScreen',
    ),
  },
  ChangePassword: {
    path: 'account/password',
    access: 'signedIn',
    component: lazyScreen(
      () => import('./ChangePasswordScreen'),
      'ChangePasswordScreen',
    ),
  },
  DeleteAccount: {
    path: 'account/delete',
    access: 'signedIn',
    component: lazyScreen(
      () => import('./DeleteAccountScreen'),
      'DeleteAccountScreen',
    ),
  },
};
