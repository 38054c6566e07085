import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountContext } from '../store/account';
import { useSession } from '../store/session';
import { useIsWide } from '../theme';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import type { RouteAccess } from './routeDefinitions';
import { type RootParams, routeDefinitions } from './routes';
import { TabBar } from './TabBar';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

/** On a wide screen the rail stays beside every screen of the stack. */
function RootLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  const isWide = useIsWide();
  const { fleet } = useContext(AccountContext);
  const tabsRoute = state.routes.find(route => route.name === 'Tabs');
  return (
    <View style={styles.layout}>
      {isWide && fleet && (
        <TabBar
          isRail
          activeName={
            (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Map'
          }
        />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function RootNavigator() {
  const isSignedIn = useSession(state => state.userId !== null);
  const { user, fleet } = useContext(AccountContext);
  const isLoading = isSignedIn && !user;
  const isAccessible: Record<RouteAccess, boolean> = {
    signedOut: !isSignedIn,
    signedIn: !!user,
    fleet: !!fleet,
    owner: fleet?.role === 'owner',
    anyone: true,
  };

  return (
    <Stack.Navigator
      // Opens a link that needed a sign-in, once the user has signed in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <RootLayout state={state}>{children}</RootLayout>
      )}
    >
      {isLoading && (
        <Stack.Screen name="Loading" component={AccountLoadingScreen} />
      )}
      {fleet && (
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          navigationKey={fleet.id}
        />
      )}
      {Object.entries(routeDefinitions).map(
        ([name, { access, component }]) =>
          isAccessible[access] && (
            <Stack.Screen
              key={name}
              name={name as keyof RootParams}
              component={component as ComponentType}
              // A change of fleet closes the screens that showed the previous one.
              navigationKey={
                access === 'anyone' ? access : (fleet?.id ?? access)
              }
            />
          ),
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
