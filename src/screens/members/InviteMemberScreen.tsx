import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useCreateInvite } from '../../api/invites';
import {
  FormTextField,
  Screen,
  showToast,
  SubmitFooter,
  useDiscardGuard,
} from '../../components';
import { useFleet, useUser } from '../../store/account';
import { createEmailSchema, createSubmitHandler } from '../../utils/forms';
import { VerifyEmailForm } from '../account/VerifyEmailForm';
import { RolePicker } from './RolePicker';

export function InviteMemberScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const fleet = useFleet();
  const creation = useCreateInvite();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(),
        role: z.enum(['member', 'owner']),
      }),
    ),
    defaultValues: { email: '', role: 'member' as const },
  });
  const { field: roleField } = useController({
    control: form.control,
    name: 'role',
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async values => {
    const { email } = await creation.mutateAsync({
      ...values,
      fleetId: fleet.id,
    });
    showToast(t('members.invites.sent', { email }));
    releaseGuard();
    navigation.dispatch(StackActions.popTo('Members'));
  });

  const header = { title: t('members.invite.title'), subtitle: fleet.name };
  if (!user.isEmailVerified) {
    return (
      <Screen {...header}>
        <VerifyEmailForm title={t('members.invite.verifyTitle')} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <SubmitFooter
          control={form.control}
          label={t('members.invite.submit')}
          onSubmit={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('members.invite.email')}
        hint={t('members.invite.emailHint')}
        placeholder={t('members.invite.emailPlaceholder')}
        icon="envelope"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
    </Screen>
  );
}
