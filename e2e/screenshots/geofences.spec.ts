import type { Page } from '@playwright/test';
import type { DemoContext } from '../../dev/demo/context';
import { captureScreen } from './support';

function getGeofencePath(name: string) {
  return async ({ api, fleet }: DemoContext) => {
    const { results } = await api.get('/geofences', {
      query: { fleetId: fleet.id },
    });
    return `geofences/${results.find(geofence => geofence.name === name)?.id}`;
  };
}

const getSaveButton = (page: Page) =>
  page.getByRole('button', { name: 'Save geofence' });

captureScreen('geofences', {
  path: 'geofences',
  filled: page => page.getByRole('button', { name: /North yard/ }),
  request: '/geofences',
  states: {
    loading: true,
    empty: page => page.getByText('No geofences yet'),
    error: true,
    offline: true,
    member: true,
  },
  isMain: true,
});

captureScreen('geofence-polygon', {
  path: getGeofencePath('Wicker Park customers'),
  filled: getSaveButton,
  request: '/geofences',
  states: {
    loading: true,
    error: true,
    offline: true,
    member: page => page.getByText('Only an owner can change this geofence.'),
  },
  isMain: true,
});

captureScreen('geofence-circle', {
  path: getGeofencePath('North yard'),
  filled: page => page.getByRole('slider', { name: 'Radius' }),
  isMain: true,
});

captureScreen('geofence-corner', {
  path: getGeofencePath('Wicker Park customers'),
  open: page => page.getByRole('button', { name: 'Corner 2' }).click(),
  filled: page => page.getByRole('button', { name: 'Remove corner 2' }),
});

captureScreen('geofence-incomplete', {
  path: 'geofences/new',
  open: page => getSaveButton(page).click(),
  filled: page => page.getByText('This is required.'),
});

captureScreen('geofence-search', {
  path: 'geofences/new',
  open: async page => {
    await page.getByRole('button', { name: 'Search an address' }).click();
    await page.getByRole('searchbox').fill('1840 north');
  },
  filled: page => page.getByText(/^1840 N /),
  request: '/places',
  states: { empty: page => page.getByText('No matches'), error: true },
});
