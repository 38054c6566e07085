import type { Page } from '@playwright/test';

/** Adds a fill-up from the fuel log. */
export async function addFillUp(
  page: Page,
  volume: string,
  odometer: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Add fill-up' }).click();
  await page.getByLabel('Fuel added').fill(volume);
  await page.getByLabel('Total cost').fill('60');
  await page.getByRole('textbox', { name: 'Odometer' }).fill(odometer);
  await page.getByRole('button', { name: 'Save fill-up' }).click();
}

export function buildFillUp(vehicleId: string, odometerKm: number) {
  return {
    vehicleId,
    date: '2026-01-05',
    litres: 30,
    cost: 45,
    currency: 'USD',
    odometerKm,
  };
}
