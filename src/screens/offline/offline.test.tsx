import { screen, waitFor } from '@testing-library/react-native';
import {
  buildUser,
  buildVehicle,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {
  addFillUp,
  buildFuelEntry,
  createRecordServer,
} from '../../../dev/testing/records';

const van = buildVehicle();
const path = `vehicles/${van.id}/fuel`;
const REFUSAL = { code: 'invalid', message: 'The odometer is too low.' };
const EXPIRY = { code: 'sign_in_expired', message: 'Sign in again.' };
const CACHE_TIMEOUT_MS = 5_000;

async function renderLog(entries = [buildFuelEntry(van)]) {
  const app = await renderApp({
    path,
    server: createRecordServer(van, { entries }),
  });
  await screen.findByText('All fill-ups');
  return app;
}

async function queueFillUp() {
  const app = await renderLog();
  await app.setOnline(false);
  await addFillUp('12', '10500');
  return app;
}

const waitForSync = () =>
  waitFor(() => expect(screen.queryByText(/^Waiting to/)).toBeNull());

test('a cold start in airplane mode shows the banner, and a new entry syncs later', async () => {
  const { server, platform } = await renderLog();
  const storage = await platform.openStorage();
  await waitFor(
    () =>
      expect(storage.listKeys().map(storage.getItem).join()).toContain(
        'litres',
      ),
    { timeout: CACHE_TIMEOUT_MS },
  );
  screen.unmount();
  server.isReachable = false;

  const { setOnline } = await renderApp({
    path,
    server,
    platform,
    isSignedIn: false,
  });
  expect(
    await screen.findByText('Offline – showing last known positions'),
  ).toBeOnTheScreen();
  await addFillUp('12', '10500');
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  await setOnline(true);

  await waitForSync();
  expect(server.listRequests('post', '/fuel')).toHaveLength(1);
});

test('a queued entry survives a restart', async () => {
  const { server, platform } = await queueFillUp();
  screen.unmount();
  server.isReachable = true;

  await renderApp({ path, server, platform, isSignedIn: false });

  expect(await screen.findByText('12.00 L · $60.00')).toBeOnTheScreen();
  await waitForSync();
  expect(server.listRequests('post', '/fuel')).toHaveLength(1);
});

test('a queued entry survives an expired sign-in', async () => {
  const { server, platform, setOnline } = await queueFillUp();
  server.fail('post', '/fuel', 401, EXPIRY);
  server.fail('post', '/auth/refresh', 401, EXPIRY);
  await setOnline(true);
  await screen.findByRole('button', { name: 'Sign in' });
  screen.unmount();

  const nextServer = createRecordServer(van, { user: server.data.user });
  await renderApp({
    path,
    server: nextServer,
    platform: { ...platform, transport: nextServer },
  });

  await waitFor(() =>
    expect(nextServer.listRequests('post', '/fuel')).toHaveLength(1),
  );
});

test('another user neither sees nor sends the queue', async () => {
  const { platform } = await queueFillUp();
  screen.unmount();

  const server = createRecordServer(van, {
    user: buildUser({ email: 'other@example.com' }),
  });
  await renderApp({
    path,
    server,
    platform: { ...platform, transport: server },
  });

  expect(await screen.findByText('No fill-ups yet')).toBeOnTheScreen();
  expect(server.listRequests('post', '/fuel')).toEqual([]);
});

test('entries replay in the order of their creation', async () => {
  const { server, setOnline } = await queueFillUp();
  await addFillUp('13', '11000');

  await setOnline(true);

  await waitFor(() =>
    expect(server.listRequests('post', '/fuel')).toMatchObject([
      { body: { litres: 12 } },
      { body: { litres: 13 } },
    ]),
  );
});

test('a change to an unsynced entry is also sent as an update', async () => {
  const { server, setOnline } = await queueFillUp();
  await pressControl(/12\.00 L/);
  await enterText('Fuel added', '14');
  await pressControl('Save fill-up');

  await setOnline(true);

  await waitForSync();
  expect(
    server.requests.filter(({ method }) => method === 'patch'),
  ).toMatchObject([{ body: { litres: 14 } }]);
});

test('a server failure keeps the entry waiting', async () => {
  const { server } = await renderLog();
  server.fail('post', '/fuel', 503);

  await addFillUp('12', '10500');

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a refused entry shows the reason', async () => {
  const { server, setOnline } = await queueFillUp();
  server.fail('post', '/fuel', 422, REFUSAL);

  await setOnline(true);

  expect(
    await screen.findByRole('button', { name: /12\.00 L/ }),
  ).toHaveTextContent(/The odometer is too low\..*Not saved/);
});

test('a refused entry does not hold back the next edit', async () => {
  const { server, setOnline } = await queueFillUp();
  server.fail('post', '/fuel', 422, REFUSAL);
  await pressControl(/40\.00 L/);
  await enterText('Fuel added', '41');
  await pressControl('Save fill-up');

  await setOnline(true);

  await waitForSync();
  expect(screen.getByText('41.00 L · $60.00')).toBeOnTheScreen();
});

test('an entry whose vehicle was deleted can be discarded from the list of edits', async () => {
  const { server, setOnline } = await queueFillUp();
  server.fail('post', '/fuel', 404, {
    code: 'not_found',
    message: 'Not found.',
  });
  server.data.vehicles = [];
  await setOnline(true);
  await pressControl('1 offline edit wasn’t saved');

  await pressControl('Discard');
  await pressControl('Discard edit');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('deleting an entry that is already gone succeeds', async () => {
  const { server, setOnline } = await renderLog();
  await setOnline(false);
  await pressControl(/40\.00 L/);
  await pressControl('Delete fill-up');
  await pressControl(/^Delete$/);
  await screen.findByText('Waiting to delete');
  server.fail('delete', '/fuel/{entryId}', 404, {
    code: 'not_found',
    message: 'Not found.',
  });

  await setOnline(true);

  await waitForSync();
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('signing out with an unsynced edit asks first', async () => {
  const { server, platform } = await renderLog();
  server.fail('post', '/fuel', 503);
  await addFillUp('12', '10500');
  screen.unmount();
  await renderApp({ path: 'settings', server, platform, isSignedIn: false });

  await pressControl('Sign out');

  expect(screen.getByText('Sign out and lose your edits?')).toBeOnTheScreen();
});
