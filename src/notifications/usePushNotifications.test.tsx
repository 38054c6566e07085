import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import {
  createServer,
  createTestPlatform,
  FLEET_ID,
  pressControl,
  renderApp,
  type TestServer,
} from '../../dev/testing';
import { buildAlert, buildPush, serveAlerts } from '../../dev/testing/alerts';
import { FakeNotifications } from '../../dev/testing/FakeNotifications';
import { FakePushGateway } from '../../dev/testing/FakePushGateway';
import { endSession } from '../api/session';
import type { PushMessage } from '../platform/notifications';
import { createSocketPushGateway } from './socketPushGateway';

const alert = buildAlert();

async function renderWithPushes(notifications = new FakeNotifications()) {
  const server = serveAlerts(createServer(), [alert]);
  const pushGateway = new FakePushGateway();
  const platform = createTestPlatform(server, { pushGateway, notifications });
  await renderApp({ path: 'vehicles', server, platform });
  await screen.findByRole('tab', { name: 'Alerts, 1 new' });
  const sendPushes = (...messages: PushMessage[]) =>
    act(async () => pushGateway.enqueue(...messages));
  const listDisplayed = () => [...notifications.displayedById.values()];
  return { server, pushGateway, notifications, sendPushes, listDisplayed };
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

function listConfirmations(server: TestServer) {
  return server.listRequests('post', '/pushes/confirm').map(({ body }) => body);
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

test('registers a token once connected', async () => {
  const { pushGateway } = await renderWithPushes();

  expect(pushGateway.tokens).toHaveLength(1);
});

test('a toast in the foreground opens its alert', async () => {
  const { sendPushes } = await renderWithPushes();
  await sendPushes(buildPush({ alertId: alert.id }));

  await pressControl('Van 1 hit 95 km/h');

  expect(await screen.findByText('Top speed')).toBeOnTheScreen();
});

test('simultaneous pushes share one toast', async () => {
  const { sendPushes } = await renderWithPushes();

  await sendPushes(buildPush(), buildPush({ alertCount: 200 }));

  expect(screen.getByText('201 new alerts')).toBeOnTheScreen();
});

test('the foreground confirms a push', async () => {
  const { server, sendPushes } = await renderWithPushes();
  const push = buildPush();

  await sendPushes(push);

  expect(listConfirmations(server)).toEqual([{ pushIds: [push.id] }]);
});

test('the background displays a notification in the channel of its type', async () => {
  const { sendPushes, listDisplayed } = await renderWithPushes();
  const push = buildPush();
  await setAppState('background');

  await sendPushes(push);

  expect(listDisplayed()).toEqual([
    {
      id: push.id,
      title: 'Van 1 hit 95 km/h',
      body: 'Limit 80 km/h',
      channel: { id: 'overspeed', name: 'Overspeed' },
      target: { fleetId: FLEET_ID, alertId: push.alertId },
    },
  ]);
});

test('a push in the background is confirmed only on return to the foreground', async () => {
  const { server, sendPushes } = await renderWithPushes();
  const push = buildPush();
  await setAppState('background');
  await sendPushes(push);
  expect(listConfirmations(server)).toEqual([]);

  await setAppState('active');

  expect(listConfirmations(server)).toEqual([{ pushIds: [push.id] }]);
});

test('a repeated push is shown once', async () => {
  const { sendPushes, notifications } = await renderWithPushes();
  const display = jest.spyOn(notifications, 'display');
  const push = buildPush();
  await setAppState('background');
  await sendPushes(push);

  await sendPushes(push);

  expect(display).toHaveBeenCalledTimes(1);
});

test('pushes after the fifth update one summary', async () => {
  const { sendPushes, listDisplayed } = await renderWithPushes();
  await setAppState('background');

  for (let index = 0; index < 100; index++) {
    await sendPushes(buildPush({ title: `Push ${index}` }));
  }

  expect(listDisplayed().map(({ title }) => title)).toEqual([
    ...['Push 0', 'Push 1', 'Push 2', 'Push 3', 'Push 4'],
    '95 more alerts',
  ]);
});

test('without the permission, a push becomes a toast on return', async () => {
  const notifications = new FakeNotifications('denied');
  const { sendPushes } = await renderWithPushes(notifications);
  await setAppState('background');
  await sendPushes(buildPush());

  await setAppState('active');

  expect(screen.getByText('Van 1 hit 95 km/h')).toBeOnTheScreen();
});

test('pressing a notification opens its alert', async () => {
  const { notifications } = await renderWithPushes();

  await act(async () =>
    notifications.press?.({ fleetId: FLEET_ID, alertId: alert.id }),
  );

  expect(await screen.findByText('Top speed')).toBeOnTheScreen();
});

test('the press that launched the app opens its alert', async () => {
  const server = serveAlerts(createServer(), [alert]);
  const notifications = new FakeNotifications();
  notifications.launchTarget = { fleetId: FLEET_ID, alertId: alert.id };

  await renderApp({
    server,
    platform: createTestPlatform(server, { notifications }),
  });

  expect(await screen.findByText('Top speed')).toBeOnTheScreen();
});

test('signing out clears the displayed notifications', async () => {
  const { sendPushes, listDisplayed } = await renderWithPushes();
  await setAppState('background');
  await sendPushes(buildPush());

  await act(endSession);

  expect(listDisplayed()).toEqual([]);
});

describe('the socket gateway', () => {
  async function renderWithSocketGateway(missedPushes: PushMessage[]) {
    const server = createServer();
    server.handle('put', '/push-token', () => {});
    server.handle('get', '/pushes', () => ({
      results: missedPushes,
      next: null,
    }));
    const pushGateway = createSocketPushGateway();
    const platform = createTestPlatform(server, { pushGateway });
    await renderApp({ path: 'vehicles', server, platform });
    await waitFor(() =>
      expect(server.listRequests('get', '/pushes')).toHaveLength(1),
    );
    return server;
  }

  test('delivers a push event', async () => {
    const server = await renderWithSocketGateway([]);

    await act(async () => server.emit('push', [buildPush()]));

    expect(screen.getByText('Van 1 hit 95 km/h')).toBeOnTheScreen();
  });

  test('delivers a push that was sent before the connection', async () => {
    await renderWithSocketGateway([buildPush()]);

    expect(await screen.findByText('Van 1 hit 95 km/h')).toBeOnTheScreen();
  });
});
