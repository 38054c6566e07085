import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormSelectField, FormTextField } from '../../components';
import { useFormat } from '../../utils/format';
import { ScheduleEditor } from './ScheduleEditor';
import {
  FUEL_TYPES,
  type VehicleFormInput,
  type VehicleFormOutput,
} from './vehicleForm';

interface VehicleFieldsProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
  isNew: boolean;
}

export function VehicleFields({ control, isNew }: VehicleFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const fuelTypes = FUEL_TYPES.map(value => ({
    value,
    label: t(`vehicles.fuelTypes.${value}`),
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('vehicles.form.name')}
        icon="truck"
        placeholder={t('vehicles.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="plate"
          label={t('vehicles.form.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormSelectField
          control={control}
          name="fuelType"
          label={t('vehicles.form.fuelType')}
          options={fuelTypes}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="deviceId"
        label={t('vehicles.form.deviceId')}
        icon="satellite-dish"
        hint={t('vehicles.form.deviceIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="speedLimit"
          label={t('vehicles.form.speedLimit')}
          unit={format.speed.unit}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="odometer"
          label={t(
            isNew ? 'vehicles.form.startingOdometer' : 'vehicles.form.odometer',
          )}
          unit={format.odometer.unit}
          inputMode="decimal"
        />
      </FieldRow>
      <ScheduleEditor control={control} />
    </>
  );
}
