import type { LinkingOptions } from '@react-navigation/native';
import { type RootParams, routeDefinitions } from './routes';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['milepost://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Loading: 'loading',
      Tabs: {
        screens: {
          Map: '',
          Vehicles: 'vehicles',
          Alerts: 'alerts',
          Reports: 'reports',
          More: 'more',
        },
      },
      ...Object.fromEntries(
        Object.entries(routeDefinitions).map(([name, { path }]) => [
          name,
          path,
        ]),
      ),
    },
  },
};
