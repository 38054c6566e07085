import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Alert, useAcknowledgeAlert } from '../../api/alerts';
import { useIsOnline } from '../../api/reachability';
import {
  Button,
  InfoRow,
  ListRow,
  Metrics,
  showErrorToast,
  showToast,
} from '../../components';
import { useUser } from '../../store/account';
import { getCalendarDate } from '../../utils/calendar';
import { useFormat } from '../../utils/format';
import {
  describeAcknowledgement,
  describeDue,
  describeResolution,
} from './alertText';
import { ALERT_APPEARANCE } from './alertTypes';

function AlertFacts({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, speedLimitKmh, allowedSchedule, maintenance, address } = alert;
  const appearance = ALERT_APPEARANCE[alert.type];
  const isOffline = alert.type === 'device_offline';
  const buildMetric = (key: 'peak' | 'limit' | 'excess', speedKmh: number) => ({
    label: t(`alerts.detail.${key}`),
    ...format.speed.format(speedKmh),
  });

  return (
    <>
      {value !== null && speedLimitKmh !== null && (
        <Metrics
          items={[
            buildMetric('peak', value),
            buildMetric('limit', speedLimitKmh),
            buildMetric('excess', value - speedLimitKmh),
          ]}
        />
      )}
      {allowedSchedule && (
        <InfoRow
          {...appearance}
          icon="clock"
          label={t('alerts.detail.allowedHours')}
          value={format.schedule(allowedSchedule)}
        />
      )}
      {maintenance && (
        <InfoRow
          {...appearance}
          label={maintenance.title}
          value={describeDue(maintenance, format)}
        />
      )}
      {isOffline && (
        <InfoRow
          icon="satellite-dish"
          color={alert.resolvedAt ? 'accentText' : appearance.color}
          label={t('alerts.detail.tracker')}
          value={
            describeResolution(alert, format) ?? t('alerts.detail.stillOffline')
          }
        />
      )}
      {address && (
        <InfoRow
          icon="location-dot"
          color="accentText"
          label={t(`alerts.detail.${isOffline ? 'lastLocation' : 'location'}`)}
          value={address}
        />
      )}
    </>
  );
}

function Acknowledgement({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const mutation = useAcknowledgeAlert(alert.id);

  if (alert.acknowledgedAt) {
    return (
      <InfoRow
        icon="circle-check"
        color="accentText"
        label={format.dateTime(alert.acknowledgedAt)}
        value={describeAcknowledgement(alert, userId)}
      />
    );
  }
  return (
    <Button
      icon="check"
      label={t('alerts.detail.acknowledge')}
      isBusy={mutation.isPending}
      disabled={!isOnline}
      onPress={() =>
        mutation.mutate(undefined, {
          onSuccess: () => showToast(t('alerts.detail.done')),
          onError: showErrorToast,
        })
      }
    />
  );
}

/** An alert's facts, its acknowledgement, and the screens that tell more. */
export function AlertDetails({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicleId } = alert;
  const date = getCalendarDate(alert.ts, useFormat().timeZone);

  return (
    <>
      <AlertFacts alert={alert} />
      <Acknowledgement alert={alert} />
      {alert.maintenance ? (
        <ListRow
          hasChevron
          icon="wrench"
          title={t('alerts.detail.openMaintenance')}
          onPress={() => navigation.navigate('Maintenance', { vehicleId })}
        />
      ) : (
        <ListRow
          hasChevron
          icon="clock-rotate-left"
          title={t('alerts.detail.openHistory')}
          onPress={() =>
            navigation.navigate('History', { vehicleId, from: date, to: date })
          }
        />
      )}
      <ListRow
        hasChevron
        icon="truck"
        title={t('alerts.detail.openVehicle', { vehicle: alert.vehicleName })}
        onPress={() => navigation.navigate('Vehicle', { vehicleId })}
      />
    </>
  );
}
