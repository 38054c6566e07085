import { useTranslation } from 'react-i18next';
import { signIn } from '../../api/account';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { getPlatform } from '../../platform';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import type { AuthRoutes } from './routes';
import { ServerAddress } from './ServerAddress';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<AuthRoutes, 'SignIn'>) {
  const { t } = useTranslation();
  return (
    <AuthLayout
      title={t('appName')}
      pageTitle={t('auth.signIn')}
      subtitle={t('auth.tagline')}
      alternative={{
        prompt: t('auth.signUpPrompt'),
        label: t('auth.signUpLink'),
        onPress: () => navigation.navigate('SignUp', route.params),
      }}
    >
      <CredentialsForm
        submitLabel={t('auth.signIn')}
        defaultEmail={route.params?.email}
        onSubmit={signIn}
        onForgotPassword={email =>
          navigation.navigate('ForgotPassword', { email })
        }
      />
      {getPlatform().server.isConfigurable && <ServerAddress />}
    </AuthLayout>
  );
}
