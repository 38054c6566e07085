import type { ComponentProps } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useIsOnline } from '../../api/reachability';
import { Button, FormError } from '../../components';

interface SubmitFooterProps<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant'
> {
  control: Control<Values, unknown, Output>;
  onSubmit(): void;
}

/** The error and main button of a form that needs a connection. */
export function SubmitFooter<Values extends FieldValues, Output>({
  control,
  onSubmit,
  ...button
}: SubmitFooterProps<Values, Output>) {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button
        disabled={!isOnline}
        isBusy={isSubmitting}
        onPress={onSubmit}
        {...button}
      />
    </>
  );
}
