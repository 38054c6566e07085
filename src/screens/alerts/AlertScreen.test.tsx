import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildFleet,
  createServer,
  pressControl,
  renderApp,
  type ServerData,
} from '../../../dev/testing';
import { buildAlert, serveAlerts } from '../../../dev/testing/alerts';
import { getMarkerProps } from '../../../dev/testing/FakeMapSurface';
import type { Alert } from '../../api/alerts';
import { usePreferences } from '../../store/preferences';

function renderAlert(alert: Alert, data: Partial<ServerData> = {}) {
  const server = serveAlerts(createServer(data), [alert]);
  return renderApp({ path: `alerts/${alert.id}`, server });
}

test('marks the position on the map', async () => {
  await renderAlert(buildAlert({ lat: 41.91, lon: -87.67 }));

  await screen.findByRole('heading', { name: 'Van 1 hit 95 km/h' });

  expect(getMarkerProps('Overspeed').coordinate).toEqual({
    lat: 41.91,
    lon: -87.67,
  });
});

test('a member can acknowledge the alert', async () => {
  await renderAlert(buildAlert(), { fleets: [buildFleet({ role: 'member' })] });

  await pressControl('Acknowledge');

  expect(await screen.findByText('Acknowledged by you')).toBeOnTheScreen();
});

test('a failed acknowledgement shows its error', async () => {
  const { server } = await renderAlert(buildAlert());
  server.fail('post', '/alerts/{alertId}/acknowledge', 500);

  await pressControl('Acknowledge');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});

test.each([
  ['Dana', 'Acknowledged by Dana'],
  [null, 'Acknowledged by a former member'],
])('names the acknowledging user %s', async (acknowledgedByName, expected) => {
  const acknowledgedAt = new Date().toISOString();

  await renderAlert(buildAlert({ acknowledgedAt, acknowledgedByName }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an alert without a position shows its facts', async () => {
  await renderAlert(
    buildAlert({
      type: 'maintenance_due',
      lat: null,
      lon: null,
      maintenance: {
        title: 'Oil change',
        status: 'due_soon',
        remainingKm: 400,
        remainingDays: null,
      },
    }),
  );

  expect(await screen.findByText('In 400 km')).toBeOnTheScreen();
});

test('a link to an alert of another fleet switches to that fleet', async () => {
  const otherFleet = buildFleet({ id: randomUUID() });

  await renderAlert(buildAlert({ fleetId: otherFleet.id }), {
    fleets: [buildFleet(), otherFleet],
  });

  await waitFor(() =>
    expect(usePreferences.getState().fleetId).toBe(otherFleet.id),
  );
  expect(await screen.findByText('Van 1 hit 95 km/h')).toBeOnTheScreen();
});

test('an unknown alert is not found', async () => {
  const server = serveAlerts(createServer(), []);

  await renderApp({ path: `alerts/${randomUUID()}`, server });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a listed alert opens offline', async () => {
  const server = serveAlerts(createServer(), [buildAlert()]);
  const { setOnline } = await renderApp({ path: 'alerts', server });
  await screen.findByText('Van 1 hit 95 km/h');
  await setOnline(false);

  await pressControl(/Van 1 hit 95 km\/h/);

  expect(await screen.findByText('N Damen Ave')).toBeOnTheScreen();
});
