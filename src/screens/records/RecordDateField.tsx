import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../components';
import { useFormat } from '../../utils/format';

/** The day of a fill-up or a service, which cannot be after today. */
export function RecordDateField<Values extends FieldValues, Output>(
  props: Pick<
    ComponentProps<typeof FormDateTimeField<Values, Output>>,
    'control' | 'name'
  >,
) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FormDateTimeField
      mode="date"
      label={t('records.date')}
      maxDate={format.getToday()}
      {...props}
    />
  );
}
