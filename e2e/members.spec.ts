import type { Page } from '@playwright/test';
import type { Account } from '../dev/client/accounts';
import { extractCode, verifyEmail } from '../dev/client/members';
import {
  createAccount,
  createEmailAddress,
  createFleet,
  expect,
  mailbox,
  PASSWORD,
  postFixes,
  signIn,
  test,
} from './support';

async function inviteAddress(owner: Account, fleetId: string, email: string) {
  await verifyEmail(mailbox, owner.api);
  await owner.api.post('/invites', {
    body: { fleetId, email, role: 'member' },
  });
}

async function readInviteLink(email: string) {
  const { text } = await mailbox.waitForMail(email, /^Join Test fleet/);
  return /^View invite: (\S+)/m.exec(text)![1]!;
}

async function findMemberId(owner: Account, fleetId: string) {
  const { results } = await owner.api.get('/members', { query: { fleetId } });
  return results.find(({ role }) => role === 'member')!.id;
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function submitCredentials(
  page: Page,
  email: string,
  buttonName: string,
) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await getButton(page, buttonName).click();
}

test('an invite leads from its SMTP delivery to the shared live map', async ({
  page,
  owner,
  vehicle,
}) => {
  const email = createEmailAddress();
  await verifyEmail(mailbox, owner.api);
  await signIn(page, owner, 'members');
  await getButton(page, 'Invite someone').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send invite').click();
  await expect(page.getByText('Member · Invited')).toBeVisible();
  await page.goto('./settings');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.goto(await readInviteLink(email));
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Accept').click();
  await expect(
    page.getByRole('tab', { name: 'Map', selected: true }),
  ).toBeVisible();
  await postFixes(vehicle, [{ speedKmh: 42 }]);

  await expect(page.getByRole('button', { name: /Van 1.*42/ })).toBeVisible();
});

test('signing up without the link asks for the code before it shows the fleet', async ({
  page,
  owner,
  fleet,
}) => {
  const email = createEmailAddress();
  await inviteAddress(owner, fleet.id, email);
  await page.goto('./sign-up');
  await submitCredentials(page, email, 'Create account');
  await expect(page.getByText('Verify to see your invite')).toBeVisible();
  await expect(page.getByText('Test fleet')).toBeHidden();

  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(extractCode(await mailbox.waitForMail(email, /^Verify/)));
  await getButton(page, 'Verify e-mail').click();

  await expect(page.getByRole('heading', { name: 'Test fleet' })).toBeVisible();
});

test('a user with a fleet accepts an invite at sign-in and switches between both', async ({
  page,
  owner,
  fleet,
}) => {
  const user = await createAccount();
  await verifyEmail(mailbox, user.api);
  await createFleet(user, { name: 'Family cars' });
  await inviteAddress(owner, fleet.id, user.email);
  await page.goto('./');
  await submitCredentials(page, user.email, 'Sign in');
  await getButton(page, 'Accept').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Test fleet/).click();
  await page.getByRole('radio', { name: 'Family cars' }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getButton(page, /^Family cars Owner/)).toBeVisible();
});

test('a link for another address stays usable after switching accounts', async ({
  page,
  owner,
  fleet,
}) => {
  const user = await createAccount();
  await inviteAddress(owner, fleet.id, user.email);
  await signIn(page, owner);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await page.goto(await readInviteLink(user.email));
  await expect(
    page.getByText(`This invite is for ${user.email}.`),
  ).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await submitCredentials(page, user.email, 'Sign in');

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a member who opens a vehicle has no Edit or Delete action', async ({
  page,
  member,
  vehicle,
}) => {
  await signIn(page, member, `vehicles/${vehicle.id}`);

  await expect(getButton(page, 'History')).toBeVisible();
  await expect(getButton(page, /Edit|Delete/)).toHaveCount(0);
});

test('a promoted member sees the owner’s actions at once', async ({
  page,
  owner,
  member,
  fleet,
  vehicle,
}) => {
  await signIn(page, member, `vehicles/${vehicle.id}`);
  await expect(getButton(page, 'History')).toBeVisible();
  const memberId = await findMemberId(owner, fleet.id);

  await owner.api.patch('/members/{memberId}', {
    path: { memberId },
    body: { role: 'owner' },
  });

  await expect(getButton(page, 'Edit')).toBeVisible();
});

test('a removed member’s open app leaves the fleet', async ({
  page,
  owner,
  member,
  fleet,
  vehicle,
}) => {
  await signIn(page, member, `vehicles/${vehicle.id}`);
  await expect(getButton(page, 'History')).toBeVisible();
  const memberId = await findMemberId(owner, fleet.id);

  await owner.api.delete('/members/{memberId}', { path: { memberId } });

  await expect(
    page.getByRole('heading', { name: 'Create your fleet' }),
  ).toBeVisible();
});

test('a sole owner hands the fleet over and leaves', async ({
  page,
  owner,
  member,
}) => {
  await signIn(page, owner, 'members');
  await page.getByRole('button', { name: member.email }).click();
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await getButton(page, 'Make owner').click();

  await getButton(page, 'Leave fleet').click();
  await getButton(page, 'Leave').click();

  await expect(
    page.getByRole('heading', { name: 'Create your fleet' }),
  ).toBeVisible();
});
