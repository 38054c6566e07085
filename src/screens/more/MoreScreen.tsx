import { useTranslation } from 'react-i18next';
import { ListRow, Screen } from '../../components';
import { useSignOut } from '../../navigation/useSignOut';

export function MoreScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen isTab title={t('tabs.More')}>
      <ListRow
        icon="right-from-bracket"
        title={t('actions.signOut')}
        onPress={signOut}
      />
    </Screen>
  );
}
