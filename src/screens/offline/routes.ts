import type { RouteDefinitions } from '../../navigation/routeDefinitions';
import { UnsyncedEditsScreen } from './UnsyncedEditsScreen';

export type OfflineRoutes = {
  UnsyncedEdits: undefined;
};

export const offlineRoutes: RouteDefinitions<OfflineRoutes> = {
  UnsyncedEdits: {
    path: 'unsynced-edits',
    access: 'fleet',
    component: UnsyncedEditsScreen,
  },
};
