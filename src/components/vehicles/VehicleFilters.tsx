import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle, VehicleState } from '../../api/types';
import { markerColors } from '../../theme';
import { useFormat } from '../../utils/format';
import { filterByQuery } from '../../utils/search';
import { Chip, ChipRow } from '../Chip';
import { SearchField } from '../fields/SearchField';

const STATES: VehicleState[] = ['moving', 'idle', 'parked', 'offline'];

const getSearchText = ({ name, plate, deviceId }: Vehicle): string =>
  `${name} ${plate} ${deviceId}`;

/** The state of `VehicleFilters`, and the vehicles that pass them as `matches`. */
export function useVehicleFilter(vehicles: Vehicle[] | undefined) {
  const [query, setQuery] = useState('');
  const [state, setState] = useState<VehicleState | null>(null);
  const searched = useMemo(
    () => filterByQuery(vehicles ?? [], query, getSearchText),
    [vehicles, query],
  );
  const matches = useMemo(
    () =>
      state ? searched.filter(vehicle => vehicle.state === state) : searched,
    [searched, state],
  );

  function clearFilters() {
    setQuery('');
    setState(null);
  }

  return { query, setQuery, state, setState, searched, matches, clearFilters };
}

interface VehicleFiltersProps {
  filter: ReturnType<typeof useVehicleFilter>;
  isFloating?: boolean;
}

export function VehicleFilters({ filter, isFloating }: VehicleFiltersProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const countVehicles = (state: VehicleState) =>
    filter.searched.filter(vehicle => vehicle.state === state).length;
  return (
    <>
      <SearchField
        label={t('vehiclePicker.search')}
        value={filter.query}
        onChangeText={filter.setQuery}
        isFloating={isFloating}
      />
      <ChipRow>
        <Chip
          label={`${t('vehicles.all')} ${format.number(filter.searched.length)}`}
          isSelected={filter.state === null}
          isFloating={isFloating}
          onPress={() => filter.setState(null)}
        />
        {STATES.map(state => (
          <Chip
            key={state}
            label={`${t(`vehicleStates.${state}`)} ${format.number(countVehicles(state))}`}
            dotColor={markerColors[state]}
            isSelected={filter.state === state}
            isFloating={isFloating}
            onPress={() => filter.setState(state)}
          />
        ))}
      </ChipRow>
    </>
  );
}
