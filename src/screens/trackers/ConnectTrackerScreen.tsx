import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVehicle } from '../../api/vehicles';
import { Button, QueryContent, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { spacing, useIsWide } from '../../theme';
import type { TrackersRoutes } from './routes';
import { StatusBadge, StatusCard } from './StatusCard';
import { TrackerSetup } from './TrackerSetup';

const WIDE_MAX_WIDTH = 1040;

export function ConnectTrackerScreen({
  navigation,
  route,
}: ScreenProps<TrackersRoutes, 'ConnectTracker'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { vehicleId } = route.params;
  const query = useVehicle(vehicleId);

  return (
    <Screen
      title={t('trackers.title')}
      subtitle={query.data?.name}
      maxWidth={isWide ? WIDE_MAX_WIDTH : undefined}
      actions={query.data && <StatusBadge vehicle={query.data} />}
    >
      <QueryContent query={query}>
        {vehicle => (
          <View style={[styles.stack, isWide && styles.columns]}>
            <View style={[styles.stack, isWide && styles.statusColumn]}>
              <StatusCard vehicle={vehicle} />
              {vehicle.lastFixAt && (
                <Button
                  label={t('trackers.openVehicle')}
                  onPress={() =>
                    navigation.dispatch(
                      StackActions.popTo('Vehicle', { vehicleId }),
                    )
                  }
                />
              )}
            </View>
            <View style={[styles.stack, isWide && styles.setupColumn]}>
              <TrackerSetup vehicle={vehicle} />
            </View>
          </View>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row-reverse', gap: spacing.xl },
  statusColumn: { flex: 2 },
  setupColumn: { flex: 3 },
});
