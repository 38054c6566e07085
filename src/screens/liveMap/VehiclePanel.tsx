import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Vehicle } from '../../api/types';
import { IconButton, TitleRow, VehicleStateBadge } from '../../components';
import { SheetScrollView } from '../../components/map';
import { spacing } from '../../theme';
import {
  getVehicleSubtitle,
  VehicleOverview,
} from '../vehicles/VehicleOverview';

interface VehiclePanelProps {
  vehicle: Vehicle;
  onClose(): void;
}

/** Vehicle detail beside the map, on a wide screen. */
export function VehiclePanel({ vehicle, onClose }: VehiclePanelProps) {
  const { t } = useTranslation();
  return (
    <>
      <TitleRow
        level={2}
        title={vehicle.name}
        subtitle={getVehicleSubtitle(vehicle)}
        style={styles.header}
      >
        <VehicleStateBadge state={vehicle.state} />
        <IconButton icon="xmark" label={t('actions.close')} onPress={onClose} />
      </TitleRow>
      <SheetScrollView key={vehicle.id} contentContainerStyle={styles.content}>
        <VehicleOverview vehicle={vehicle} />
      </SheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md },
  content: { gap: spacing.md },
});
