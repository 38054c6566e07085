import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';

/** Shown in a row while a change to it is being saved. */
export function RowSpinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('members.saving')}
      color={useTheme().colors.accentText}
    />
  );
}
