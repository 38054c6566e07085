import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../api/vehicles';
import {
  Button,
  IconButton,
  List,
  NoMatchMessage,
  QueryContent,
  Screen,
  StateMessage,
  useVehicleFilter,
  VehicleFilters,
  VehicleRow,
} from '../../components';
import { useIsOwner } from '../../store/account';

function EmptyFleetMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsOwner()) {
    return (
      <StateMessage
        icon="truck"
        title={t('vehicles.emptyMemberTitle')}
        message={t('vehicles.emptyMemberMessage')}
      />
    );
  }
  return (
    <StateMessage
      icon="truck"
      title={t('vehicles.emptyTitle')}
      message={t('vehicles.emptyMessage')}
      action={{
        label: t('vehicles.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('AddVehicle'),
      }}
    >
      <Button
        variant="text"
        label={t('vehicles.importFile')}
        onPress={() => navigation.navigate('VehicleImport')}
      />
    </StateMessage>
  );
}

export function VehiclesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const vehicles = useVehicles({ isSubscribed: useIsFocused() });
  const filter = useVehicleFilter(vehicles.data);
  const count = vehicles.data?.length ?? 0;
  const openVehicle = useCallback(
    (vehicleId: string) => navigation.navigate('Vehicle', { vehicleId }),
    [navigation],
  );

  return (
    <Screen
      isTab
      isScrollable={count === 0}
      title={t('tabs.Vehicles')}
      toolbar={count > 0 && <VehicleFilters filter={filter} />}
      actions={
        isOwner &&
        count > 0 && (
          <>
            <Button
              isCompact
              variant="secondary"
              icon="file-import"
              label={t('vehicles.import')}
              onPress={() => navigation.navigate('VehicleImport')}
            />
            <IconButton
              variant="primary"
              icon="plus"
              label={t('vehicles.add')}
              onPress={() => navigation.navigate('AddVehicle')}
            />
          </>
        )
      }
    >
      <QueryContent query={vehicles}>
        {() =>
          count === 0 ? (
            <EmptyFleetMessage />
          ) : (
            <List
              data={filter.matches}
              renderItem={({ item }) => (
                <VehicleRow vehicle={item} onPress={openVehicle} />
              )}
              onRefresh={vehicles.refetch}
              ListEmptyComponent={
                <NoMatchMessage
                  action={{
                    label: t('vehicles.clearFilters'),
                    onPress: filter.clearFilters,
                  }}
                />
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
