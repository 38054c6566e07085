import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../api/types';
import { useVehicles } from '../../api/vehicles';
import { Button } from '../Button';
import { FieldError } from '../fields/FieldFrame';
import { type Option, OptionRow, SearchableOptions } from '../OptionSheet';
import { QueryContent } from '../QueryContent';
import { Sheet } from '../Sheet';

export type VehicleSelection = 'all' | string[];

export function toVehicleOption({ id, name, plate }: Vehicle): Option {
  return { value: id, label: name, description: plate };
}

interface VehiclePickerSheetProps {
  value: VehicleSelection;
  maxCount?: number;
  onChange(selection: VehicleSelection): void;
  onClose(): void;
}

/** Picks several vehicles, or all of them. For one vehicle, use `OptionSheet`. */
export function VehiclePickerSheet({
  value,
  maxCount = Infinity,
  onChange,
  onClose,
}: VehiclePickerSheetProps) {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const [selectedIds, setSelectedIds] = useState(value === 'all' ? [] : value);
  const isOverLimit = selectedIds.length > maxCount;

  function toggleVehicle(id: string) {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
    );
  }

  function applySelection() {
    onClose();
    onChange(selectedIds.length === 0 ? 'all' : selectedIds);
  }

  return (
    <Sheet
      isTall
      title={t('vehiclePicker.title')}
      onClose={onClose}
      footer={
        <>
          <FieldError
            message={
              isOverLimit
                ? t('vehiclePicker.limit', { max: maxCount })
                : undefined
            }
          />
          <Button
            label={t('actions.done')}
            disabled={isOverLimit}
            onPress={applySelection}
          />
        </>
      }
    >
      <OptionRow
        role="checkbox"
        option={{ label: t('vehiclePicker.all'), icon: 'truck' }}
        isChecked={selectedIds.length === 0}
        onPress={() => setSelectedIds([])}
      />
      <QueryContent query={vehicles}>
        {data => (
          <SearchableOptions
            options={data.map(toVehicleOption)}
            renderOption={option => (
              <OptionRow
                role="checkbox"
                option={option}
                isChecked={selectedIds.includes(option.value)}
                onPress={() => toggleVehicle(option.value)}
              />
            )}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
