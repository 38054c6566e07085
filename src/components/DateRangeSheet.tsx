import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countDays, type DateRange } from '../utils/calendar';
import { useFormat } from '../utils/format';
import { Button } from './Button';
import { DateTimeField } from './fields/DateTimeField';
import { FieldError, FieldRow } from './fields/FieldFrame';
import { OptionRow } from './OptionSheet';
import { Sheet } from './Sheet';

interface DateRangeSheetProps {
  title: string;
  value: DateRange;
  maxDays: number;
  presets: { label: string; range: DateRange }[];
  onChange(range: DateRange): void;
  onClose(): void;
}

/** Picks a preset or a custom range of calendar dates. */
export function DateRangeSheet({
  title,
  value,
  maxDays,
  presets,
  onChange,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const [draft, setDraft] = useState(value);
  const dayCount = countDays(draft);
  const error =
    (dayCount < 1 && t('dateRange.reversed')) ||
    (dayCount > maxDays && t('dateRange.tooLong', { maxDays })) ||
    undefined;

  function applyRange(range: DateRange) {
    onClose();
    onChange(range);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('actions.apply')}
          disabled={!!error}
          onPress={() => applyRange(draft)}
        />
      }
    >
      {presets.map(({ label, range }) => (
        <OptionRow
          key={label}
          role="radio"
          option={{ label }}
          isChecked={range.from === draft.from && range.to === draft.to}
          onPress={() => applyRange(range)}
        />
      ))}
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t('dateRange.from')}
          value={draft.from}
          maxDate={today}
          onChange={from => setDraft({ ...draft, from })}
        />
        <DateTimeField
          mode="date"
          label={t('dateRange.to')}
          value={draft.to}
          maxDate={today}
          onChange={to => setDraft({ ...draft, to })}
        />
      </FieldRow>
      <FieldError message={error} />
    </Sheet>
  );
}
