import type { Vehicle } from '../../api/types';
import type { Format } from '../../utils/format';

/** The units and the wording (an i18next context) that suit the vehicle's fuel. */
export function getFuelTerms(
  vehicle: Vehicle | null | undefined,
  format: Format,
) {
  const isElectric = vehicle?.fuelType === 'electric';
  return {
    context: isElectric ? ('electric' as const) : undefined,
    icon: isElectric ? ('charging-station' as const) : ('gas-pump' as const),
    volume: format.getVolume(isElectric),
    consumption: format.getConsumption(isElectric),
  };
}

export type FuelTerms = ReturnType<typeof getFuelTerms>;
