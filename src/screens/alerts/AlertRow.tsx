import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../api/alerts';
import {
  Dot,
  Icon,
  IconCircle,
  ListRow,
  RowFigures,
  Text,
} from '../../components';
import { useUser } from '../../store/account';
import { useTheme } from '../../theme';
import { getCalendarDate } from '../../utils/calendar';
import { useFormat } from '../../utils/format';
import {
  describeAcknowledgement,
  describeAlert,
  getAlertTitle,
} from './alertText';
import { ALERT_APPEARANCE } from './alertTypes';

interface AlertRowProps {
  alert: Alert;
  /** In a vehicle's own list, which names the vehicle and has no day headings. */
  isInVehicleList?: boolean;
}

export const AlertRow = memo(function AlertRow({
  alert,
  isInVehicleList = false,
}: AlertRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { colors } = useTheme();
  const userId = useUser().id;
  const { icon, color } = ALERT_APPEARANCE[alert.type];
  const isAcknowledged = alert.acknowledgedAt !== null;
  const title = getAlertTitle(alert, format, isInVehicleList);
  const facts = describeAlert(alert, format, isInVehicleList);
  const status = isAcknowledged
    ? describeAcknowledgement(alert, userId)
    : t('alerts.unacknowledged');
  const date = getCalendarDate(alert.ts, format.timeZone);
  const time =
    isInVehicleList && date !== format.getToday()
      ? format.date(date)
      : format.time(alert.ts);

  return (
    <ListRow
      aria-label={[title, facts, time, status].join(', ')}
      title={title}
      subtitle={isAcknowledged && !isInVehicleList ? status : facts}
      isEmphasized={!isAcknowledged}
      leading={<IconCircle name={icon} color={color} />}
      detail={
        <RowFigures>
          <Text size="caption" color="textMuted">
            {time}
          </Text>
          <View style={styles.status}>
            {isAcknowledged ? (
              <Icon name="check" size={12} color="textMuted" />
            ) : (
              <Dot color={colors.dangerText} size={10} />
            )}
          </View>
        </RowFigures>
      }
      onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
    />
  );
});

const styles = StyleSheet.create({
  status: { height: 22, justifyContent: 'center' },
});
