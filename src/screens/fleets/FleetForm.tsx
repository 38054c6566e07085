import { zodResolver } from '@hookform/resolvers/zod';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { Schemas } from '../../api/types';
import {
  Button,
  FormError,
  FormSelectField,
  FormTextField,
  type Option,
} from '../../components';
import { createSubmitHandler, createTextSchema } from '../../utils/forms';

const UNITS = ['km', 'mi'] as const;

type FleetSettings = Schemas['FleetRequest'];

/** `currentName` can be an alias that the list lacks, such as the device's Asia/Calcutta. */
function listTimeZones(currentName: string): Option[] {
  return [...new Set([currentName, ...timeZoneNames, 'UTC'])].map(name => {
    const [city = name, ...regions] = name
      .replaceAll('_', ' ')
      .split('/')
      .reverse();
    return {
      value: name,
      label: city,
      description: regions.join(', ') || undefined,
    };
  });
}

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
  const { control } = form;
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
          label: t(`fleets.units.${value}`),
        }))}
      />
      <FormError control={control} />
      <Button
        label={submitLabel}
        isBusy={form.formState.isSubmitting}
        onPress={createSubmitHandler(form, onSubmit)}
      />
    </>
  );
}
