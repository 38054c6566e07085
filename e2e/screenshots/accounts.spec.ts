import type { Page } from '@playwright/test';
import { addMember, verifyEmail } from '../../dev/client/members';
import { createAccount, createFleet, mailbox } from '../support';
import { captureScreen } from './support';

const LONG_NAME =
  'Northwestern Refrigerated Transport and Logistics of Chicago';

const findButton = (name: string | RegExp) => (page: Page) =>
  page.getByRole('button', { name });
const findText = (text: string) => (page: Page) => page.getByText(text);
const pressButton = (name: string | RegExp) => (page: Page) =>
  findButton(name)(page).click();

async function createOwner(name = 'Lakeview Couriers') {
  const owner = await createAccount();
  return { ...owner, fleet: await createFleet(owner, { name }) };
}

async function createInvitee({ isVerified }: { isVerified: boolean }) {
  const invitee = await createOwner();
  for (const [name, role] of [
    ['Evanston Florists', 'member'],
    [LONG_NAME, 'owner'],
  ] as const) {
    const { api, fleet } = await createOwner(name);
    await verifyEmail(mailbox, api);
    await api.post('/invites', {
      body: { fleetId: fleet.id, email: invitee.email, role },
    });
  }
  if (isVerified) {
    await verifyEmail(mailbox, invitee.api);
  }
  return invitee;
}

async function createUserOfTwoFleets() {
  const [user, owner] = [await createOwner(), await createOwner(LONG_NAME)];
  await addMember(mailbox, owner.api, user.api, { fleetId: owner.fleet.id });
  return user;
}

captureScreen('sign-in', {
  account: null,
  filled: findButton('Sign in'),
  isMain: true,
});
captureScreen('sign-in-invalid', {
  account: null,
  open: pressButton('Sign in'),
  filled: findText('This is required.'),
});
captureScreen('sign-up', {
  account: null,
  path: 'sign-up',
  filled: findButton('Create account'),
});
captureScreen('forgot-password', {
  account: null,
  path: 'forgot-password',
  filled: findButton('Send code'),
});
captureScreen('reset-password', {
  account: null,
  path: 'reset-password?email=dana@example.com',
  filled: findButton('Save and sign in'),
});
captureScreen('create-fleet', {
  account: () => createAccount(),
  filled: findButton('Create fleet'),
});
captureScreen('invite-link', {
  account: null,
  path: 'invites?email=dana@example.com',
  filled: findText('You’re invited'),
});

captureScreen('accept-invite', {
  account: () => createInvitee({ isVerified: true }),
  path: 'invites',
  filled: findButton('Accept'),
  request: '/me/invites',
  emptyBody: { results: [], next: null, isVerificationRequired: false },
  states: {
    loading: true,
    empty: findText('No pending invites'),
    error: true,
    offline: true,
  },
  isMain: true,
});
captureScreen('accept-invite-unverified', {
  account: () => createInvitee({ isVerified: false }),
  path: 'invites',
  filled: findButton('Verify e-mail'),
});

captureScreen('more', {
  path: 'more',
  filled: findButton('Settings'),
  states: { offline: true, member: true },
  isMain: true,
});
captureScreen('more-unverified', {
  account: () => createInvitee({ isVerified: false }),
  path: 'more',
  filled: findButton('View invite'),
});
captureScreen('fleet-switcher', {
  account: createUserOfTwoFleets,
  path: 'more',
  open: pressButton('Switch or add a fleet'),
  filled: findButton('Create another fleet'),
});

captureScreen('members', {
  path: 'members',
  filled: findText('1 owner'),
  request: '/members',
  states: { loading: true, error: true, offline: true, member: true },
  isMain: true,
});
captureScreen('members-alone', {
  account: () => createOwner(),
  path: 'members',
  filled: findText('Just you so far'),
});
captureScreen('member-actions', {
  path: 'members',
  open: pressButton('member@example.com'),
  filled: findButton('Remove from fleet'),
});
captureScreen('invite-actions', {
  path: 'members',
  open: pressButton('Member · '),
  filled: findButton('Resend invite'),
});
captureScreen('invite-member', {
  path: 'members/invite',
  filled: findButton('Send invite'),
  states: { offline: true },
});

captureScreen('account', {
  path: 'account',
  filled: findText('Security'),
  states: { offline: true },
  isMain: true,
});
captureScreen('verify-email', {
  account: () => createOwner(),
  path: 'verify-email',
  filled: findButton('Verify e-mail'),
});
captureScreen('change-password', {
  path: 'account/password',
  filled: findButton('Change password'),
});
captureScreen('delete-account', {
  path: 'account/delete',
  filled: findButton('Delete account'),
});

captureScreen('settings', {
  path: 'settings',
  filled: findText('Your units'),
  states: { offline: true, member: true },
  isMain: true,
});
captureScreen('fleet-settings', {
  path: 'settings/fleet',
  filled: findButton('Save changes'),
});
captureScreen('delete-fleet', {
  path: 'settings/fleet',
  open: pressButton('Delete fleet'),
  filled: findButton('Delete permanently'),
});

captureScreen('support', {
  path: 'support',
  filled: findText('Your tickets'),
  request: '/tickets',
  states: {
    loading: true,
    empty: findText('How can we help?'),
    error: true,
    offline: true,
  },
});
captureScreen('ticket', {
  path: 'support',
  open: pressButton('Pickup 1 stopped reporting'),
  filled: findText('The tracker’s light'),
});
captureScreen('new-ticket', {
  path: 'support/new',
  filled: findButton('Send message'),
});
