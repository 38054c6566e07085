import type { Schemas } from '../../dev/client/api';
import type { DemoContext } from '../../dev/demo/context';
import { createAccount, createFleet, test } from '../support';
import { captureScreen, getVehicle } from './support';

function getAlertPath(type: Schemas['Alert']['type']) {
  return async ({ api, fleet }: DemoContext) => {
    const { results } = await api.get('/alerts', {
      query: { fleetId: fleet.id, type },
    });
    const alert = results.find(row => !row.acknowledgedAt) ?? results[0];
    if (!alert) {
      throw new Error(`The demo fleet has no ${type} alert`);
    }
    return `alerts/${alert.id}`;
  };
}

test.describe('with the notification permission', () => {
  test.use({ permissions: ['notifications'] });

  captureScreen('alerts', {
    path: 'alerts',
    filled: page => page.getByRole('button', { name: 'Acknowledge all' }),
    request: '/alerts',
    states: {
      loading: true,
      error: true,
      offline: true,
      member: true,
    },
    isMain: true,
  });
});

captureScreen('alerts-none', {
  async account() {
    const owner = await createAccount();
    await createFleet(owner);
    return owner;
  },
  path: 'alerts',
  filled: page => page.getByText('No alerts yet'),
});

captureScreen('recent-alerts', {
  path: demo => `vehicles/${getVehicle(demo, 'Van 12').id}`,
  open: page =>
    page
      .getByRole('button', { name: /cknowledged/ })
      .last()
      .scrollIntoViewIfNeeded(),
  filled: page => page.getByText('Recent alerts'),
});

captureScreen('alerts-type-filter', {
  path: 'alerts',
  open: page => page.getByRole('button', { name: 'Type' }).click(),
  filled: page => page.getByText('All types'),
});

captureScreen('alert', {
  path: getAlertPath('overspeed'),
  filled: page => page.getByText('Top speed'),
  request: /^\/alerts\/[\da-f-]{36}$/,
  states: { loading: true, error: true },
  isMain: true,
});

captureScreen('alert-geofence', {
  path: getAlertPath('geofence_exit'),
  filled: page => page.getByText('Geofence exit ·'),
  states: { offline: true },
});

captureScreen('alert-maintenance', {
  path: getAlertPath('maintenance_due'),
  filled: page => page.getByText('Open maintenance'),
});

captureScreen('notification-settings', {
  path: 'settings/notifications',
  filled: page => page.getByText('Notify me about'),
  request: '/notification-preferences',
  states: { loading: true, error: true, offline: true },
  isMain: true,
});

captureScreen('notification-settings-quiet-hours', {
  account: async () => {
    const account = await createAccount();
    await createFleet(account);
    await account.api.patch('/notification-preferences', {
      body: { quietStart: '22:00', quietEnd: '07:00' },
    });
    return account;
  },
  path: 'settings/notifications',
  open: page => page.getByText(/^A closed app/).scrollIntoViewIfNeeded(),
  filled: page => page.getByLabel('Until'),
});
