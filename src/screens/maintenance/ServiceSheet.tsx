import { useTranslation } from 'react-i18next';
import type { WithEdit } from '../../api/offlineQueue';
import type { Vehicle } from '../../api/types';
import { InfoRow, Sheet } from '../../components';
import { useFormat } from '../../utils/format';
import { confirmDelete } from '../records/editActions';
import { EditNotice } from '../records/EditStatus';
import { RemoveButton } from '../records/RemoveButton';
import { MarkDoneSheet } from './MarkDoneSheet';

interface ServiceSheetProps {
  vehicle: Vehicle;
  record: WithEdit<'service'>;
  onClose(): void;
}

/** One service of the history. It can be corrected only while the server has refused it. */
export function ServiceSheet({ vehicle, record, onClose }: ServiceSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { edit } = record;

  const deleteService = () =>
    confirmDelete(
      vehicle,
      { kind: 'service', action: 'delete', record },
      {
        title: t('maintenance.service.deleteTitle'),
        message: t('maintenance.service.deleteMessage'),
        deletedMessage: t('maintenance.service.deleted'),
      },
    );
  // The sheet closes first, so that the confirmation does not stack on it.
  const removeButton = (
    <RemoveButton
      edit={edit}
      deleteLabel={t('maintenance.service.delete')}
      deleteRecord={deleteService}
      onPress={onClose}
    />
  );

  if (edit?.refusal && edit.action === 'create') {
    return (
      <MarkDoneSheet vehicle={vehicle} service={record} onClose={onClose}>
        {removeButton}
      </MarkDoneSheet>
    );
  }
  return (
    <Sheet title={record.title} onClose={onClose}>
      <EditNotice edit={edit} />
      <InfoRow
        label={t('records.date')}
        value={format.day(record.date)}
        icon="calendar-check"
        color="accentText"
      />
      <InfoRow
        label={t('maintenance.service.odometer')}
        value={format.odometer.format(record.odometerKm).text}
        icon="gauge"
        color="geofenceEnter"
      />
      {removeButton}
    </Sheet>
  );
}
