import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateFleet } from '../../api/fleets';
import type { Schemas } from '../../api/types';
import { Button } from '../../components';
import { openInFleet } from '../../navigation/openInFleet';
import { useSignOut } from '../../navigation/useSignOut';
import { getPlatform } from '../../platform';
import { AccountContext } from '../../store/account';
import { spacing } from '../../theme';
import { AuthLayout } from '../auth/AuthLayout';
import { FleetForm } from './FleetForm';
import { InviteBanner } from './InviteBanner';

const MILE_REGION_PATTERN = /-(US|GB)\b/;

export function CreateFleetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFleet = !!useContext(AccountContext).fleet;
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
      <InviteBanner />
      <FleetForm
        defaultValues={{
          name: '',
          timeZone,
          unit: MILE_REGION_PATTERN.test(locale) ? 'mi' : 'km',
        }}
        submitLabel={t('fleets.create')}
        onSubmit={handleSubmit}
      />
      {!hasFleet && (
        <View style={styles.links}>
          <Button
            variant="text"
            icon="user"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          <Button
            variant="text"
            icon="headset"
            label={t('support.title')}
            onPress={() => navigation.navigate('Support')}
          />
        </View>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
