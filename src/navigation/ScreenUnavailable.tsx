import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/reachability';
import { Screen, StateMessage } from '../components';
import { getPlatform } from '../platform';

/**
 * Replaces a screen whose script failed to download, because the connection dropped or a
 * deployment removed the file. A browser remembers a failed import until the page reloads.
 */
export function ScreenUnavailable() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('appName')}>
      <StateMessage
        icon="triangle-exclamation"
        color="dangerText"
        title={t('states.errorTitle')}
        message={t('errors.unreachable')}
        action={{
          label: t('actions.retry'),
          icon: 'rotate-right',
          disabled: !isOnline,
          onPress: () => getPlatform().reloadApp?.(),
        }}
      />
    </Screen>
  );
}
