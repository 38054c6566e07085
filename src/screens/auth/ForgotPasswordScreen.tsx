import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { requestPasswordReset } from '../../api/account';
import { SubmitFooter } from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { createEmailSchema, createSubmitHandler } from '../../utils/forms';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';
import type { AuthRoutes } from './routes';

export function CodeRequestForm({
  defaultEmail = '',
}: {
  defaultEmail?: string;
}) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = createSubmitHandler(form, async ({ email }) => {
    await requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email });
  });
  return (
    <AuthLayout
      title={t('auth.forgot.title')}
      subtitle={t('auth.forgot.subtitle')}
      alternative={{
        label: t('auth.backToSignIn'),
        onPress: () => navigation.dispatch(StackActions.popTo('SignIn')),
      }}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter
        isEnabledOffline
        control={form.control}
        label={t('auth.forgot.submit')}
        onSubmit={submitForm}
      />
    </AuthLayout>
  );
}

export function ForgotPasswordScreen({
  route,
}: ScreenProps<AuthRoutes, 'ForgotPassword'>) {
  return <CodeRequestForm defaultEmail={route.params?.email} />;
}
