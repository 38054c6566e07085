import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen } from '../../components';
import { useUser } from '../../store/account';
import { VerifyEmailBanner } from '../account/VerifyEmailBanner';
import { FleetSwitcher } from '../fleets/FleetSwitcher';
import { InviteBanner } from '../fleets/InviteBanner';
import { Avatar } from '../members/Avatar';
import { UnsyncedEditsRow } from '../offline/UnsyncedEditsRow';

const DESTINATION_ICONS = {
  Geofences: 'draw-polygon',
  Members: 'users',
  Settings: 'gear',
  Support: 'headset',
} as const;

function DestinationRow({ name }: { name: keyof typeof DESTINATION_ICONS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={DESTINATION_ICONS[name]}
      title={t(`more.${name}.title`)}
      subtitle={t(`more.${name}.summary`)}
      hasChevron
      onPress={() => navigation.navigate(name)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen isTab title={t('tabs.More')}>
      <InviteBanner />
      <VerifyEmailBanner />
      <UnsyncedEditsRow />
      <Card title={t('more.fleet')}>
        <FleetSwitcher />
        <DestinationRow name="Geofences" />
        <DestinationRow name="Members" />
      </Card>
      <Card title={t('more.you')}>
        <ListRow
          icon="user"
          title={t('account.title')}
          subtitle={user.email}
          trailing={<Avatar person={user} />}
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
        <DestinationRow name="Settings" />
        <DestinationRow name="Support" />
      </Card>
    </Screen>
  );
}
