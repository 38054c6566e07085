import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { refetchResources } from '../../api/queryClient';
import { useVehicle } from '../../api/vehicles';
import {
  Banner,
  QueryContent,
  Screen,
  VehicleStateBadge,
} from '../../components';
import { VehicleMapPreview } from '../../components/map';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { useIsOwner } from '../../store/account';
import type { VehiclesRoutes } from './routes';
import { getVehicleSubtitle, VehicleOverview } from './VehicleOverview';

const SKELETON_HEIGHTS = [170, 62, 64, 200, 160];

export function VehicleDetailScreen({
  route,
}: ScreenProps<VehiclesRoutes, 'Vehicle'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const query = useVehicle(route.params.vehicleId);
  const connectAction = {
    label: t('vehicles.detail.connect'),
    onPress: () => navigation.navigate('ConnectTracker', route.params),
  };

  return (
    <Screen
      title={query.data?.name ?? t('vehicles.detail.title')}
      subtitle={query.data ? getVehicleSubtitle(query.data) : undefined}
      actions={query.data && <VehicleStateBadge state={query.data.state} />}
      onRefresh={() => refetchResources('vehicles', 'alerts', 'maintenance')}
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {vehicle => (
          <>
            {!vehicle.lastFixAt && (
              <Banner
                icon="satellite-dish"
                message={t('vehicles.detail.connectPrompt')}
                action={isOwner ? connectAction : undefined}
              />
            )}
            <VehicleMapPreview vehicle={vehicle} />
            <VehicleOverview vehicle={vehicle} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
