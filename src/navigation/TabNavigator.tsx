import {
  type BottomTabScreenProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LiveMapScreen } from '../screens/liveMap/LiveMapScreen';
import { useIsWide } from '../theme';
import { lazyScreen } from './lazyScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const AlertsScreen = lazyScreen<
  'AlertsScreen',
  BottomTabScreenProps<TabParams, 'Alerts'>
>(() => import('../screens/alerts/AlertsScreen'), 'AlertsScreen');
const MoreScreen = lazyScreen(
  () => import('../screens/more/MoreScreen'),
  'MoreScreen',
);
const ReportsScreen = lazyScreen(
  () => import('../screens/reports/ReportsScreen'),
  'ReportsScreen',
);
const VehiclesScreen = lazyScreen(
  () => import('../screens/vehicles/VehiclesScreen'),
  'VehiclesScreen',
);

function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // A link to another screen mounts a tab beneath it. The tab loads nothing until it is shown.
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  // In a browser, an inactive tab would otherwise stay in the keyboard's tab order.
  const isHidden = !isFocused && Platform.OS === 'web';
  return (
    <View style={[styles.scene, isHidden && styles.hidden]}>
      {wasFocused && children}
    </View>
  );
}

export function TabNavigator() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state }) =>
        !isWide && (
          <TabBar activeName={state.routeNames[state.index] ?? 'Map'} />
        )
      }
    >
      <Tab.Screen name="Map" component={LiveMapScreen} />
      <Tab.Screen name="Vehicles" component={VehiclesScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { display: 'none' },
});
