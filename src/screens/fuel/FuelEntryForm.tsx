import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditContent, FuelEntry, WithEdit } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import {
  FieldRow,
  FormSwitchRow,
  FormTextField,
  Screen,
  SubmitFooter,
} from '../../components';
import { useFormat } from '../../utils/format';
import { createSubmitHandler } from '../../utils/forms';
import {
  confirmDelete,
  omitEdit,
  pickChanges,
  saveEdit,
} from '../records/editActions';
import { EditNotice } from '../records/EditStatus';
import { RecordDateField } from '../records/RecordDateField';
import { RemoveButton } from '../records/RemoveButton';
import { useRecordForm } from '../records/useRecordForm';
import {
  createFuelSchema,
  CURRENCY_PATTERN,
  getEntryInput,
  getNewEntryInput,
} from './fuelForm';
import { getFuelTerms } from './fuelTerms';

interface FuelEntryFormProps {
  vehicle: Vehicle;
  /** Absent for a new entry. */
  entry?: WithEdit<'fuel'>;
  latest?: FuelEntry;
}

export function FuelEntryForm({ vehicle, entry, latest }: FuelEntryFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { context, volume } = getFuelTerms(vehicle, format);
  const form = useForm({
    resolver: zodResolver(createFuelSchema(format, volume)),
    defaultValues: entry
      ? getEntryInput(entry, format, volume)
      : getNewEntryInput(vehicle, latest, format),
  });
  const { control } = form;
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const { id, closeForm } = useRecordForm(entry?.id, isDirty);

  const [volumeText, costText, currency] = useWatch({
    control,
    name: ['litres', 'cost', 'currency'],
  });
  const [amount, cost] = [
    format.parseNumber(volumeText),
    format.parseNumber(costText),
  ];
  const priceHint =
    amount && cost && CURRENCY_PATTERN.test(currency)
      ? t('fuel.unitPrice', {
          price: format.money(cost / amount, currency),
          unit: volume.unit,
        })
      : undefined;
  const odometerHint =
    latest && !entry
      ? t('fuel.previousOdometer', {
          odometer: format.odometer.format(latest.odometerKm).text,
          date: format.date(latest.date),
        })
      : undefined;

  const handleSubmit = createSubmitHandler(form, async values => {
    const changes = pickChanges(values, dirtyFields);
    const content: EditContent = entry
      ? {
          kind: 'fuel',
          action: 'update',
          record: { ...omitEdit(entry), ...changes },
          changes,
        }
      : {
          kind: 'fuel',
          action: 'create',
          record: {
            ...values,
            id,
            vehicleId: vehicle.id,
            distanceKm: null,
            litresPer100Km: null,
          },
        };
    await saveEdit(vehicle, content, t('fuel.saved', { context }));
    closeForm();
  });

  const deleteEntry = (record: FuelEntry) =>
    confirmDelete(
      vehicle,
      { kind: 'fuel', action: 'delete', record },
      {
        title: t('fuel.deleteTitle'),
        message: t('fuel.deleteMessage'),
        deletedMessage: t('fuel.deleted'),
      },
    );

  return (
    <Screen
      title={t(entry ? 'fuel.edit' : 'fuel.add', { context })}
      subtitle={vehicle.name}
      footer={
        <SubmitFooter
          isEnabledOffline
          control={control}
          label={t('fuel.save', { context })}
          onSubmit={handleSubmit}
        />
      }
    >
      {!isSubmitting && <EditNotice edit={entry?.edit} />}
      <FieldRow>
        <RecordDateField control={control} name="date" />
        <FormTextField
          control={control}
          name="litres"
          label={t('fuel.volume', { context })}
          unit={volume.unit}
          inputMode="decimal"
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="cost"
          label={t('fuel.cost')}
          hint={priceHint}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="currency"
          label={t('fuel.currency')}
          maxLength={3}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="odometerKm"
        label={t('fuel.odometer')}
        unit={format.odometer.unit}
        hint={odometerHint}
        inputMode="decimal"
      />
      <FormSwitchRow
        control={control}
        name="isFullTank"
        title={t('fuel.isFullTank', { context })}
        subtitle={t('fuel.isFullTankHint', { context })}
      />
      <FormSwitchRow
        control={control}
        name="hasMissedFill"
        title={t('fuel.hasMissedFill')}
        subtitle={t('fuel.hasMissedFillHint')}
      />
      {entry && (
        <RemoveButton
          edit={entry.edit}
          deleteLabel={t('fuel.delete', { context })}
          deleteRecord={() => deleteEntry(entry)}
          onRemoved={closeForm}
        />
      )}
    </Screen>
  );
}
