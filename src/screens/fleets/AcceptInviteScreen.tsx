import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { AccountLoadingScreen } from '../../navigation/AccountLoadingScreen';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { AccountContext } from '../../store/account';
import { useSession } from '../../store/session';
import { AuthLayout } from '../auth/AuthLayout';
import { ReceivedInvites } from './ReceivedInvites';
import type { FleetsRoutes } from './routes';

function SignedOutInvite({ email }: { email?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AuthLayout
      title={t('fleets.invites.welcomeTitle')}
      subtitle={
        email
          ? t('fleets.invites.welcomeMessageFor', { email })
          : t('fleets.invites.welcomeMessage')
      }
    >
      <Button
        label={t('auth.signUpLink')}
        onPress={() => navigation.navigate('SignUp', { email })}
      />
      <Button
        variant="secondary"
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn', { email })}
      />
    </AuthLayout>
  );
}

export function AcceptInviteScreen({
  route,
}: ScreenProps<FleetsRoutes, 'AcceptInvite'>) {
  const isSignedIn = useSession(state => state.userId !== null);
  const { user } = useContext(AccountContext);
  if (!isSignedIn) {
    return <SignedOutInvite email={route.params?.email} />;
  }
  return user ? (
    <ReceivedInvites linkToken={route.params?.token} />
  ) : (
    <AccountLoadingScreen />
  );
}
