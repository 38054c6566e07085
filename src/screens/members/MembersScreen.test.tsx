import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildFleet,
  buildUser,
  createServer,
  enterText,
  FLEET_ID,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import type { Invite } from '../../api/invites';
import type { Member, Role } from '../../api/members';

const CREATED_AT = '2026-01-01T00:00:00Z';

function buildMember(fields: Partial<Member>): Member {
  return {
    id: randomUUID(),
    fleetId: FLEET_ID,
    userId: randomUUID(),
    email: 'marcus@example.com',
    displayName: 'Marcus',
    role: 'member',
    createdAt: CREATED_AT,
    ...fields,
  };
}

function buildInvite(fields: Partial<Invite> = {}): Invite {
  return {
    id: randomUUID(),
    fleetId: FLEET_ID,
    email: 'priya@example.com',
    role: 'member',
    deliveryStatus: 'sent',
    isExpired: false,
    expiresAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...fields,
  };
}

interface Options {
  role?: Role;
  invites?: Invite[];
  isEmailVerified?: boolean;
}

/** A fleet of the signed-in user, Dana, and Marcus, who has the other role. */
function openMembers({
  role = 'owner',
  invites = [],
  isEmailVerified = true,
}: Options = {}) {
  const user = buildUser({ isEmailVerified });
  const server = createServer({ user, fleets: [buildFleet({ role })] });
  let members = [
    buildMember({
      userId: user.id,
      email: user.email,
      displayName: 'Dana',
      role,
    }),
    buildMember({ role: role === 'owner' ? 'member' : 'owner' }),
  ];
  server.handle('get', '/members', () => ({ results: members, next: null }));
  server.handle('patch', '/members/{memberId}', ({ path, body }) =>
    Object.assign(
      members.find(({ id }) => id === path.memberId)!,
      body,
    ),
  );
  server.handle('delete', '/members/{memberId}', ({ path }) => {
    members = members.filter(({ id }) => id !== path.memberId);
  });
  server.handle('get', '/invites', () => ({ results: invites, next: null }));
  server.handle('post', '/invites', ({ body }) => {
    invites = [buildInvite(body)];
    return invites[0]!;
  });
  server.handle('post', '/invites/{inviteId}/resend', () =>
    Object.assign(invites[0]!, { deliveryStatus: 'queued' }),
  );
  server.handle('delete', '/invites/{inviteId}', () => {
    invites = [];
  });
  return renderApp({ server, path: 'members' });
}

test('a member can leave, and has no other action', async () => {
  await openMembers({ role: 'member' });

  await screen.findByRole('button', { name: 'Leave fleet' });
  expect(screen.queryByRole('button', { name: /Invite|Marcus/ })).toBeNull();
});

test('the only owner is told why they cannot leave', async () => {
  await openMembers();

  await pressControl(/Dana \(you\)/);

  expect(screen.getByText(/You are the only owner/)).toBeOnTheScreen();
});

test('an owner promotes a member', async () => {
  await openMembers();
  await pressControl(/Marcus/);
  await pressControl(/Owner/, 'radio');

  await pressControl('Make owner');

  expect(await screen.findByText('Marcus is now an owner')).toBeOnTheScreen();
});

test('a confirmed removal takes the member off the list', async () => {
  await openMembers();
  await pressControl(/Marcus/);
  await pressControl('Remove from fleet');

  await pressControl('Remove');

  await screen.findByText('Marcus was removed');
  await waitFor(() =>
    expect(screen.queryByText('marcus@example.com')).toBeNull(),
  );
});

test('a cancelled removal sends no request', async () => {
  const { server } = await openMembers();
  await pressControl(/Marcus/);
  await pressControl('Remove from fleet');

  await pressControl('Cancel');

  expect(server.requests.filter(({ method }) => method === 'delete')).toEqual(
    [],
  );
});

test('a new invite appears with its role', async () => {
  await openMembers();
  await pressControl('Invite someone');
  await enterText('E-mail', 'priya@example.com');
  await pressControl(/Owner/, 'radio');

  await pressControl('Send invite');

  expect(await screen.findByText('Owner · Invited')).toBeOnTheScreen();
});

test('an unverified owner is asked for their code before inviting', async () => {
  await openMembers({ isEmailVerified: false });

  await pressControl('Invite someone');

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('an invite that was not delivered can be resent', async () => {
  await openMembers({ invites: [buildInvite({ deliveryStatus: 'failed' })] });
  await pressControl(/Not delivered/);

  await pressControl('Resend invite');

  expect(await screen.findByText('Member · Sending')).toBeOnTheScreen();
});

test('a revoked invite leaves the list', async () => {
  await openMembers({ invites: [buildInvite()] });
  await pressControl(/priya@example.com/);
  await pressControl('Revoke invite');

  await pressControl('Revoke');

  await screen.findByText('Invite revoked');
  await waitFor(() => expect(screen.queryByText('Pending invites')).toBeNull());
});

test('inviting is disabled while offline', async () => {
  const { setOnline } = await openMembers();
  await screen.findByText('1 owner');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});
