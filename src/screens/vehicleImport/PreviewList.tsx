import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview, ImportRow } from '../../api/vehicleImports';
import { Banner, Chip, Icon, List, Row, Text } from '../../components';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

function PreviewRow({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { speed, odometer } = useFormat();
  const isValid = row.errors.length === 0;
  const details = [
    row.plate,
    row.deviceId,
    row.speedLimitKmh !== null && speed.format(row.speedLimitKmh).text,
    row.odometerKm !== null && odometer.format(row.odometerKm).text,
    row.fuelType && t(`vehicles.fuelTypes.${row.fuelType}`),
  ];
  return (
    <Row
      leading={
        <Icon
          name={isValid ? 'circle-check' : 'circle-exclamation'}
          size={18}
          color={isValid ? 'accentText' : 'dangerText'}
        />
      }
    >
      <View style={styles.title}>
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {row.name || t('vehicleImport.unnamed')}
        </Text>
        <Text size="caption" color="textMuted">
          {t('vehicleImport.row', { number: row.rowNumber })}
        </Text>
      </View>
      <Text size="caption" color="textMuted" numberOfLines={2}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {row.errors.map(({ column, message }) => (
        <Text
          key={column ?? 'row'}
          size="label"
          color="dangerText"
          style={styles.error}
        >
          {column && (
            <Text
              size="label"
              weight="semibold"
              color="dangerText"
            >{`${t(`vehicleImport.columns.${column}`)}: `}</Text>
          )}
          {message}
        </Text>
      ))}
    </Row>
  );
}

export function PreviewList({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const rowsByFilter = {
    invalid: preview.rows.filter(row => row.errors.length > 0),
    all: preview.rows,
  };
  const invalidCount = rowsByFilter.invalid.length;
  const [filter, setFilter] = useState<keyof typeof rowsByFilter>(
    invalidCount > 0 ? 'invalid' : 'all',
  );

  return (
    <List
      tabIndex={0}
      data={rowsByFilter[filter]}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <PreviewRow row={item} />}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {invalidCount > 0 ? (
            <Banner
              tone="error"
              message={t('vehicleImport.invalid', { count: invalidCount })}
            />
          ) : (
            <Banner
              tone="success"
              message={t('vehicleImport.ready', { count: preview.rows.length })}
            />
          )}
          {preview.ignoredColumns.length > 0 && (
            <Banner
              message={t('vehicleImport.ignored', {
                columns: preview.ignoredColumns.join(', '),
              })}
            />
          )}
          {invalidCount > 0 && (
            <View
              role="radiogroup"
              aria-label={t('vehicleImport.filterLabel')}
              style={styles.filters}
            >
              {(['invalid', 'all'] as const).map(option => (
                <Chip
                  key={option}
                  label={t(`vehicleImport.filters.${option}`, {
                    total: rowsByFilter[option].length,
                  })}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.md },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  error: { marginTop: spacing.xs },
});
