import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import type { ServiceRecord, WithEdit } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import { FormTextField, Sheet, SubmitFooter } from '../../components';
import { useFormat } from '../../utils/format';
import { createSubmitHandler } from '../../utils/forms';
import { saveEdit } from '../records/editActions';
import { EditNotice } from '../records/EditStatus';
import {
  createOdometerSchema,
  formatOdometerInput,
} from '../records/odometerInput';
import { RecordDateField } from '../records/RecordDateField';

interface MarkDoneSheetProps {
  vehicle: Vehicle;
  /** The plan alone for a new service, or a whole record that the server refused. */
  service: Pick<ServiceRecord, 'planId' | 'title'> &
    Partial<WithEdit<'service'>>;
  onClose(): void;
  /** Further actions, below the main one. */
  children?: ReactNode;
}

export function MarkDoneSheet({
  vehicle,
  service,
  onClose,
  children,
}: MarkDoneSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { planId, title } = service;
  const [id] = useState(() => service.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(
      z.object({
        date: z.iso.date(t('validation.required')),
        odometerKm: createOdometerSchema(format),
      }),
    ),
    defaultValues: {
      date: service.date ?? format.getToday(),
      odometerKm: formatOdometerInput(
        format,
        service.odometerKm ?? vehicle.odometerKm,
        0,
      ),
    },
  });
  const { control } = form;

  const handleSubmit = createSubmitHandler(form, async values => {
    const record = { ...values, id, planId, title, vehicleId: vehicle.id };
    await saveEdit(
      vehicle,
      { kind: 'service', action: 'create', record },
      t('maintenance.service.saved', { title }),
    );
    onClose();
  });

  return (
    <Sheet
      title={t('maintenance.markPlanDone', { title })}
      onClose={onClose}
      footer={
        <>
          <SubmitFooter
            isEnabledOffline
            control={control}
            label={t('maintenance.service.save')}
            onSubmit={handleSubmit}
          />
          {children}
        </>
      }
    >
      <EditNotice edit={service.edit} />
      <RecordDateField control={control} name="date" />
      <FormTextField
        control={control}
        name="odometerKm"
        label={t('maintenance.service.odometer')}
        unit={format.odometer.unit}
        hint={t('maintenance.service.hint')}
        inputMode="decimal"
      />
    </Sheet>
  );
}
