import { t } from 'i18next';
import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod/mini';
import { getApiError, getErrorMessage } from '../api/errors';
import type { Format } from './format';

/**
 * Returns the handler that validates the form and calls `submit`. A failure appears beside its
 * field, or else in `FormError`, and the input stays. `fieldNames` maps a server field path or
 * error code to a form field, where their names differ.
 */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
  fieldNames: Record<string, FieldPath<Values>> = {},
): () => Promise<unknown> {
  function showError(error: unknown) {
    const { code = '', fieldErrors = {} } = getApiError(error) ?? {};
    const messagesByPath =
      Object.keys(fieldErrors).length > 0
        ? fieldErrors
        : { [code]: [getErrorMessage(error)] };
    for (const [path, messages] of Object.entries(messagesByPath)) {
      const name = fieldNames[path] ?? (path as FieldPath<Values>);
      const isField = get(form.getValues(), name) !== undefined;
      form.setError(
        isField ? name : 'root',
        { message: messages.join(' ') },
        { shouldFocus: true },
      );
    }
  }
  const handleSubmit = form.handleSubmit(values =>
    submit(values).catch(showError),
  );
  return () => handleSubmit();
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(1, t('validation.required')),
      z.maxLength(maxLength, t('validation.tooLong', { max: maxLength })),
    );
}

export function createEmailSchema() {
  return z.pipe(
    z.string().check(z.trim()),
    z.email({ pattern: z.regexes.unicodeEmail, error: t('validation.email') }),
  );
}

interface NumberRange {
  min: number;
  max: number;
}

/** Reads a number field's text in the user's locale. An empty field gives null. */
export function createOptionalNumberSchema(
  format: Format,
  { min, max }: NumberRange,
) {
  const formatBound = (bound: number) =>
    Number.isInteger(bound) ? format.number(bound) : format.numberInput(bound);
  const rangeMessage = t('validation.range', {
    min: formatBound(min),
    max: formatBound(max),
  });
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform(text =>
        text.trim() === '' ? null : (format.parseNumber(text) ?? NaN),
      ),
    ),
    z.nullable(
      z
        .number(t('validation.number'))
        .check(z.gte(min, rangeMessage), z.lte(max, rangeMessage)),
    ),
  );
}

export function createNumberSchema(format: Format, range: NumberRange) {
  return z.pipe(
    createOptionalNumberSchema(format, range),
    z.number(t('validation.required')),
  );
}
