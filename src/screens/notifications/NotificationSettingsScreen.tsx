import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type NotificationPreferences,
  useNotificationPreferences,
  useUpdateNotificationPreferences,
} from '../../api/notifications';
import { useIsOnline } from '../../api/reachability';
import {
  Card,
  QueryContent,
  Screen,
  showErrorToast,
  showToast,
  SwitchRow,
  Text,
} from '../../components';
import { useUser } from '../../store/account';
import { spacing } from '../../theme';
import { VerifyEmailBanner } from '../account/VerifyEmailBanner';
import { ALERT_APPEARANCE, ALERT_TYPES } from '../alerts/alertTypes';
import { PermissionBanner } from './PermissionBanner';
import { QuietHoursCard } from './QuietHoursCard';

const SKELETON_HEIGHTS = [420, 124, 180];

function PreferenceCards({
  preferences,
}: {
  preferences: NotificationPreferences;
}) {
  const { t } = useTranslation();
  const disabled = !useIsOnline();
  const mutation = useUpdateNotificationPreferences();
  const { enabledTypes } = preferences;

  function saveChanges(changes: Partial<NotificationPreferences>) {
    mutation
      .mutateAsync(changes)
      .then(() => showToast(t('notifications.saved')), showErrorToast);
  }

  return (
    <>
      <Card title={t('notifications.typesTitle')}>
        {ALERT_TYPES.map(type => (
          <SwitchRow
            key={type}
            icon={ALERT_APPEARANCE[type].icon}
            iconColor={ALERT_APPEARANCE[type].color}
            title={t(`alerts.types.${type}`)}
            subtitle={t(`notifications.typeHints.${type}`)}
            value={enabledTypes.includes(type)}
            disabled={disabled}
            onChange={isEnabled =>
              saveChanges({
                enabledTypes: isEnabled
                  ? [...enabledTypes, type]
                  : enabledTypes.filter(other => other !== type),
              })
            }
          />
        ))}
      </Card>
      <QuietHoursCard
        preferences={preferences}
        disabled={disabled}
        onChange={saveChanges}
      />
      <Card title={t('notifications.email.title')}>
        <SwitchRow
          icon="envelope"
          title={t('notifications.email.enable')}
          subtitle={useUser().email}
          value={preferences.isEmailEnabled}
          disabled={disabled}
          onChange={isEmailEnabled => saveChanges({ isEmailEnabled })}
        />
        <Text size="caption" color="textMuted" style={styles.hint}>
          {t('notifications.email.hint')}
        </Text>
      </Card>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationPreferences();
  return (
    <Screen
      title={t('notifications.title')}
      subtitle={t('notifications.subtitle')}
    >
      <PermissionBanner />
      <VerifyEmailBanner />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {preferences => <PreferenceCards preferences={preferences} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
