import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, showErrorToast, showToast } from '../../components';

export function ResendCodeButton({ sendCode }: { sendCode(): Promise<void> }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast(t('auth.code.resent')),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="text"
      label={t('auth.code.resend')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}
