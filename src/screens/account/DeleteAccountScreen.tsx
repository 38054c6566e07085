import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { deleteAccount } from '../../api/account';
import { useFleets } from '../../api/fleets';
import {
  Banner,
  confirmAction,
  Screen,
  showToast,
  SubmitFooter,
} from '../../components';
import { useUser } from '../../store/account';
import { createSubmitHandler } from '../../utils/forms';
import { createPasswordSchema, PasswordField } from '../auth/fields';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useUser();
  const ownsFleet = useFleets().data?.some(({ role }) => role === 'owner');
  const form = useForm({
    resolver: zodResolver(z.object({ password: createPasswordSchema() })),
    defaultValues: { password: '' },
  });
  const submitForm = createSubmitHandler(form, async values => {
    const isConfirmed = await confirmAction({
      title: t('account.delete.confirmTitle'),
      message: t('account.delete.confirmMessage', { email }),
      confirmLabel: t('account.delete.confirm'),
    });
    if (isConfirmed) {
      await deleteAccount(values);
      showToast(t('account.delete.done'));
    }
  });
  return (
    <Screen
      title={t('account.delete.title')}
      subtitle={email}
      footer={
        <SubmitFooter
          control={form.control}
          variant="danger"
          label={t('account.delete.title')}
          onSubmit={submitForm}
        />
      }
    >
      <Banner tone="warning" message={t('account.delete.warning')} />
      {ownsFleet && <Banner message={t('account.delete.ownerNote')} />}
      <PasswordField
        control={form.control}
        name="password"
        hint={t('account.delete.passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
