import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import {
  buildMovingVehicle,
  createServer,
  pressControl,
  renderApp,
} from '../../dev/testing';

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function openVehicleList() {
  const vehicle = buildMovingVehicle({ lastSpeedKmh: 50 });
  const app = await renderApp({
    server: createServer({ vehicles: [vehicle] }),
    path: 'vehicles',
  });
  await screen.findByText('50 km/h');
  return { ...app, vehicle };
}

test('a position event updates the list', async () => {
  const { server, vehicle } = await openVehicleList();

  act(() => server.emit('position', [{ ...vehicle, lastSpeedKmh: 72 }]));

  expect(await screen.findByText('72 km/h')).toBeOnTheScreen();
});

test('a position event older than the list is ignored', async () => {
  const { server, vehicle } = await openVehicleList();

  act(() =>
    server.emit('position', [
      { ...vehicle, lastSpeedKmh: 72, lastReceivedAt: '2020-01-01T00:00:00Z' },
    ]),
  );
  await advanceTime(1_000);

  expect(screen.getByText('50 km/h')).toBeOnTheScreen();
});

test('a change event restarts a first fetch that is still pending', async () => {
  const server = createServer();
  server.handle('get', '/vehicles', () => new Promise(() => {}));
  await renderApp({ server, path: 'vehicles' });
  await advanceTime(1_000);
  server.handle('get', '/vehicles', () => ({
    results: [buildMovingVehicle()],
    next: null,
  }));

  await act(async () => server.emit('change', { resource: 'vehicles' }));

  expect(await screen.findByText('Van 1')).toBeOnTheScreen();
});

test('polls every 30 s while the socket is down', async () => {
  const { server } = await openVehicleList();
  await act(async () => server.emit('disconnect'));
  const initialCount = server.listRequests('get', '/vehicles').length;

  await advanceTime(61_000);

  expect(server.listRequests('get', '/vehicles')).toHaveLength(
    initialCount + 2,
  );
});

test('shows the offline banner over the last known positions', async () => {
  const { setOnline } = await openVehicleList();

  await setOnline(false);

  expect(
    screen.getByText('Offline – showing last known positions'),
  ).toBeOnTheScreen();
  expect(screen.getByText('50 km/h')).toBeOnTheScreen();
});

test('notices by itself that the server is back', async () => {
  const { server, setOnline } = await openVehicleList();
  await setOnline(false);

  server.isReachable = true;
  await advanceTime(3_000);

  expect(screen.queryByText(/^Offline –/)).toBeNull();
});

test('comes back online when a ping takes longer than its retry interval', async () => {
  const { server, setOnline } = await openVehicleList();
  await setOnline(false);
  server.handle(
    'get',
    '/ping',
    () => new Promise(resolve => setTimeout(resolve, 4_000)),
  );

  server.isReachable = true;
  await advanceTime(7_000);

  expect(screen.queryByText(/^Offline –/)).toBeNull();
});

test('a timeout offers a retry that loads the data', async () => {
  const server = createServer();
  server.handle('get', '/vehicles', () =>
    Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
  );
  await renderApp({ server, path: 'vehicles' });
  await screen.findByText('The server took too long to answer.');
  server.handle('get', '/vehicles', () => ({
    results: [buildMovingVehicle()],
    next: null,
  }));

  await pressControl('Try again');

  expect(await screen.findByText('Van 1')).toBeOnTheScreen();
});
