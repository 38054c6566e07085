import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { changePassword } from '../../api/account';
import { Screen, showToast, SubmitFooter } from '../../components';
import { createSubmitHandler } from '../../utils/forms';
import { createPasswordSchema, PasswordField } from '../auth/fields';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: createPasswordSchema(),
        newPassword: createPasswordSchema(),
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = createSubmitHandler(form, async values => {
    await changePassword(values);
    showToast(t('account.password.done'));
    navigation.dispatch(StackActions.popTo('Account'));
  });
  return (
    <Screen
      title={t('account.password.title')}
      subtitle={t('account.password.summary')}
      footer={
        <SubmitFooter
          control={form.control}
          label={t('account.password.title')}
          onSubmit={submitForm}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        isNew
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
