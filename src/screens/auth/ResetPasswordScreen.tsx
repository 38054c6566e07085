import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { requestPasswordReset, resetPassword } from '../../api/account';
import { showToast, SubmitFooter } from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { createSubmitHandler } from '../../utils/forms';
import { AuthLayout } from './AuthLayout';
import {
  CodeField,
  createCodeSchema,
  createPasswordSchema,
  PasswordField,
} from './fields';
import { CodeRequestForm } from './ForgotPasswordScreen';
import { ResendCodeButton } from './ResendCodeButton';
import type { AuthRoutes } from './routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<AuthRoutes, 'ResetPassword'>) {
  const { t } = useTranslation();
  const email = route.params?.email ?? '';
  const form = useForm({
    resolver: zodResolver(
      z.object({ code: createCodeSchema(), password: createPasswordSchema() }),
    ),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = createSubmitHandler(form, async values => {
    await resetPassword({ ...values, email });
    showToast(t('account.password.done'));
  });
  if (!email) {
    return <CodeRequestForm />;
  }
  return (
    <AuthLayout
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle', { email })}
      alternative={{
        label: t('auth.backToSignIn'),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <CodeField
        control={form.control}
        name="code"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        isNew
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter
        isEnabledOffline
        control={form.control}
        label={t('auth.reset.submit')}
        onSubmit={submitForm}
      />
      <ResendCodeButton sendCode={() => requestPasswordReset(email)} />
    </AuthLayout>
  );
}
