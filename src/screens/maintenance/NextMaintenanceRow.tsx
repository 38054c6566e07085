import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlans } from '../../api/maintenance';
import type { Vehicle } from '../../api/types';
import { InfoRow } from '../../components';
import { useFormat } from '../../utils/format';
import { describeRemainder } from './planText';
import { sortByUrgency } from './progress';
import { useToday } from './useToday';

export function NextMaintenanceRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { data: plans, isLoading } = usePlans(vehicle.id);
  const [next] = sortByUrgency(plans ?? [], vehicle.odometerKm, useToday());

  function describeNext(): string {
    if (next) {
      const { key, remainder } = describeRemainder(next.progress, format);
      return t(`maintenance.next.${key}`, {
        title: next.plan.title,
        remainder,
      });
    }
    if (plans) {
      return t('maintenance.next.none');
    }
    return t(isLoading ? 'states.loading' : 'maintenance.next.unavailable');
  }

  return (
    <InfoRow
      label={t('maintenance.next.label')}
      value={describeNext()}
      icon="wrench"
      color={next?.progress.status === 'overdue' ? 'offline' : 'maintenanceDue'}
      onPress={() =>
        navigation.navigate('Maintenance', { vehicleId: vehicle.id })
      }
    />
  );
}
