import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Plan } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import { Card, Icon, ListRow, showErrorToast } from '../../components';
import { useFormat } from '../../utils/format';
import { saveEdit } from '../records/editActions';
import { describeInterval } from './planText';
import { listPresets, type Preset } from './presets';

/** Adds a preset that the vehicle lacks with one tap, counting from today's odometer. */
export function QuickAdd({
  vehicle,
  plans,
}: {
  vehicle: Vehicle;
  plans: Plan[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const titles = plans.map(plan => plan.title.toLowerCase());
  const presets = listPresets(vehicle, format).filter(
    preset => !titles.includes(preset.title.toLowerCase()),
  );

  function addPlan({ title, everyKm, everyDays }: Preset) {
    const lastDone = {
      lastDoneKm: vehicle.odometerKm,
      lastDoneAt: format.getToday(),
    };
    const record = {
      id: createUuid(),
      vehicleId: vehicle.id,
      title,
      everyKm,
      everyDays,
      ...lastDone,
    };
    const message = t('maintenance.plan.added', { title });
    saveEdit(
      vehicle,
      { kind: 'plan', action: 'create', record },
      message,
    ).catch(showErrorToast);
  }

  return presets.length > 0 ? (
    <Card title={t('maintenance.quickAdd')}>
      {presets.map(preset => (
        <ListRow
          key={preset.title}
          aria-label={t('maintenance.addPreset', { title: preset.title })}
          icon={preset.icon}
          title={preset.title}
          subtitle={describeInterval(preset, format)}
          trailing={<Icon name="circle-plus" size={18} color="accentText" />}
          onPress={() => addPlan(preset)}
        />
      ))}
    </Card>
  ) : null;
}
