import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useCreateTicket } from '../../api/tickets';
import {
  FormTextField,
  Screen,
  StateMessage,
  SubmitFooter,
  useDiscardGuard,
} from '../../components';
import { useUser } from '../../store/account';
import { createSubmitHandler, createTextSchema } from '../../utils/forms';

const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 5000;

export function NewTicketScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const { data: ticket, mutateAsync: createTicket } = useCreateTicket();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        subject: createTextSchema(MAX_SUBJECT_LENGTH),
        message: createTextSchema(MAX_MESSAGE_LENGTH),
      }),
    ),
    defaultValues: { subject: '', message: '' },
  });
  useDiscardGuard(form.formState.isDirty && !ticket);
  const submitForm = createSubmitHandler(form, createTicket);

  if (ticket) {
    return (
      <Screen title={t('support.contact')}>
        <StateMessage
          icon="circle-check"
          title={t('support.sentTitle', { number: ticket.number })}
          message={t('support.sentMessage', { email })}
          action={{
            label: t('actions.done'),
            onPress: () => navigation.dispatch(StackActions.popTo('Support')),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('support.contact')}
      footer={
        <SubmitFooter
          control={form.control}
          label={t('support.form.submit')}
          onSubmit={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="subject"
        label={t('support.form.subject')}
        placeholder={t('support.form.subjectPlaceholder')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <FormTextField
        control={form.control}
        name="message"
        label={t('support.form.message')}
        placeholder={t('support.form.messagePlaceholder')}
        hint={t('support.form.replyHint', { email })}
        multiline
      />
    </Screen>
  );
}
