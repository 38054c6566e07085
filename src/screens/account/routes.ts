import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export type AccountRoutes = {
  Account: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: RouteDefinitions<AccountRoutes> = {
  Account: { path: 'account', access: 'signedIn', component: AccountScreen },
  VerifyEmail: {
    path: 'verify-email',
    access: 'signedIn',
    component: VerifyEmailScreen,
  },
  ChangePassword: {
    path: 'account/password',
    access: 'signedIn',
    component: ChangePasswordScreen,
  },
  DeleteAccount: {
    path: 'account/delete',
    access: 'signedIn',
    component: DeleteAccountScreen,
  },
};
