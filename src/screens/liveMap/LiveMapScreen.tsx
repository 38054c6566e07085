import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function LiveMapScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.Map')}>
      {null}
    </Screen>
  );
}
