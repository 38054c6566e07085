import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveAlerts } from '../api/alerts';
import { useConnection } from '../api/useConnection';
import { usePushNotifications } from '../notifications/usePushNotifications';
import { useInviteOffer } from '../screens/fleets/useInviteOffer';
import { OfflineServices } from '../screens/offline/OfflineServices';
import { type Account, AccountContext } from '../store/account';
import { useSession } from '../store/session';
import { useTheme } from '../theme';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { preloadScreens } from './lazyScreen';
import { linking } from './linking';
import { navigationRef, useOpenPendingDestination } from './openInFleet';
import { RootNavigator } from './RootNavigator';
import { useAccountQuery } from './useAccountQuery';

const NO_ACCOUNT: Account = {};

function SignedInServices() {
  useConnection();
  useLiveAlerts();
  usePushNotifications();
  useInviteOffer();
  return <OfflineServices />;
}

export function Navigation() {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const userId = useSession(state => state.userId);
  const account = useAccountQuery().data ?? NO_ACCOUNT;
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  useOpenPendingDestination(isReady ? account.fleet?.id : undefined);

  // The launch URL is resolved once, so the navigator waits until the accessible routes are known.
  if (!isReady && userId && !account.user) {
    return <AccountLoadingScreen />;
  }
  return (
    <AccountContext value={account}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{
          formatter: options =>
            [options?.title, t('appName')].filter(Boolean).join(' · '),
        }}
        onReady={() => {
          setIsReady(true);
          preloadScreens();
        }}
      >
        <RootNavigator />
      </NavigationContainer>
      {account.user && <SignedInServices key={account.user.id} />}
    </AccountContext>
  );
}
