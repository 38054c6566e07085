import { useTranslation } from 'react-i18next';
import { usePlans } from '../../api/maintenance';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { RecordLoader } from '../records/RecordLoader';
import { PlanForm } from './PlanForm';
import type { MaintenanceRoutes } from './routes';

export function PlanScreen({
  route,
}: ScreenProps<MaintenanceRoutes, 'MaintenancePlan'>) {
  const { vehicleId, planId } = route.params;
  const { t } = useTranslation();
  return (
    <RecordLoader
      title={t(planId ? 'maintenance.plan.edit' : 'maintenance.plan.add')}
      vehicleId={vehicleId}
      recordId={planId}
      recordsQuery={usePlans(vehicleId)}
    >
      {(vehicle, plan) => <PlanForm vehicle={vehicle} plan={plan} />}
    </RecordLoader>
  );
}
