import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFuelEntries } from '../../api/fuel';
import { useVehicle } from '../../api/vehicles';
import {
  IconButton,
  List,
  QueryContent,
  Screen,
  StateMessage,
} from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { useFormat } from '../../utils/format';
import { FuelEntryRow } from './FuelEntryRow';
import { FuelSummary } from './FuelSummary';
import { getFuelTerms } from './fuelTerms';
import type { FuelRoutes } from './routes';

const SKELETON_HEIGHTS = [240, 62, 58, 58, 58];

export function FuelLogScreen({ route }: ScreenProps<FuelRoutes, 'FuelLog'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const vehicleQuery = useVehicle(vehicleId);
  const entriesQuery = useFuelEntries(vehicleId);
  const vehicle = vehicleQuery.data;
  const terms = getFuelTerms(vehicle, format);
  const { context } = terms;
  const addAction = {
    label: t('fuel.add', { context }),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('FuelEntry', { vehicleId }),
  };

  return (
    <Screen
      title={t('fuel.title', { context })}
      subtitle={
        vehicle
          ? `${vehicle.name} · ${format.odometer.format(vehicle.odometerKm).text}`
          : undefined
      }
      actions={vehicle && <IconButton variant="primary" {...addAction} />}
      isScrollable={false}
    >
      <QueryContent query={vehicleQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <QueryContent query={entriesQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {entries => (
              <List
                data={entries}
                keyExtractor={entry => entry.id}
                onRefresh={entriesQuery.refetch}
                renderItem={({ item }) => (
                  <FuelEntryRow
                    entry={item}
                    terms={terms}
                    onPress={() =>
                      navigation.navigate('FuelEntry', {
                        vehicleId,
                        entryId: item.id,
                      })
                    }
                  />
                )}
                ListHeaderComponent={
                  entries.length > 0 ? (
                    <FuelSummary
                      entries={entries.filter(entry => !entry.edit?.refusal)}
                      terms={terms}
                    />
                  ) : null
                }
                ListEmptyComponent={
                  <StateMessage
                    icon={terms.icon}
                    title={t('fuel.emptyTitle', { context })}
                    message={t('fuel.emptyMessage', { context })}
                    action={{
                      ...addAction,
                      label: t('fuel.addFirst', { context }),
                    }}
                  />
                }
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
