import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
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

export function FleetList({
  query,
  filter,
  selectedId,
  onVehiclePress,
}: FleetListProps) {
  const { t } = useTranslation();
  if (filter.matches.length > 0) {
    return (
      <SheetFlatList
        data={filter.matches}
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
                label: t('liveMap.showAll'),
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
              label: t('liveMap.addVehicle'),
              icon: 'plus',
              onPress: () => navigation.navigate('AddVehicle'),
            }
          : undefined
      }
    />
  );
}
