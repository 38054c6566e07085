import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';

/** Takes the place of a row's badge while a change to that row is being saved. */
export function RowSpinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('members.saving')}
      color={useTheme().colors.accentText}
    />
  );
}
