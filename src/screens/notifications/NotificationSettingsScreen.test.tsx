import { screen, waitFor } from '@testing-library/react-native';
import {
  createServer,
  createTestPlatform,
  enterText,
  pressControl,
  renderApp,
  type TestServer,
} from '../../../dev/testing';
import { FakeNotifications } from '../../../dev/testing/FakeNotifications';
import type { NotificationPreferences } from '../../api/notifications';

const PATH = '/notification-preferences';
const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

function renderSettings(
  fields: Partial<NotificationPreferences> = {},
  notifications = new FakeNotifications(),
) {
  const preferences: NotificationPreferences = {
    enabledTypes: ['overspeed', 'device_offline'],
    quietStart: null,
    quietEnd: null,
    allowsUnauthorizedUseWhenQuiet: false,
    isEmailEnabled: true,
    ...fields,
  };
  const server = createServer();
  server.handle('get', PATH, () => preferences);
  server.handle('patch', PATH, ({ body }) => Object.assign(preferences, body));
  const platform = createTestPlatform(server, { notifications });
  return renderApp({ path: 'settings/notifications', server, platform });
}

async function waitForSavedBodies(server: TestServer) {
  await screen.findByText('Notification settings saved');
  return server.listRequests('patch', PATH).map(request => request.body);
}

test('turning a type off saves the remaining types', async () => {
  const { server } = await renderSettings();

  await pressControl('Overspeed', 'switch');

  expect(await waitForSavedBodies(server)).toEqual([
    { enabledTypes: ['device_offline'] },
  ]);
});

test('a failed save restores the switch', async () => {
  const { server } = await renderSettings();
  server.fail('patch', PATH, 500);

  await pressControl('Overspeed', 'switch');

  await screen.findByText(/having trouble/);
  expect(
    await screen.findByRole('switch', { name: 'Overspeed', checked: true }),
  ).toBeOnTheScreen();
});

test('quiet hours start as 22:00 to 07:00', async () => {
  const { server } = await renderSettings();

  await pressControl('Pause notifications daily', 'switch');

  expect(await waitForSavedBodies(server)).toEqual([QUIET_HOURS]);
});

test('a new end of the quiet hours is saved', async () => {
  const { server } = await renderSettings(QUIET_HOURS);

  await enterText('Until', '06:30');

  expect(await waitForSavedBodies(server)).toEqual([
    { quietStart: '22:00', quietEnd: '06:30' },
  ]);
});

test('an end equal to the start shows an error and is not saved', async () => {
  const { server } = await renderSettings(QUIET_HOURS);

  await enterText('Until', '22:00');

  expect(screen.getByText(/must differ from the start/)).toBeOnTheScreen();
  expect(server.listRequests('patch', PATH)).toEqual([]);
});

test('e-mail can be turned off', async () => {
  const { server } = await renderSettings();

  await pressControl('E-mail my alerts', 'switch');

  expect(await waitForSavedBodies(server)).toEqual([{ isEmailEnabled: false }]);
});

test('granting the permission removes the prompt', async () => {
  await renderSettings({}, new FakeNotifications('undetermined', 'granted'));

  await pressControl('Turn on');

  await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
});

test('denying the permission shows the hint', async () => {
  await renderSettings({}, new FakeNotifications('undetermined', 'denied'));

  await pressControl('Turn on');

  expect(await screen.findByText(/blocks notifications/)).toBeOnTheScreen();
});

test('the hint opens the system settings on a phone', async () => {
  const notifications = new FakeNotifications('denied');
  notifications.openSettings = jest.fn();
  await renderSettings({}, notifications);

  await pressControl('Settings');

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});
