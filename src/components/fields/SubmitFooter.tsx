import type { ComponentProps } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/reachability';
import { Button } from '../Button';
import { Text } from '../Text';
import { FormError } from './FormFields';

/** Says why a form's button is disabled. Renders nothing while online. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Text size="label" color="textMuted" align="center">
      {t('states.needsConnection')}
    </Text>
  );
}

interface SubmitFooterProps<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant'
> {
  control: Control<Values, unknown, Output>;
  /** Keeps the button enabled without a connection. */
  isEnabledOffline?: boolean;
  onSubmit(): void;
}

/** A form's error and main button. */
export function SubmitFooter<Values extends FieldValues, Output>({
  control,
  isEnabledOffline = false,
  onSubmit,
  ...button
}: SubmitFooterProps<Values, Output>) {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      {!isEnabledOffline && <ConnectionNotice />}
      <Button
        disabled={!isOnline && !isEnabledOffline}
        isBusy={isSubmitting}
        onPress={onSubmit}
        {...button}
      />
    </>
  );
}
