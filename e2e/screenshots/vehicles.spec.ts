import { createAccount, createFleet, createVehicle } from '../support';
import { captureScreen, getVehicle } from './support';

captureScreen('vehicles', {
  path: 'vehicles',
  filled: page => page.getByRole('button', { name: /Van 12/ }),
  request: '/vehicles',
  states: {
    loading: true,
    empty: page => page.getByText('Add your first vehicle'),
    error: true,
    offline: true,
    member: true,
  },
  isMain: true,
});

captureScreen('vehicle-detail', {
  path: demo => `vehicles/${getVehicle(demo, 'Van 12').id}`,
  filled: page => page.getByRole('button', { name: 'Follow live' }),
  request: '/vehicles',
  states: {
    loading: true,
    empty: page => page.getByText('Not found'),
    error: true,
    offline: true,
    member: true,
  },
  isMain: true,
});

captureScreen('vehicle-add', {
  path: 'vehicles/new',
  open: page => page.getByRole('button', { name: 'Save vehicle' }).click(),
  filled: page => page.getByText('This is required.').first(),
});

captureScreen('vehicle-edit', {
  path: demo => `vehicles/${getVehicle(demo, 'Truck 5').id}/edit`,
  filled: page => page.getByRole('button', { name: 'Delete vehicle' }),
  request: '/vehicles',
  states: { loading: true, error: true, offline: true },
  isMain: true,
});

captureScreen('vehicle-delete', {
  path: demo => `vehicles/${getVehicle(demo, 'Truck 5').id}/edit`,
  open: page => page.getByRole('button', { name: 'Delete vehicle' }).click(),
  filled: page => page.getByText('Delete Truck 5?'),
});

captureScreen('vehicles-no-match', {
  path: 'vehicles',
  open: page => page.getByRole('searchbox').fill('tractor'),
  filled: page => page.getByText('No matches'),
});

captureScreen('vehicle-detail-no-fix', {
  async account() {
    const owner = await createAccount();
    await createVehicle(owner, await createFleet(owner));
    return owner;
  },
  path: 'vehicles',
  open: page => page.getByRole('button', { name: /^Van 1 / }).click(),
  filled: page => page.getByRole('button', { name: 'Connect tracker' }),
});

captureScreen('vehicle-discard', {
  path: 'vehicles/new',
  async open(page) {
    await page.getByLabel('Name', { exact: true }).fill('Van 14');
    await page.getByRole('button', { name: 'Back' }).click();
  },
  filled: page => page.getByText('Discard your changes?'),
});
