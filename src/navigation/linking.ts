import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { type RootParams, routeDefinitions, routesByTab } from './routes';

function findTab(routeName: string): string | undefined {
  return Object.entries(routesByTab).find(
    ([, routes]) => routeName in routes,
  )?.[0];
}

/** Puts the linked route above its own tab, which the rail highlights and Back returns to. */
const getStateWithTab: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const linkedRoute = state?.routes.at(-1);
  const tab = linkedRoute && findTab(linkedRoute.name);
  if (!tab) {
    return state;
  }
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: tab }] } };
  return { index: 1, routes: [tabsRoute, linkedRoute] };
};

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['milepost://'],
  getStateFromPath: getStateWithTab,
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
