import type { Page } from '@playwright/test';
import { createAccount, createFleet } from '../support';
import { captureScreen } from './support';

const findTotal = (page: Page) => page.getByRole('group', { name: /^Total/ });

async function openReport(page: Page, type: string) {
  await page.getByRole('radio', { name: type }).click();
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'Last 12 months' }).click();
}

captureScreen('reports', {
  path: 'reports',
  filled: findTotal,
  request: '/reports/activity',
  states: { loading: true, error: true, offline: true, member: true },
  isMain: true,
});

captureScreen('reports-fuel', {
  path: 'reports',
  open: page => openReport(page, 'Fuel'),
  filled: findTotal,
  isMain: true,
});

captureScreen('reports-maintenance', {
  path: 'reports',
  open: page => openReport(page, 'Maintenance'),
  filled: findTotal,
  isMain: true,
});

captureScreen('reports-period', {
  path: 'reports',
  open: page => page.getByRole('button', { name: /^Period/ }).click(),
  filled: page => page.getByRole('radio', { name: 'Last month' }),
});

captureScreen('reports-no-vehicles', {
  path: 'reports',
  async account() {
    const owner = await createAccount();
    await createFleet(owner);
    return owner;
  },
  filled: page => page.getByText('No vehicles yet'),
});

captureScreen('reports-vehicles', {
  path: 'reports',
  open: page => page.getByRole('button', { name: /^Vehicles:/ }).click(),
  filled: page => page.getByRole('checkbox', { name: /Van 12/ }),
});
