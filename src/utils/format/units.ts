import type { Fleet, User } from '../../api/types';

export interface Units {
  distance: 'km' | 'mi';
  volume: 'litre' | 'us_gallon' | 'imperial_gallon';
  consumption: 'l_per_100km' | 'mpg';
}

export const KM_PER_UNIT = { km: 1, mi: 1.609344 };
export const LITRES_PER_UNIT = {
  litre: 1,
  us_gallon: 3.785411784,
  imperial_gallon: 4.54609,
};

/** The user's own choices, then the defaults that follow from the distance unit. */
export function getUnits(user?: User, fleet?: Fleet): Units {
  const distance = user?.distanceUnit || fleet?.unit || 'km';
  return {
    distance,
    volume: user?.volumeUnit || (distance === 'mi' ? 'us_gallon' : 'litre'),
    consumption:
      user?.consumptionUnit || (distance === 'mi' ? 'mpg' : 'l_per_100km'),
  };
}
