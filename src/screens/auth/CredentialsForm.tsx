import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { Schemas } from '../../api/types';
import { Button, FormError, FormTextField } from '../../components';
import { createEmailSchema, createSubmitHandler } from '../../utils/forms';

interface CredentialsFormProps {
  submitLabel: string;
  isNewPassword?: boolean;
  onSubmit(credentials: Schemas['CredentialsRequest']): Promise<void>;
  /** Shown between the password and the button. */
  children?: ReactNode;
}

export function CredentialsForm({
  submitLabel,
  isNewPassword,
  onSubmit,
  children,
}: CredentialsFormProps) {
  const { t } = useTranslation();
  const schema = z.object({
    email: createEmailSchema(),
    password: z.string().check(z.minLength(1, t('validation.required'))),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = createSubmitHandler(form, onSubmit, {
    duplicate_email: 'email',
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        icon="envelope"
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        icon="lock"
        isPassword
        hint={isNewPassword ? t('auth.passwordHint') : undefined}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {children}
      <FormError control={form.control} />
      <Button
        label={submitLabel}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
