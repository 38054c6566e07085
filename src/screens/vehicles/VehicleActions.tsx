import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Vehicle } from '../../api/types';
import { Icon, type IconName, Text, Touchable } from '../../components';
import { useIsOwner } from '../../store/account';
import { createStyles, radius, sizes, spacing } from '../../theme';

interface ActionProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function Action({ label, icon, isPrimary, ...props }: ActionProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      <View style={[styles.capsule, isPrimary && styles.primary]}>
        <Icon name={icon} color={isPrimary ? 'onAccent' : 'text'} />
      </View>
      <Text size="caption" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function VehicleActions({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isElectric = vehicle.fuelType === 'electric';
  const params = { vehicleId: vehicle.id };
  return (
    <View style={styles.row}>
      <Action
        isPrimary
        label={t('follow.title')}
        icon="location-arrow"
        disabled={vehicle.lastFixAt === null}
        onPress={() => navigation.navigate('Follow', params)}
      />
      <Action
        label={t('history.title')}
        icon="clock-rotate-left"
        onPress={() => navigation.navigate('History', params)}
      />
      <Action
        label={t(
          isElectric ? 'vehicles.detail.logCharge' : 'vehicles.detail.logFuel',
        )}
        icon={isElectric ? 'charging-station' : 'gas-pump'}
        onPress={() => navigation.navigate('FuelEntry', params)}
      />
      {isOwner && (
        <Action
          label={t('actions.edit')}
          icon="pen"
          onPress={() => navigation.navigate('EditVehicle', params)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, gap: spacing.xs },
  capsule: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
