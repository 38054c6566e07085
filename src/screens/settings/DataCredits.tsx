import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, Icon, ListRow, showErrorToast } from '../../components';

const SOURCES = [
  { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'geoNames', url: 'https://www.geonames.org/about.html' },
  { key: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function DataCredits() {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.credits.title')}>
      {SOURCES.map(({ key, url }) => (
        <ListRow
          key={key}
          role="link"
          title={t(`settings.credits.${key}.name`)}
          subtitle={t(`settings.credits.${key}.use`)}
          trailing={
            <Icon
              name="arrow-up-right-from-square"
              size={12}
              color="textMuted"
            />
          }
          onPress={() => Linking.openURL(url).catch(showErrorToast)}
        />
      ))}
    </Card>
  );
}
