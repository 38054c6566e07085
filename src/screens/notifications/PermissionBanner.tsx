import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../notifications/useNotificationPermission';
import { getPlatform } from '../../platform';

/** Browsers show their permission dialog only in response to a press. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="bell"
      message={t('notifications.permission.prompt')}
      action={{
        label: t('notifications.permission.request'),
        onPress: requestNotificationPermission,
      }}
    />
  );
}

/** Renders nothing while the device may show notifications. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const { openSettings } = getPlatform().notifications;

  if (permission === 'undetermined') {
    return <PermissionPrompt />;
  }
  if (permission === 'unsupported') {
    return <Banner message={t('notifications.permission.unsupported')} />;
  }
  return (
    permission === 'denied' && (
      <Banner
        tone="warning"
        icon="bell-slash"
        message={t(
          `notifications.permission.${openSettings ? 'denied' : 'deniedInBrowser'}`,
        )}
        action={
          openSettings && {
            label: t('notifications.permission.openSettings'),
            onPress: openSettings,
          }
        }
      />
    )
  );
}
