import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { Vehicle } from '../../api/types';
import { Card, InfoRow, ListRow, Metrics } from '../../components';
import { useIsOwner } from '../../store/account';
import { useClock } from '../../utils/clock';
import { NO_VALUE, useFormat } from '../../utils/format';
import { RecentAlertsCard } from '../alerts/RecentAlertsCard';
import { getFuelTerms } from '../fuel/fuelTerms';
import { NextMaintenanceRow } from '../maintenance/NextMaintenanceRow';
import { VehicleActions } from './VehicleActions';

const JUST_NOW_MS = 10_000;

export function getVehicleSubtitle({ plate, fuelType }: Vehicle): string {
  return `${plate} · ${t(`vehicles.fuelTypes.${fuelType}`)}`;
}

export function LocationRow({
  vehicle: { lastFixAt, address },
}: {
  vehicle: Vehicle;
}) {
  const format = useFormat();
  const label = useClock(now => {
    if (!lastFixAt) {
      return t('vehicles.detail.location');
    }
    return now - Date.parse(lastFixAt) < JUST_NOW_MS
      ? t('vehicles.detail.updatedNow')
      : t('vehicles.detail.updated', {
          timeAgo: format.timeAgo(lastFixAt, now),
        });
  });
  const value = lastFixAt
    ? (address ?? t('vehicles.detail.unknownAddress'))
    : t('vehicles.waitingForPosition');
  return (
    <InfoRow
      label={label}
      value={value}
      icon="location-dot"
      color="accentText"
    />
  );
}

function SettingsCard({ vehicle }: { vehicle: Vehicle }) {
  const format = useFormat();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { icon, context } = getFuelTerms(vehicle, format);
  const params = { vehicleId: vehicle.id };
  const editLink = isOwner && {
    hasChevron: true,
    onPress: () => navigation.navigate('EditVehicle', params),
  };
  return (
    <Card title={t('vehicles.detail.settingsTitle')}>
      <ListRow
        {...editLink}
        icon="gauge-high"
        iconColor="overspeed"
        title={t('vehicles.form.speedLimit')}
        subtitle={format.speed.format(vehicle.speedLimitKmh).text}
      />
      <ListRow
        {...editLink}
        icon="key"
        iconColor="unauthorizedUse"
        title={t('vehicles.form.schedule')}
        subtitle={
          vehicle.allowedSchedule
            ? format.schedule(vehicle.allowedSchedule)
            : t('vehicles.detail.anyTime')
        }
      />
      <ListRow
        hasChevron
        icon={icon}
        title={t('fuel.title', { context })}
        onPress={() => navigation.navigate('FuelLog', params)}
      />
      {isOwner && (
        <ListRow
          hasChevron
          icon="satellite-dish"
          title={t('vehicles.detail.tracker')}
          subtitle={vehicle.deviceId}
          onPress={() => navigation.navigate('ConnectTracker', params)}
        />
      )}
    </Card>
  );
}

/** The body of Vehicle detail, and of the live map's panel on a wide screen. */
export function VehicleOverview({ vehicle }: { vehicle: Vehicle }) {
  const format = useFormat();
  const isOffline = vehicle.state === 'offline';
  // A phone has no ignition signal, so it reports "off" while it moves.
  const isIgnitionUnknown =
    isOffline || (vehicle.state === 'moving' && !vehicle.ignition);
  const ignition = t(
    vehicle.ignition ? 'vehicles.detail.on' : 'vehicles.detail.off',
  );
  return (
    <>
      <Metrics
        items={[
          {
            label: t('vehicles.detail.speed'),
            ...(isOffline
              ? { value: NO_VALUE }
              : format.speed.format(vehicle.lastSpeedKmh ?? 0)),
          },
          {
            label: t('vehicles.detail.today'),
            ...format.distance.format(vehicle.todayDistanceKm),
          },
          {
            label: t('vehicles.detail.ignition'),
            value: isIgnitionUnknown ? NO_VALUE : ignition,
          },
        ]}
      />
      <VehicleActions vehicle={vehicle} />
      <Card>
        <LocationRow vehicle={vehicle} />
        <InfoRow
          label={t('vehicles.detail.odometer')}
          value={format.odometer.format(vehicle.odometerKm).text}
          icon="gauge"
          color="geofenceEnter"
        />
        <NextMaintenanceRow vehicle={vehicle} />
      </Card>
      <RecentAlertsCard vehicle={vehicle} />
      <SettingsCard vehicle={vehicle} />
    </>
  );
}
