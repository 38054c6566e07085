import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { resendVerificationCode, verifyEmail } from '../../api/account';
import { StateMessage, SubmitFooter } from '../../components';
import { useUser } from '../../store/account';
import { spacing } from '../../theme';
import { createSubmitHandler } from '../../utils/forms';
import { CodeField, createCodeSchema } from '../auth/fields';
import { ResendCodeButton } from '../auth/ResendCodeButton';

/** Asks for the mailed code. On success, `useUser().isEmailVerified` becomes true. */
export function VerifyEmailForm({ title }: { title: string }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const form = useForm({
    resolver: zodResolver(z.object({ code: createCodeSchema() })),
    defaultValues: { code: '' },
  });
  const submitForm = createSubmitHandler(form, verifyEmail);
  return (
    <StateMessage
      icon="envelope-open-text"
      title={title}
      message={t('account.verify.message', { email })}
    >
      <CodeField
        control={form.control}
        name="code"
        style={styles.field}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter
        control={form.control}
        label={t('account.verify.submit')}
        onSubmit={submitForm}
      />
      <ResendCodeButton sendCode={resendVerificationCode} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.sm },
});
