import { useTranslation } from 'react-i18next';
import type { WithEdit } from '../../api/offlineQueue';
import { ColorBar, Row, RowFigures, Text } from '../../components';
import { useTheme } from '../../theme';
import { NO_VALUE, useFormat } from '../../utils/format';
import { EditBadge, getEditColor, RefusalText } from '../records/EditStatus';
import type { FuelTerms } from './fuelTerms';

interface FuelEntryRowProps {
  entry: WithEdit<'fuel'>;
  terms: FuelTerms;
  onPress(): void;
}

export function FuelEntryRow({
  entry,
  terms: { volume, consumption },
  onPress,
}: FuelEntryRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { edit, litresPer100Km } = entry;
  const note = entry.hasMissedFill
    ? t('fuel.missed')
    : entry.isFullTank
      ? consumption.unit
      : t('fuel.partial');
  const result = (
    <RowFigures>
      <Text weight="semibold">
        {litresPer100Km === null
          ? NO_VALUE
          : consumption.format(litresPer100Km).value}
      </Text>
      <Text size="caption" color="textMuted">
        {note}
      </Text>
    </RowFigures>
  );
  return (
    <Row
      leading={<ColorBar color={colors[getEditColor(edit)]} />}
      detail={edit ? <EditBadge edit={edit} /> : result}
      onPress={onPress}
    >
      <Text size="caption" color="textMuted">
        {`${format.date(entry.date)} · ${format.odometer.format(entry.odometerKm).text}`}
      </Text>
      <Text weight="semibold">{`${volume.format(entry.litres).text} · ${format.money(entry.cost, entry.currency)}`}</Text>
      <RefusalText edit={edit} />
    </Row>
  );
}
