import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import type { Schemas } from '../../api/types';
import { Button, SubmitFooter } from '../../components';
import { spacing } from '../../theme';
import { createEmailSchema, createSubmitHandler } from '../../utils/forms';
import { createPasswordSchema, EmailField, PasswordField } from './fields';

interface CredentialsFormProps {
  submitLabel: string;
  defaultEmail?: string;
  isNewPassword?: boolean;
  onSubmit(credentials: Schemas['CredentialsRequest']): Promise<void>;
  onForgotPassword?(email: string): void;
}

export function CredentialsForm({
  submitLabel,
  defaultEmail = '',
  isNewPassword,
  onSubmit,
  onForgotPassword,
}: CredentialsFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(),
        password: createPasswordSchema(),
      }),
    ),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const submitForm = createSubmitHandler(form, onSubmit, {
    duplicate_email: 'email',
  });

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={isNewPassword}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {onForgotPassword && (
        <Button
          variant="text"
          label={t('auth.forgot.link')}
          onPress={() => onForgotPassword(form.getValues('email'))}
          style={styles.forgotLink}
        />
      )}
      <SubmitFooter
        isEnabledOffline
        control={form.control}
        label={submitLabel}
        onSubmit={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
