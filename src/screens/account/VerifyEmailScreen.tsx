import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, StateMessage } from '../../components';
import { useUser } from '../../store/account';
import { useGoHome } from '../fleets/useGoHome';
import { VerifyEmailForm } from './VerifyEmailForm';

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = useGoHome();
  const { email, isEmailVerified } = useUser();
  return (
    <Screen title={t('account.verify.title')}>
      {isEmailVerified ? (
        <StateMessage
          icon="envelope-circle-check"
          title={t('account.verify.done')}
          message={t('account.verify.doneMessage', { email })}
          action={{
            label: t('actions.done'),
            onPress: () =>
              navigation.canGoBack() ? navigation.goBack() : goHome(),
          }}
        />
      ) : (
        <VerifyEmailForm title={t('account.verify.heading')} />
      )}
    </Screen>
  );
}
