import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';

export type SupportRoutes = {
  Support: undefined;
  NewTicket: undefined;
};

export const supportRoutes: RouteDefinitions<SupportRoutes> = {
  Support: { path: 'support', access: 'signedIn', component: SupportScreen },
  NewTicket: {
    path: 'support/new',
    access: 'signedIn',
    component: NewTicketScreen,
  },
};
