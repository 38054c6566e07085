import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateFleet } from '../../api/fleets';
import { useIsOnline } from '../../api/reachability';
import type { Schemas } from '../../api/types';
import { Card, ListRow, Screen, showToast } from '../../components';
import { useFleet } from '../../store/account';
import { DeleteFleetSheet } from './DeleteFleetSheet';
import { FleetForm } from './FleetForm';

export function FleetSettingsScreen() {
  const { t } = useTranslation();
  const { id, name, timeZone, unit } = useFleet();
  const isOnline = useIsOnline();
  const update = useUpdateFleet(id);
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveSettings(settings: Schemas['FleetRequest']) {
    await update.mutateAsync(settings);
    showToast(t('fleets.settings.saved'));
  }

  return (
    <Screen title={t('fleets.settings.title')} subtitle={name}>
      <FleetForm
        defaultValues={{ name, timeZone, unit }}
        submitLabel={t('fleets.settings.save')}
        onSubmit={saveSettings}
      />
      <Card>
        <ListRow
          icon="trash"
          iconColor="dangerText"
          title={t('fleets.delete.action')}
          subtitle={t('fleets.delete.summary')}
          hasChevron
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && <DeleteFleetSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
