import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type SupportRoutes = {
  Support: undefined;
  NewTicket: undefined;
};

export const supportRoutes: RouteDefinitions<SupportRoutes> = {
  Support: {
    path: 'support',
    access: 'signedIn',
    component: lazyScreen(() => import('./SupportScreen'), 'SupportScreen'),
  },
  NewTicket: {
    path: 'support/new',
    access: 'signedIn',
    component: lazyScreen(() => import('./NewTicketScreen'), 'NewTicketScreen'),
  },
};
