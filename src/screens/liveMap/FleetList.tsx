import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../api/types';
import type { useVehicles } from '../../api/vehicles';
import {
  NoMatchMessage,
  QueryContent,
  StateMessage,
  VehicleRow,
  type useVehicleFilter,
} from '../../components';
import { SheetFlatList, SheetScrollView } from '../../components/map';
import { useIsOwner } from '../../store/account';

interface FleetListProps {
  query: ReturnType<typeof useVehicles>;
  filter: ReturnType<typeof useVehicleFilter>;
  selectedId: string | undefined;
  onVehiclePress(vehicleId: string): void;
}

/** Moving and idle share a rank, so that a row does not jump at every red light. */
function sortActiveFirst(vehicles: Vehicle[]): Vehicle[] {
  const isActive = ({ state }: Vehicle) =>
    state === 'moving' || state === 'idle';
  return [
    ...vehicles.filter(isActive),
    ...vehicles.filter(vehicle => !isActive(vehicle)),
  ];
}

export function FleetList({
  query,
  filter,
  selectedId,
  onVehiclePress,
}: FleetListProps) {
  const { t } = useTranslation();
  const rows = useMemo(() => sortActiveFirst(filter.matches), [filter.matches]);
  if (rows.length > 0) {
    return (
      <SheetFlatList
        data={rows}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <VehicleRow
            vehicle={item}
            isSelected={item.id === selectedId}
            onPress={onVehiclePress}
          />
        )}
      />
    );
  }
  return (
    <SheetScrollView>
      <QueryContent query={query}>
        {vehicles =>
          vehicles.length === 0 ? (
            <EmptyFleetMessage />
          ) : (
            <NoMatchMessage
              action={{
                label: t('vehicles.clearFilters'),
                onPress: filter.clearFilters,
              }}
            />
          )
        }
      </QueryContent>
    </SheetScrollView>
  );
}

function EmptyFleetMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <StateMessage
      icon="truck"
      title={t('liveMap.emptyTitle')}
      message={t(
        isOwner ? 'liveMap.emptyMessage' : 'liveMap.emptyMemberMessage',
      )}
      action={
        isOwner
          ? {
              label: t('vehicles.add'),
              icon: 'plus',
              onPress: () => navigation.navigate('AddVehicle'),
            }
          : undefined
      }
    />
  );
}
