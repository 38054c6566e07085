import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlans, useServiceRecords } from '../../api/maintenance';
import type { Plan, WithEdit } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import { useVehicle } from '../../api/vehicles';
import {
  IconButton,
  QueryContent,
  Screen,
  StateMessage,
} from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { useIsOwner } from '../../store/account';
import { useFormat } from '../../utils/format';
import { MarkDoneSheet } from './MarkDoneSheet';
import { PlanCard } from './PlanCard';
import { sortByUrgency } from './progress';
import { QuickAdd } from './QuickAdd';
import type { MaintenanceRoutes } from './routes';
import { ServiceHistory } from './ServiceHistory';
import { useToday } from './useToday';

const SKELETON_HEIGHTS = [132, 132, 132];

function Plans({
  vehicle,
  plans,
}: {
  vehicle: Vehicle;
  plans: WithEdit<'plan'>[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const today = useToday();
  const [donePlan, setDonePlan] = useState<Plan>();
  const openPlan = (planId: string) =>
    navigation.navigate('MaintenancePlan', { vehicleId: vehicle.id, planId });

  return (
    <>
      {plans.length === 0 && (
        <StateMessage
          icon="wrench"
          title={t('maintenance.emptyTitle')}
          message={t(
            isOwner
              ? 'maintenance.emptyMessage'
              : 'maintenance.emptyMemberMessage',
          )}
        />
      )}
      {sortByUrgency(plans, vehicle.odometerKm, today).map(
        ({ plan, progress }) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            progress={progress}
            onEdit={isOwner ? () => openPlan(plan.id) : undefined}
            onMarkDone={() => setDonePlan(plan)}
          />
        ),
      )}
      {isOwner && <QuickAdd vehicle={vehicle} plans={plans} />}
      {donePlan && (
        <MarkDoneSheet
          vehicle={vehicle}
          service={{ planId: donePlan.id, title: donePlan.title }}
          onClose={() => setDonePlan(undefined)}
        />
      )}
    </>
  );
}

export function MaintenanceScreen({
  route,
  navigation,
}: ScreenProps<MaintenanceRoutes, 'Maintenance'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const isOwner = useIsOwner();
  const vehicleQuery = useVehicle(vehicleId);
  const plansQuery = usePlans(vehicleId);
  const recordsQuery = useServiceRecords(vehicleId);
  const header = vehicleQuery.data && {
    subtitle: `${vehicleQuery.data.name} · ${format.odometer.format(vehicleQuery.data.odometerKm).text}`,
    actions: isOwner && (
      <IconButton
        variant="primary"
        icon="plus"
        label={t('maintenance.plan.add')}
        onPress={() => navigation.navigate('MaintenancePlan', { vehicleId })}
      />
    ),
  };

  return (
    <Screen
      title={t('maintenance.title')}
      onRefresh={() =>
        Promise.all([plansQuery.refetch(), recordsQuery.refetch()])
      }
      {...header}
    >
      <QueryContent query={vehicleQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {vehicle => (
          <QueryContent query={plansQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {plans => (
              <>
                <Plans vehicle={vehicle} plans={plans} />
                {(plans.length > 0 || !!recordsQuery.data?.length) && (
                  <ServiceHistory vehicle={vehicle} query={recordsQuery} />
                )}
              </>
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
