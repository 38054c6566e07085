import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/account';
import { useIsOnline } from '../../api/reachability';
import {
  Card,
  type IconName,
  SelectField,
  showErrorToast,
  showToast,
} from '../../components';
import { useFleet, useUser } from '../../store/account';
import { getUnits, type Units } from '../../utils/format/units';

/** The value of a unit that follows the fleet's. */
const AUTOMATIC = '';

const UNIT_FIELDS: {
  quantity: keyof Units;
  icon: IconName;
  units: Units[keyof Units][];
}[] = [
  { quantity: 'distance', icon: 'road', units: ['km', 'mi'] },
  {
    quantity: 'volume',
    icon: 'gas-pump',
    units: ['litre', 'us_gallon', 'imperial_gallon'],
  },
  { quantity: 'consumption', icon: 'gauge', units: ['l_per_100km', 'mpg'] },
];

export function UnitSettings() {
  const { t } = useTranslation();
  const fleet = useFleet();
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const user = { ...useUser(), ...(update.isPending && update.variables) };
  return (
    <Card title={t('settings.units.title')} isPadded>
      {UNIT_FIELDS.map(({ quantity, icon, units }) => {
        const fieldName = `${quantity}Unit` as const;
        const automaticUnit = getUnits(
          { ...user, [fieldName]: AUTOMATIC },
          fleet,
        )[quantity];
        return (
          <SelectField
            key={quantity}
            label={t(`settings.units.${quantity}`)}
            icon={icon}
            disabled={!isOnline}
            value={user[fieldName] ?? AUTOMATIC}
            options={[
              {
                value: AUTOMATIC,
                label: t('settings.units.automatic', {
                  unit: t(`units.${automaticUnit}`),
                }),
              },
              ...units.map(unit => ({
                value: unit,
                label: t(`settings.units.names.${unit}`),
              })),
            ]}
            onChange={unit =>
              update
                .mutateAsync({ [fieldName]: unit })
                .then(
                  () => showToast(t('settings.units.saved')),
                  showErrorToast,
                )
            }
          />
        );
      })}
    </Card>
  );
}
