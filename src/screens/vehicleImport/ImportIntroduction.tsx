import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Heading,
  IconCircle,
  type IconName,
  ListRow,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

const COLUMNS = [
  { name: 'name', icon: 'truck', isOptional: false },
  { name: 'plate', icon: 'id-card', isOptional: false },
  { name: 'deviceId', icon: 'satellite-dish', isOptional: false },
  { name: 'speedLimitKmh', icon: 'gauge-high', isOptional: false },
  { name: 'odometerKm', icon: 'road', isOptional: true },
  { name: 'fuelType', icon: 'gas-pump', isOptional: true },
] as const satisfies { name: string; icon: IconName; isOptional: boolean }[];

export function ImportIntroduction({
  onGetTemplate,
}: {
  onGetTemplate(): void;
}) {
  const { t } = useTranslation();
  const { speed, odometer } = useFormat();
  return (
    <>
      <View style={styles.introduction}>
        <IconCircle name="file-csv" size={48} />
        <View style={styles.text}>
          <Heading size="subtitle">{t('vehicleImport.introTitle')}</Heading>
          <Text size="label" color="textMuted">
            {t('vehicleImport.introMessage')}
          </Text>
        </View>
      </View>
      <Card
        title={t('vehicleImport.columnsTitle')}
        action={{ label: t('vehicleImport.template'), onPress: onGetTemplate }}
      >
        {COLUMNS.map(({ name, icon, isOptional }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="textMuted"
            title={t(`vehicleImport.columns.${name}`)}
            subtitle={t(`vehicleImport.hints.${name}`, {
              speedUnit: speed.unit,
              distanceUnit: odometer.unit,
            })}
            value={isOptional ? t('vehicleImport.optional') : undefined}
          />
        ))}
      </Card>
      <Text size="caption" color="textMuted" align="center">
        {t('vehicleImport.limits')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
