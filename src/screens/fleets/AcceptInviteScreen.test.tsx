import { screen } from '@testing-library/react-native';
import {
  buildFleet,
  buildUser,
  createServer,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import type { ReceivedInvite } from '../../api/invites';
import type { Fleet } from '../../api/types';

const INVITE: ReceivedInvite = {
  id: 'invite-id',
  fleetName: 'Evanston Florists',
  role: 'member',
  inviterName: 'Dana',
  inviterEmail: 'dana@example.com',
  expiresAt: '2026-01-15T00:00:00Z',
};

function createInviteServer({
  isEmailVerified = true,
  fleets = [] as Fleet[],
} = {}) {
  const server = createServer({ user: buildUser({ isEmailVerified }), fleets });
  const { data } = server;
  let invites = [INVITE];
  const markVerified = () => {
    data.user.isEmailVerified = true;
  };
  server.handle('get', '/me/invites', () => ({
    results: data.user.isEmailVerified ? invites : [],
    next: null,
    isVerificationRequired: !data.user.isEmailVerified,
  }));
  server.handle('post', '/auth/verify-email', markVerified);
  server.handle('post', '/me/invites/verify-link', markVerified);
  server.handle('post', '/me/invites/{inviteId}/accept', () => {
    invites = [];
    data.fleets = [buildFleet({ name: INVITE.fleetName, role: 'member' })];
    return data.fleets[0]!;
  });
  server.handle('post', '/me/invites/{inviteId}/decline', () => {
    invites = [];
  });
  return server;
}

async function submitCredentials(buttonName: string) {
  await enterText('E-mail', 'owner@example.com');
  await enterText('Password', 'correct-horse-battery');
  await pressControl(buttonName);
}

const findInvite = () =>
  screen.findByRole('heading', { name: INVITE.fleetName });

test('signing in with a pending invite offers it', async () => {
  await renderApp({
    server: createInviteServer({ fleets: [buildFleet()] }),
    isSignedIn: false,
  });

  await submitCredentials('Sign in');

  expect(await findInvite()).toBeOnTheScreen();
});

test('an unverified user sees the invite after entering their code', async () => {
  await renderApp({ server: createInviteServer({ isEmailVerified: false }) });
  await enterText('Code', '123456');

  await pressControl('Verify e-mail');

  expect(await findInvite()).toBeOnTheScreen();
});

test('the token of a mailed link survives sign-up', async () => {
  const server = createInviteServer({ isEmailVerified: false });
  await renderApp({ server, path: 'invites?token=signed', isSignedIn: false });
  await pressControl('Create an account');

  await submitCredentials('Create account');

  await findInvite();
  expect(
    server
      .listRequests('post', '/me/invites/verify-link')
      .map(({ body }) => body),
  ).toEqual([{ token: 'signed' }]);
});

test('a refused link shows the reason', async () => {
  const server = createServer();
  server.fail('post', '/me/invites/verify-link', 422, {
    code: 'invalid_invite_link',
    message: 'This invite has expired.',
  });

  await renderApp({ server, path: 'invites?token=signed' });

  expect(await screen.findByText('This invite has expired.')).toBeOnTheScreen();
});

test('accepting opens the map', async () => {
  await renderApp({ server: createInviteServer() });

  await pressControl('Accept');

  expect(
    await screen.findByRole('tab', { name: 'Map', selected: true }),
  ).toBeOnTheScreen();
});

test('declining empties the list', async () => {
  await renderApp({ server: createInviteServer() });
  await pressControl('Decline');

  await pressControl('Decline invite');

  expect(await screen.findByText('No pending invites')).toBeOnTheScreen();
});

test('a user who puts an invite off can create a fleet', async () => {
  await renderApp({ server: createInviteServer() });

  await pressControl('Not now');

  expect(
    await screen.findByRole('button', { name: 'Create fleet' }),
  ).toBeOnTheScreen();
});
