import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

type PrefilledEmail = { email?: string } | undefined;

export type AuthRoutes = {
  SignIn: PrefilledEmail;
  SignUp: PrefilledEmail;
  ForgotPassword: PrefilledEmail;
  ResetPassword: PrefilledEmail;
};

export const authRoutes: RouteDefinitions<AuthRoutes> = {
  SignIn: {
    path: 'sign-in',
    access: 'signedOut',
    component: lazyScreen(() => import('./SignInScreen'), 'SignInScreen'),
  },
  SignUp: {
    path: 'sign-up',
    access: 'signedOut',
    component: lazyScreen(() => import('./SignUpScreen'), 'SignUpScreen'),
  },
  ForgotPassword: {
    path: 'forgot-password',
    access: 'signedOut',
    component: lazyScreen(
      () => import('./ForgotPasswordScreen'),
      'ForgotPasswordScreen',
    ),
  },
  ResetPassword: {
    path: 'reset-password',
    access: 'signedOut',
    component: lazyScreen(
      () => import('./ResetPasswordScreen'),
      'ResetPasswordScreen',
    ),
  },
};
