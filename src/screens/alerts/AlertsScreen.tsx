import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.Alerts')}>
      {null}
    </Screen>
  );
}
