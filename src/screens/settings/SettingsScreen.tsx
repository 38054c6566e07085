import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Card, ListRow, Screen, Text } from '../../components';
import { useFleet, useIsOwner } from '../../store/account';
import { SignOutButton } from '../account/SignOutButton';
import { getTimeZoneOption } from '../fleets/timeZones';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { DataCredits } from './DataCredits';
import { ThemeSettings } from './ThemeSettings';
import { UnitSettings } from './UnitSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fleet = useFleet();
  const isOwner = useIsOwner();
  const fleetSummary = t('settings.fleetSummary', {
    city: getTimeZoneOption(fleet.timeZone).label,
    unit: t(`settings.units.names.${fleet.unit}`),
  });
  return (
    <Screen title={t('settings.title')}>
      <PermissionBanner />
      <Card>
        <ListRow
          icon="bell"
          title={t('notifications.title')}
          subtitle={t('settings.notificationsSummary')}
          hasChevron
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="truck"
          title={isOwner ? t('fleets.settings.title') : fleet.name}
          subtitle={isOwner ? `${fleet.name} · ${fleetSummary}` : fleetSummary}
          hasChevron={isOwner}
          onPress={
            isOwner ? () => navigation.navigate('FleetSettings') : undefined
          }
        />
      </Card>
      <UnitSettings />
      <ThemeSettings />
      <SignOutButton />
      <DataCredits />
      <Text size="caption" color="textMuted" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
