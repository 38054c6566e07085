import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vehicle } from '../../api/types';
import { Heading, IconButton, Text, VehicleStateBadge } from '../../components';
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
      <View style={styles.header}>
        <View style={styles.titles}>
          <Heading size="subtitle" numberOfLines={1}>
            {vehicle.name}
          </Heading>
          <Text size="caption" color="textMuted" numberOfLines={1}>
            {getVehicleSubtitle(vehicle)}
          </Text>
        </View>
        <VehicleStateBadge state={vehicle.state} />
        <IconButton icon="xmark" label={t('actions.close')} onPress={onClose} />
      </View>
      <SheetScrollView key={vehicle.id} contentContainerStyle={styles.content}>
        <VehicleOverview vehicle={vehicle} />
      </SheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md },
});
