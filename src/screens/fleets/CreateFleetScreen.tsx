import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateFleet } from '../../api/fleets';
import type { Schemas } from '../../api/types';
import { openInFleet } from '../../navigation/openInFleet';
import { useSignOut } from '../../navigation/useSignOut';
import { getPlatform } from '../../platform';
import { AuthLayout } from '../auth/AuthLayout';
import { FleetForm } from './FleetForm';

const MILE_REGION_PATTERN = /-(US|GB)\b/;

export function CreateFleetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const createFleet = useCreateFleet();
  const { locale, timeZone } = getPlatform().device;

  async function handleSubmit(settings: Schemas['FleetRequest']) {
    const fleet = await createFleet.mutateAsync(settings);
    openInFleet(fleet.id, 'Tabs', { screen: 'Vehicles' });
  }

  return (
    <AuthLayout
      title={t('fleets.createTitle')}
      subtitle={t('fleets.createSubtitle')}
      alternative={
        navigation.canGoBack()
          ? { label: t('actions.cancel'), onPress: () => navigation.goBack() }
          : { label: t('actions.signOut'), onPress: signOut }
      }
    >
      <FleetForm
        defaultValues={{
          name: '',
          timeZone,
          unit: MILE_REGION_PATTERN.test(locale) ? 'mi' : 'km',
        }}
        submitLabel={t('fleets.create')}
        onSubmit={handleSubmit}
      />
    </AuthLayout>
  );
}
