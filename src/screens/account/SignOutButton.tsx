import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useSignOut } from '../../navigation/useSignOut';

export function SignOutButton() {
  const { t } = useTranslation();
  return (
    <Button
      variant="dangerOutline"
      icon="right-from-bracket"
      label={t('actions.signOut')}
      onPress={useSignOut()}
    />
  );
}
