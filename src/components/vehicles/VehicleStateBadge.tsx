import { useTranslation } from 'react-i18next';
import type { VehicleState } from '../../api/types';
import { Badge } from '../Badge';

export function VehicleStateBadge({ state }: { state: VehicleState }) {
  const { t } = useTranslation();
  return <Badge label={t(`vehicleStates.${state}`)} color={state} />;
}
