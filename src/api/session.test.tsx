import { act, screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  createServer,
  HttpError,
  pressControl,
  renderApp,
} from '../../dev/testing';
import { api } from './client';
import { endSession } from './session';

const EXPIRED = { code: 'sign_in_expired', message: 'Sign in again.' };

async function openVehicleList(path = 'vehicles') {
  const app = await renderApp({
    server: createServer({ vehicles: [buildMovingVehicle({ id: 'van' })] }),
    path,
  });
  await screen.findByText('Van 1');
  return app;
}

/** Refuses the access token that the app holds now. */
function expireAccessToken(server) {
  const expiredHeader = server.listRequests('get', '/me')[0].authorization;
  server.handle('get', '/me', ({ authorization }) => {
    if (authorization === expiredHeader) {
      throw new HttpError(401, EXPIRED);
    }
    return server.data.user;
  });
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { server } = await openVehicleList();
  expireAccessToken(server);
  server.requests.length = 0;

  const users = await act(() => Promise.all([api.get('/me'), api.get('/me')]));

  expect(users).toEqual([server.data.user, server.data.user]);
  expect(server.listRequests('post', '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh returns to Sign in', async () => {
  const { server } = await openVehicleList();
  expireAccessToken(server);
  server.fail('post', '/auth/refresh', 401, EXPIRED);

  await act(() => api.get('/me').catch(() => {}));

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('a server error during a refresh keeps the user signed in', async () => {
  const { server } = await openVehicleList();
  expireAccessToken(server);
  server.fail('post', '/auth/refresh', 503);

  await act(() => api.get('/me').catch(() => {}));

  expect(screen.getByText('Van 1')).toBeOnTheScreen();
});

test('a 403 hides the action', async () => {
  const { server } = await openVehicleList('vehicles/van/edit');
  server.data.fleets = [buildFleet({ role: 'member' })];
  server.fail('patch', '/vehicles/{vehicleId}', 403);

  await pressControl('Save vehicle');

  await screen.findByRole('tab', { name: 'Map' });
  expect(screen.queryByRole('button', { name: 'Save vehicle' })).toBeNull();
});

test('signing out leaves nothing of the user on the device', async () => {
  const { platform } = await openVehicleList();
  await act(() => jest.advanceTimersByTimeAsync(3_000));

  await act(endSession);
  await act(() => jest.advanceTimersByTimeAsync(3_000));

  const keys = (await platform.openStorage()).listKeys();
  expect(keys.filter(key => key.startsWith('user.'))).toEqual([]);
  expect(await platform.secureStorage.getItem('refreshToken')).toBeNull();
});
