import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleets } from '../../api/fleets';
import { Button, Icon, ListRow, OptionRow, Sheet } from '../../components';
import { updatePreferences } from '../../store/preferences';
import { useFleet } from '../../store/account';

/** A row that names the open fleet, and opens the list of the user's fleets. */
export function FleetSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFleet = useFleet();
  const { data: fleets = [] } = useFleets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="truck"
        iconColor="accentText"
        title={openFleet.name}
        subtitle={`${t(`members.roles.${openFleet.role}`)} · ${t('fleets.switcher.hint')}`}
        isEmphasized
        trailing={<Icon name="chevron-down" size={12} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('fleets.switcher.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="secondary"
              icon="plus"
              label={t('fleets.switcher.create')}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('CreateFleet');
              }}
            />
          }
        >
          {fleets.map(({ id, name, role }) => (
            <OptionRow
              key={id}
              role="radio"
              option={{
                label: name,
                description: t(`members.roles.${role}`),
                icon: 'truck',
              }}
              isChecked={id === openFleet.id}
              onPress={() => {
                setIsOpen(false);
                updatePreferences({ fleetId: id });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
