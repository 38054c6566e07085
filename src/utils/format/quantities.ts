import { t } from 'i18next';
import { KM_PER_UNIT, LITRES_PER_UNIT, type Units } from './units';

/** A number and its unit as text, apart for styling and together in `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

/** Converts between a stored value (km, km/h, litres) and the user's unit, and formats it. */
export interface Measure {
  unit: string;
  toDisplay(storedValue: number): number;
  toStored(displayValue: number): number;
  format(storedValue: number): Quantity;
}

export function createMeasures(
  units: Units,
  formatNumber: (value: number, digits: number) => string,
) {
  function createMeasure(
    unit: string,
    toDisplay: Measure['toDisplay'],
    toStored: Measure['toStored'],
    getDigits: (displayValue: number) => number,
  ): Measure {
    function format(storedValue: number): Quantity {
      const displayValue = toDisplay(storedValue);
      const value = formatNumber(displayValue, getDigits(displayValue));
      return { value, unit, text: `${value} ${unit}` };
    }
    return { unit, toDisplay, toStored, format };
  }

  const createLinear = (
    unit: string,
    factor: number,
    getDigits: (value: number) => number,
  ) =>
    createMeasure(
      unit,
      value => value / factor,
      value => value * factor,
      getDigits,
    );

  const kmPerUnit = KM_PER_UNIT[units.distance];
  const distanceUnit = t(`units.${units.distance}`);
  // A user who buys litres and reads mpg is British, so the gallon is the imperial one.
  const litresPerGallon =
    LITRES_PER_UNIT[
      units.volume === 'litre' ? 'imperial_gallon' : units.volume
    ];
  const invertMpg = (value: number) =>
    (100 * litresPerGallon) / KM_PER_UNIT.mi / value;

  const fuelVolume = createLinear(
    t(`units.${units.volume}`),
    LITRES_PER_UNIT[units.volume],
    () => 2,
  );
  const energy = createLinear(t('units.kwh'), 1, () => 1);
  const fuelConsumption =
    units.consumption === 'mpg'
      ? createMeasure(t('units.mpg'), invertMpg, invertMpg, () => 1)
      : createLinear(t('units.l_per_100km'), 1, () => 1);
  const energyConsumption = createLinear(
    t('units.kwhPer100', { unit: distanceUnit }),
    1 / kmPerUnit,
    () => 1,
  );

  return {
    distance: createLinear(distanceUnit, kmPerUnit, value =>
      value > 0 && value < 100 ? 1 : 0,
    ),
    odometer: createLinear(distanceUnit, kmPerUnit, () => 0),
    speed: createLinear(
      t(units.distance === 'mi' ? 'units.mph' : 'units.kmh'),
      kmPerUnit,
      () => 0,
    ),
    getVolume: (isElectric: boolean) => (isElectric ? energy : fuelVolume),
    /** The stored value is litres, or kWh, per 100 km. */
    getConsumption: (isElectric: boolean) =>
      isElectric ? energyConsumption : fuelConsumption,
  };
}
