import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/reachability';
import type { Vehicle } from '../../api/types';
import {
  useDeleteVehicle,
  useSaveVehicle,
  useVehicle,
} from '../../api/vehicles';
import {
  Button,
  confirmAction,
  QueryContent,
  Screen,
  showErrorToast,
  showToast,
  SubmitFooter,
  useDiscardGuard,
} from '../../components';
import type { ScreenProps } from '../../navigation/routeDefinitions';
import { useFormat } from '../../utils/format';
import { createSubmitHandler } from '../../utils/forms';
import type { VehiclesRoutes } from './routes';
import { VehicleFields } from './VehicleFields';
import {
  createVehicleSchema,
  getDefaultValues,
  toVehicleSettings,
  type VehicleFormOutput,
} from './vehicleForm';

const FIELD_NAMES = {
  duplicate_device_id: 'deviceId',
  speedLimitKmh: 'speedLimit',
  odometerKm: 'odometer',
} as const;

function VehicleForm({ vehicle: liveVehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The form edits the vehicle as it was on opening, although its odometer keeps rising.
  const [vehicle] = useState(liveVehicle);
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const deleteVehicle = useDeleteVehicle();
  const form = useForm({
    resolver: zodResolver(createVehicleSchema(format)),
    defaultValues: getDefaultValues(format, vehicle),
  });
  const { dirtyFields, isDirty } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  async function handleSubmit(values: VehicleFormOutput) {
    const { id, name } = await saveVehicle.mutateAsync(
      toVehicleSettings(format, values, dirtyFields, vehicle),
    );
    showToast(t('vehicles.form.saved', { name }));
    releaseGuard();
    navigation.dispatch(
      vehicle
        ? StackActions.pop()
        : StackActions.replace('ConnectTracker', { vehicleId: id }),
    );
  }

  async function handleDelete({ id, name }: Vehicle) {
    const isConfirmed = await confirmAction({
      title: t('vehicles.form.deleteTitle', { name }),
      message: t('vehicles.form.deleteMessage'),
      confirmLabel: t('actions.delete'),
    });
    if (isConfirmed) {
      await deleteVehicle.mutateAsync(id);
      showToast(t('vehicles.form.deleted', { name }));
      releaseGuard();
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <Screen
      title={t(vehicle ? 'vehicles.form.editTitle' : 'vehicles.add')}
      subtitle={vehicle?.name}
      footer={
        <SubmitFooter
          control={form.control}
          label={t('vehicles.form.save')}
          onSubmit={createSubmitHandler(form, handleSubmit, FIELD_NAMES)}
        />
      }
    >
      <VehicleFields control={form.control} isNew={!vehicle} />
      {vehicle && (
        <Button
          variant="dangerOutline"
          icon="trash"
          label={t('vehicles.form.delete')}
          disabled={!isOnline}
          isBusy={deleteVehicle.isPending}
          onPress={() => handleDelete(vehicle).catch(showErrorToast)}
        />
      )}
    </Screen>
  );
}

export function AddVehicleScreen() {
  return <VehicleForm />;
}

export function EditVehicleScreen({
  route,
}: ScreenProps<VehiclesRoutes, 'EditVehicle'>) {
  const { t } = useTranslation();
  const query = useVehicle(route.params.vehicleId);
  if (query.data) {
    return <VehicleForm vehicle={query.data} />;
  }
  return (
    <Screen title={t('vehicles.form.editTitle')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
