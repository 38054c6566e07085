import { useTranslation } from 'react-i18next';
import { signUp } from '../../api/account';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import type { AuthRoutes } from './routes';

export function SignUpScreen({
  navigation,
  route,
}: ScreenProps<AuthRoutes, 'SignUp'>) {
  const { t } = useTranslation();
  return (
    <AuthLayout
      title={t('auth.signUpTitle')}
      subtitle={t('auth.signUpSubtitle')}
      alternative={{
        prompt: t('auth.signInPrompt'),
        label: t('auth.signIn'),
        onPress: () => navigation.popTo('SignIn', route.params),
      }}
    >
      <CredentialsForm
        submitLabel={t('auth.signUp')}
        defaultEmail={route.params?.email}
        isNewPassword
        onSubmit={signUp}
      />
    </AuthLayout>
  );
}
