import { act, screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildMovingVehicle,
  buildUser,
  createServer,
  createTestPlatform,
  createTokens,
  HttpError,
  pressControl,
  renderApp,
} from '../../dev/testing';
import { api } from './client';
import { endSession, refreshAccessToken, startSession } from './session';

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

/** Returns a response that stays pending until `respond` is called. */
function createDelayedResponse() {
  let respond;
  const response = new Promise(resolve => (respond = resolve));
  return { response, respond };
}

async function signInAsOtherUser(server) {
  await act(endSession);
  server.data.user = buildUser({ id: 'other-user' });
  await act(() => startSession(createTokens(server.data.user)));
  await screen.findByRole('tab', { name: 'Map' });
}

test('a proxy’s 401 during a refresh keeps the user signed in', async () => {
  const { server } = await openVehicleList();
  server.fail('post', '/auth/refresh', 401, '<html>Log in to Wi-Fi</html>');

  await act(() => refreshAccessToken().catch(() => {}));

  expect(screen.getByText('Van 1')).toBeOnTheScreen();
});

test('a response for the previous user is discarded', async () => {
  const { server } = await openVehicleList();
  const { response, respond } = createDelayedResponse();
  server.handle('post', '/fleets', () => response);
  const request = api.post('/fleets', { body: {} });
  await signInAsOtherUser(server);

  respond(buildFleet());

  await expect(request).rejects.toThrow('Another user signed in');
});

test('a pending refresh is not shared with the next user', async () => {
  const { server } = await openVehicleList();
  server.handle(
    'post',
    '/auth/refresh',
    () => createDelayedResponse().response,
  );
  refreshAccessToken();
  await act(() => jest.advanceTimersByTimeAsync(0));
  await signInAsOtherUser(server);
  const tokens = createTokens(server.data.user);
  server.handle('post', '/auth/refresh', () => tokens);

  const accessToken = await act(refreshAccessToken);

  expect(accessToken).toBe(tokens.access);
});

test('a sign-out in another browser tab returns to Sign in', async () => {
  const server = createServer();
  const subscribeToStorageChanges = jest.fn(() => () => {});
  const platform = createTestPlatform(server, { subscribeToStorageChanges });
  await renderApp({ server, platform });
  await screen.findByRole('tab', { name: 'Map' });

  await platform.secureStorage.removeItem('refreshToken');
  await act(subscribeToStorageChanges.mock.lastCall[0]);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
