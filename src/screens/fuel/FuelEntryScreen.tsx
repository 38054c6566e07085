import { useTranslation } from 'react-i18next';
import { useFuelEntries } from '../../api/fuel';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { RecordLoader } from '../records/RecordLoader';
import { FuelEntryForm } from './FuelEntryForm';
import type { FuelRoutes } from './routes';

export function FuelEntryScreen({
  route,
}: ScreenProps<FuelRoutes, 'FuelEntry'>) {
  const { vehicleId, entryId } = route.params;
  const { t } = useTranslation();
  const entriesQuery = useFuelEntries(vehicleId);
  const latest = entriesQuery.data?.find(entry => !entry.edit?.refusal);
  return (
    <RecordLoader
      title={t(entryId ? 'fuel.edit' : 'fuel.add')}
      vehicleId={vehicleId}
      recordId={entryId}
      recordsQuery={entriesQuery}
      isLoadingDefaults={entriesQuery.isLoading}
    >
      {(vehicle, entry) => (
        <FuelEntryForm vehicle={vehicle} entry={entry} latest={latest} />
      )}
    </RecordLoader>
  );
}
