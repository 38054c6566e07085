import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../../api/vehicles';
import {
  FieldError,
  FormSwitchRow,
  FormTextField,
  ListRow,
  VehiclePickerSheet,
} from '../../../components';
import { useSheetInputHandlers } from '../../../components/map';
import { type GeofenceFormValues, MAX_NAME_LENGTH } from './geofenceForm';

interface FieldsProps {
  control: Control<GeofenceFormValues>;
}

function VehiclesField({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'vehicles' });
  const vehicles = useVehicles().data;
  const [isOpen, setIsOpen] = useState(false);
  // The picker has no row for a deleted vehicle, which could then never be unchecked.
  const selection =
    field.value === 'all' || !vehicles
      ? field.value
      : field.value.filter(id => vehicles.some(vehicle => vehicle.id === id));
  return (
    <>
      <ListRow
        hasChevron
        icon="truck"
        title={t('geofences.vehicles')}
        value={
          selection === 'all'
            ? t('vehiclePicker.all')
            : t('geofences.editor.chosenVehicles', {
                chosen: selection.length,
                total: vehicles?.length ?? selection.length,
              })
        }
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {isOpen && (
        <VehiclePickerSheet
          value={selection}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function GeofenceFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        isLabelHidden
        icon="tag"
        label={t('geofences.editor.name')}
        placeholder={t('geofences.editor.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        {...useSheetInputHandlers()}
      />
      <VehiclesField control={control} />
      <FormSwitchRow
        control={control}
        name="alertOnEnter"
        icon="right-to-bracket"
        iconColor="geofenceEnter"
        title={t('geofences.editor.alertOnEnter')}
      />
      <FormSwitchRow
        control={control}
        name="alertOnExit"
        icon="right-from-bracket"
        iconColor="geofenceExit"
        title={t('geofences.editor.alertOnExit')}
      />
    </>
  );
}
