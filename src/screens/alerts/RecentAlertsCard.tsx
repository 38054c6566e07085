import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecentAlerts } from '../../api/alerts';
import type { Vehicle } from '../../api/types';
import { Card, IconCircle, ListRow, QueryContent } from '../../components';
import { AlertRow } from './AlertRow';

const SKELETON_HEIGHTS = [58, 58];

export function RecentAlertsCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecentAlerts(vehicle.id);
  const seeAllAction = {
    label: t('actions.seeAll'),
    onPress: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Alerts', params: { vehicleId: vehicle.id } },
        { pop: true },
      ),
  };

  return (
    <Card
      title={t('alerts.recent.title')}
      action={query.data?.length ? seeAllAction : undefined}
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {alerts =>
          alerts.length === 0 ? (
            <ListRow
              leading={<IconCircle name="check" />}
              title={t('alerts.recent.empty')}
            />
          ) : (
            alerts.map(alert => (
              <AlertRow key={alert.id} isInVehicleList alert={alert} />
            ))
          )
        }
      </QueryContent>
    </Card>
  );
}
