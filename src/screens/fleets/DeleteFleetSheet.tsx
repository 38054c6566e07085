import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useDeleteFleet } from '../../api/fleets';
import {
  Banner,
  FormTextField,
  Sheet,
  showToast,
  SubmitFooter,
} from '../../components';
import { useFleet } from '../../store/account';
import { createSubmitHandler } from '../../utils/forms';

export function DeleteFleetSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { id, name } = useFleet();
  const deletion = useDeleteFleet();
  const nameSchema = z
    .string()
    .check(
      z.refine(
        text => text.trim().toLowerCase() === name.toLowerCase(),
        t('fleets.delete.mismatch'),
      ),
    );
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: '' },
  });
  const submitForm = createSubmitHandler(form, async () => {
    await deletion.mutateAsync(id);
    showToast(t('fleets.delete.done', { name }));
  });
  return (
    <Sheet
      title={t('fleets.delete.title', { name })}
      onClose={onClose}
      footer={
        <SubmitFooter
          control={form.control}
          variant="danger"
          label={t('fleets.delete.confirm')}
          onSubmit={submitForm}
        />
      }
    >
      <Banner tone="warning" message={t('fleets.delete.warning')} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('fleets.delete.label')}
        placeholder={name}
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
