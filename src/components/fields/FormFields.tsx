/** The fields, bound to react-hook-form by `control` and `name`. */
import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  useFormState,
} from 'react-hook-form';
import { Banner } from '../Banner';
import { SwitchRow } from '../SwitchRow';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<string>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateTimeFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof SwitchRow>, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

/** Shows a failure that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
