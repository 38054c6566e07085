import { act, screen } from '@testing-library/react-native';
import {
  buildVehicle,
  createServer,
  pressControl,
  renderApp,
  type ServerData,
} from '../../../dev/testing';
import { buildAlert, serveAlerts } from '../../../dev/testing/alerts';
import type { Alert } from '../../api/alerts';

const DAY_MS = 86_400_000;

function renderFeed(alerts: Alert[], data: Partial<ServerData> = {}) {
  const server = serveAlerts(createServer(data), alerts);
  return renderApp({ path: 'alerts', server });
}

test('groups alerts under their days', async () => {
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();
  await renderFeed([buildAlert(), buildAlert(), buildAlert({ ts: yesterday })]);

  await screen.findByRole('heading', { name: 'Yesterday' });

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
});

test('the tab counts the unacknowledged alerts', async () => {
  const acknowledgedAt = new Date().toISOString();
  await renderFeed([
    buildAlert(),
    buildAlert(),
    buildAlert({ acknowledgedAt }),
  ]);

  expect(
    await screen.findByRole('tab', { name: 'Alerts, 2 new' }),
  ).toBeOnTheScreen();
});

test('an alert event adds its alert to the feed', async () => {
  const alerts: Alert[] = [];
  const { server } = await renderFeed(alerts);
  await screen.findByText('No alerts yet');

  alerts.push(buildAlert());
  act(() => server.emit('alert', alerts[0]));

  expect(await screen.findByText('Van 1 hit 95 km/h')).toBeOnTheScreen();
});

test('a burst of alert events causes one refetch', async () => {
  const alerts: Alert[] = [];
  const { server } = await renderFeed(alerts);
  await screen.findByText('No alerts yet');
  const initialRequestCount = server.listRequests('get', '/alerts').length;

  alerts.push(buildAlert());
  for (let index = 0; index < 200; index++) {
    act(() => server.emit('alert', alerts[0]));
  }

  await screen.findByText('Van 1 hit 95 km/h');
  expect(server.listRequests('get', '/alerts')).toHaveLength(
    initialRequestCount + 1,
  );
});

test('the type filter hides other types', async () => {
  await renderFeed([buildAlert(), buildAlert({ type: 'device_offline' })]);

  await pressControl('Type');
  await pressControl('Tracker offline', 'radio');

  await screen.findByText('Van 1 went offline');
  expect(screen.queryByText('Van 1 hit 95 km/h')).toBeNull();
});

test('the vehicle filter hides other vehicles', async () => {
  const truck = buildVehicle({ name: 'Truck 3' });
  const truckAlert = buildAlert({
    vehicleId: truck.id,
    vehicleName: 'Truck 3',
  });
  await renderFeed([buildAlert(), truckAlert], { vehicles: [truck] });

  await pressControl('Vehicle');
  await pressControl(/Truck 3/, 'radio');

  await screen.findByText('Truck 3 hit 95 km/h');
  expect(screen.queryByText('Van 1 hit 95 km/h')).toBeNull();
});

test('the unacknowledged filter says when nothing is left', async () => {
  await renderFeed([buildAlert({ acknowledgedAt: new Date().toISOString() })]);

  await pressControl('Unacknowledged', 'checkbox');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('acknowledging all marks every alert', async () => {
  await renderFeed([buildAlert(), buildAlert()]);

  await pressControl('Acknowledge all');
  await pressControl('Acknowledge');

  expect(await screen.findAllByText('Acknowledged by you')).toHaveLength(2);
});

test('acknowledging all sends the time of the count that the user confirmed', async () => {
  const alerts = [buildAlert()];
  const server = serveAlerts(createServer(), alerts);
  let countedAt = '2026-07-01T10:00:00Z';
  server.handle('get', '/alerts/unacknowledged', () => ({
    count: alerts.length,
    countedAt,
  }));
  await renderApp({ path: 'alerts', server });
  await pressControl('Acknowledge all');

  countedAt = '2026-07-01T10:00:05Z';
  alerts.unshift(buildAlert());
  act(() => server.emit('alert', alerts[0]));
  await screen.findByText('Unacknowledged 2', { includeHiddenElements: true });
  await pressControl('Acknowledge');

  await screen.findByText(/alerts acknowledged/);
  expect(
    server.listRequests('post', '/alerts/acknowledge-all')[0]?.body,
  ).toMatchObject({ createdBefore: '2026-07-01T10:00:00Z' });
});

test('loads the next page', async () => {
  const server = createServer();
  server.handle('get', '/alerts', ({ query }) =>
    query.cursor
      ? { results: [buildAlert({ value: 120 })], next: null }
      : { results: [buildAlert()], next: 'https://host/alerts?cursor=1' },
  );
  await renderApp({ path: 'alerts', server });

  await pressControl('Show older alerts');

  expect(await screen.findByText('Van 1 hit 120 km/h')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = createServer();
  server.fail('get', '/alerts', 500);
  await renderApp({ path: 'alerts', server });
  await screen.findByText('That didn’t load');

  serveAlerts(server, [buildAlert()]);
  await pressControl('Try again');

  expect(await screen.findByText('Van 1 hit 95 km/h')).toBeOnTheScreen();
});

test('acknowledging all is disabled offline', async () => {
  const { setOnline } = await renderFeed([buildAlert()]);
  await screen.findByText('Van 1 hit 95 km/h');

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Acknowledge all' }),
  ).toBeDisabled();
});

test('"See all" on a vehicle opens the feed filtered to it', async () => {
  const truck = buildVehicle({ name: 'Truck 3' });
  const server = serveAlerts(createServer({ vehicles: [truck] }), [
    buildAlert(),
    buildAlert({ vehicleId: truck.id, vehicleName: 'Truck 3' }),
  ]);
  await renderApp({ path: `vehicles/${truck.id}`, server });
  await screen.findByText('Overspeed: 95 km/h');

  await pressControl('See all');

  await screen.findByText('Truck 3 hit 95 km/h');
  expect(screen.queryByText('Van 1 hit 95 km/h')).toBeNull();
});
