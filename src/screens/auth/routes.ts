import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authRoutes: RouteDefinitions<AuthRoutes> = {
  SignIn: { path: 'sign-in', access: 'signedOut', component: SignInScreen },
  SignUp: { path: 'sign-up', access: 'signedOut', component: SignUpScreen },
};
