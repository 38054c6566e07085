import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../api/account';
import { getPlatform } from '../../platform';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { ServerAddress } from './ServerAddress';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AuthLayout
      title={t('appName')}
      pageTitle={t('auth.signIn')}
      subtitle={t('auth.tagline')}
      alternative={{
        prompt: t('auth.signUpPrompt'),
        label: t('auth.signUpLink'),
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <CredentialsForm submitLabel={t('auth.signIn')} onSubmit={signIn} />
      {getPlatform().server.isConfigurable && <ServerAddress />}
    </AuthLayout>
  );
}
