import type { Page } from '@playwright/test';
import type { DemoContext } from '../../dev/demo/context';
import { addFillUp } from '../support/fuel';
import { captureScreen, getVehicle } from './support';

const path = (demo: DemoContext) =>
  `vehicles/${getVehicle(demo, 'Van 12').id}/fuel`;

/** The odometer is below the log's, so the server refuses the entry and the demo stays as it is. */
async function queueInvalidFillUp(page: Page) {
  await page.getByText('Average consumption').waitFor();
  await page.context().setOffline(true);
  await addFillUp(page, '18.2', '5200');
}

async function syncInvalidFillUp(page: Page) {
  await queueInvalidFillUp(page);
  await page.getByText('Waiting to sync').waitFor();
  await page.context().setOffline(false);
}

captureScreen('fuel-log-waiting', {
  path,
  open: queueInvalidFillUp,
  filled: page => page.getByText('Waiting to sync'),
});

captureScreen('fuel-log-refused', {
  path,
  open: syncInvalidFillUp,
  filled: page => page.getByText('The odometer cannot be below'),
});

captureScreen('unsynced-edits', {
  path,
  async open(page) {
    await syncInvalidFillUp(page);
    await page.getByText('The odometer cannot be below').waitFor();
    await page.goto('unsynced-edits');
  },
  filled: page => page.getByRole('button', { name: 'Correct' }),
});

captureScreen('unsynced-edits-none', {
  path: 'unsynced-edits',
  filled: page => page.getByText('Everything is synced'),
});
