import { t } from 'i18next';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormTextField } from '../../components';

type FieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
> & { label?: string };

export function createPasswordSchema() {
  return z.string().check(z.minLength(1, t('validation.required')));
}

export function createCodeSchema() {
  return z.string().check(z.trim(), z.regex(/^\d{6}$/, t('auth.code.invalid')));
}

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label={t('auth.email')}
      icon="envelope"
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  return (
    <FormTextField
      label={t('auth.password')}
      icon="lock"
      isPassword
      hint={isNew ? t('auth.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label={t('auth.code.label')}
      icon="key"
      placeholder={t('auth.code.placeholder')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
