import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useUser } from '../../store/account';

/** Renders nothing once the address is verified. */
export function VerifyEmailBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useUser().isEmailVerified ? null : (
    <Banner
      tone="warning"
      icon="envelope"
      message={t('account.verify.banner')}
      action={{
        label: t('account.verify.bannerAction'),
        onPress: () => navigation.navigate('VerifyEmail'),
      }}
    />
  );
}
