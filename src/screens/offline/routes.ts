import { lazyScreen } from '../../navigation/lazyScreen';
import type { RouteDefinitions } from '../../navigation/routeDefinitions';

export type OfflineRoutes = {
  UnsyncedEdits: undefined;
};

export const offlineRoutes: RouteDefinitions<OfflineRoutes> = {
  UnsyncedEdits: {
    path: 'unsynced-edits',
    access: 'fleet',
    component: lazyScreen(
      () => import('./UnsyncedEditsScreen'),
      'UnsyncedEditsScreen',
    ),
  },
};
