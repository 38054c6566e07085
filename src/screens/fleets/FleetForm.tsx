import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { Schemas } from '../../api/types';
import {
  FormSelectField,
  FormTextField,
  SubmitFooter,
  useDiscardGuard,
} from '../../components';
import { createSubmitHandler, createTextSchema } from '../../utils/forms';
import { listTimeZones } from './timeZones';

const UNITS = ['km', 'mi'] as const;

type FleetSettings = Schemas['FleetRequest'];

interface FleetFormProps {
  defaultValues: FleetSettings;
  submitLabel: string;
  onSubmit(settings: FleetSettings): Promise<unknown>;
}

export function FleetForm({
  defaultValues,
  submitLabel,
  onSubmit,
}: FleetFormProps) {
  const { t } = useTranslation();
  const schema = z.object({
    name: createTextSchema(60),
    timeZone: z.string(),
    unit: z.enum(UNITS),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { control, formState } = form;
  useDiscardGuard(formState.isDirty && !formState.isSubmitting);
  const submitForm = createSubmitHandler(form, async settings => {
    await onSubmit(settings);
    form.reset(settings);
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fleets.name')}
        icon="truck"
        placeholder={t('fleets.namePlaceholder')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t('fleets.timeZone')}
        icon="earth-americas"
        hint={t('fleets.timeZoneHint')}
        options={listTimeZones(defaultValues.timeZone)}
      />
      <FormSelectField
        control={control}
        name="unit"
        label={t('fleets.unit')}
        icon="ruler"
        options={UNITS.map(value => ({
          value,
          label: t(`settings.units.names.${value}`),
        }))}
      />
      <SubmitFooter
        control={control}
        label={submitLabel}
        onSubmit={submitForm}
      />
    </>
  );
}
