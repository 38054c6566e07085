import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditContent, Plan, WithEdit } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import {
  Card,
  Chip,
  ChipRow,
  FieldRow,
  FormTextField,
  Screen,
  SubmitFooter,
  Text,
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
import { formatOdometerInput } from '../records/odometerInput';
import { RecordDateField } from '../records/RecordDateField';
import { RemoveButton } from '../records/RemoveButton';
import { useRecordForm } from '../records/useRecordForm';
import { createPlanSchema, getIntervalInput } from './planSchema';
import { listPresets, type Preset } from './presets';

interface PlanFormProps {
  vehicle: Vehicle;
  /** Absent for a new plan. */
  plan?: WithEdit<'plan'>;
}

export function PlanForm({ vehicle, plan }: PlanFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(createPlanSchema(format)),
    defaultValues: {
      title: plan?.title ?? '',
      ...getIntervalInput(plan ?? { everyKm: null, everyDays: null }, format),
      lastDoneAt: plan?.lastDoneAt ?? format.getToday(),
      lastDoneKm: plan
        ? formatOdometerInput(format, plan.lastDoneKm)
        : formatOdometerInput(format, vehicle.odometerKm, 0),
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const { id, closeForm } = useRecordForm(plan?.id, isDirty);

  function applyPreset(preset: Preset) {
    const values = {
      ...form.getValues(),
      title: preset.title,
      ...getIntervalInput(preset, format),
    };
    form.reset(values, { keepDefaultValues: true });
  }

  const handleSubmit = createSubmitHandler(form, async values => {
    const changes = pickChanges(values, dirtyFields);
    const content: EditContent = plan
      ? {
          kind: 'plan',
          action: 'update',
          record: { ...omitEdit(plan), ...changes },
          changes,
        }
      : {
          kind: 'plan',
          action: 'create',
          record: { ...values, id, vehicleId: vehicle.id },
        };
    await saveEdit(vehicle, content, t('maintenance.plan.saved'));
    closeForm();
  });

  const deletePlan = (record: Plan) =>
    confirmDelete(
      vehicle,
      { kind: 'plan', action: 'delete', record },
      {
        title: t('maintenance.plan.deleteTitle', { title: record.title }),
        message: t('maintenance.plan.deleteMessage'),
        deletedMessage: t('maintenance.plan.deleted'),
      },
    );

  return (
    <Screen
      title={t(plan ? 'maintenance.plan.edit' : 'maintenance.plan.add')}
      subtitle={vehicle.name}
      toolbar={
        !plan && (
          <ChipRow>
            {listPresets(vehicle, format).map(preset => (
              <Chip
                key={preset.title}
                role="button"
                icon={preset.icon}
                label={preset.title}
                onPress={() => applyPreset(preset)}
              />
            ))}
          </ChipRow>
        )
      }
      footer={
        <SubmitFooter
          isEnabledOffline
          control={control}
          label={t('maintenance.plan.save')}
          onSubmit={handleSubmit}
        />
      }
    >
      {!isSubmitting && <EditNotice edit={plan?.edit} />}
      <FormTextField
        control={control}
        name="title"
        label={t('maintenance.plan.name')}
        placeholder={t('maintenance.plan.namePlaceholder')}
      />
      <Card isPadded title={t('maintenance.plan.repeat')}>
        <FieldRow>
          <FormTextField
            control={control}
            name="everyKm"
            label={t('maintenance.plan.everyKm')}
            unit={format.odometer.unit}
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="everyDays"
            label={t('maintenance.plan.everyDays')}
            unit={t('maintenance.plan.days')}
            inputMode="numeric"
          />
        </FieldRow>
        <Text size="caption" color="textMuted">
          {t('maintenance.plan.repeatHint')}
        </Text>
      </Card>
      <Card isPadded title={t('maintenance.plan.lastDone')}>
        <FieldRow>
          <RecordDateField control={control} name="lastDoneAt" />
          <FormTextField
            control={control}
            name="lastDoneKm"
            label={t('maintenance.service.odometer')}
            unit={format.odometer.unit}
            inputMode="decimal"
          />
        </FieldRow>
      </Card>
      {plan && (
        <RemoveButton
          edit={plan.edit}
          deleteLabel={t('maintenance.plan.delete')}
          deleteRecord={() => deletePlan(plan)}
          onRemoved={closeForm}
        />
      )}
    </Screen>
  );
}
