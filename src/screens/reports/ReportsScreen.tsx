import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.Reports')}>
      {null}
    </Screen>
  );
}
