import type { FuelEntry } from '../../api/offlineQueue';

const addNumbers = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0);

/** Total litres over total distance, per 100 km. A mean of the ratios would favour short legs. */
export function getAverageConsumption(entries: FuelEntry[]): number | null {
  const distanceKm = addNumbers(entries.map(entry => entry.distanceKm ?? 0));
  const weighted = addNumbers(
    entries.map(entry => (entry.litresPer100Km ?? 0) * (entry.distanceKm ?? 0)),
  );
  return distanceKm > 0 ? weighted / distanceKm : null;
}

export function getTotalLitres(entries: FuelEntry[]): number {
  return addNumbers(entries.map(entry => entry.litres));
}

export function getCostsByCurrency(entries: FuelEntry[]): Map<string, number> {
  const costs = new Map<string, number>();
  for (const { currency, cost } of entries) {
    costs.set(currency, (costs.get(currency) ?? 0) + cost);
  }
  return costs;
}
