import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip } from '../../components';
import { updatePreferences, usePreferences } from '../../store/preferences';
import { spacing } from '../../theme';

const THEMES = [
  { theme: 'system', icon: 'circle-half-stroke' },
  { theme: 'light', icon: 'sun' },
  { theme: 'dark', icon: 'moon' },
] as const;

export function ThemeSettings() {
  const { t } = useTranslation();
  const selectedTheme = usePreferences(state => state.theme);
  return (
    <Card title={t('settings.theme.title')} isPadded>
      <View
        role="radiogroup"
        aria-label={t('settings.theme.title')}
        style={styles.group}
      >
        {THEMES.map(({ theme, icon }) => (
          <Chip
            key={theme}
            label={t(`settings.theme.${theme}`)}
            icon={icon}
            isSelected={theme === selectedTheme}
            onPress={() => updatePreferences({ theme })}
            style={styles.chip}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
});
