import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasPendingInvites, useReceivedInvites } from '../../api/invites';
import { Banner } from '../../components';

/** Renders nothing unless the user has an unanswered invite. */
export function InviteBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return hasPendingInvites(useReceivedInvites().data) ? (
    <Banner
      tone="success"
      icon="envelope-open-text"
      message={t('fleets.invites.banner')}
      action={{
        label: t('fleets.invites.view'),
        onPress: () => navigation.navigate('AcceptInvite'),
      }}
    />
  ) : null;
}
