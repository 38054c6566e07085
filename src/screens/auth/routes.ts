import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

type PrefilledEmail = { email?: string } | undefined;

export type AuthRoutes = {
  SignIn: PrefilledEmail;
  SignUp: PrefilledEmail;
  ForgotPassword: PrefilledEmail;
  ResetPassword: PrefilledEmail;
};

export const authRoutes: RouteDefinitions<AuthRoutes> = {
  SignIn: { path: 'sign-in', access: 'signedOut', component: SignInScreen },
  SignUp: { path: 'sign-up', access: 'signedOut', component: SignUpScreen },
  ForgotPassword: {
    path: 'forgot-password',
    access: 'signedOut',
    component: ForgotPasswordScreen,
  },
  ResetPassword: {
    path: 'reset-password',
    access: 'signedOut',
    component: ResetPasswordScreen,
  },
};
