import type { Page } from '@playwright/test';
import { logIn } from '../dev/client/accounts';
import { extractCode } from '../dev/client/members';
import {
  createFleet,
  expect,
  mailbox,
  PASSWORD,
  signIn,
  stack,
  test,
} from './support';

const NEW_PASSWORD = 'another-browser-password';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test('the link and code of a reset mail replace a forgotten password', async ({
  page,
  owner,
  fleet,
}) => {
  await page.goto('./');
  await getField(page, 'E-mail').fill(owner.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  const mail = await mailbox.waitForMail(owner.email, /^Reset/);

  await page.goto(/^Choose a new password: (\S+)/m.exec(mail.text)![1]!);
  await getField(page, 'Code').fill(extractCode(mail));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: fleet.name })).toBeVisible();
});

test('the link of a verification mail opens its form after sign-in', async ({
  page,
  owner,
}) => {
  await createFleet(owner);
  const mail = await mailbox.waitForMail(owner.email, /^Verify/);
  await page.goto(/^Enter the code: (\S+)/m.exec(mail.text)![1]!);
  await getField(page, 'E-mail').fill(owner.email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();

  await getField(page, 'Code').fill(extractCode(mail));
  await getButton(page, 'Verify e-mail').click();

  await expect(
    page.getByRole('heading', { name: 'E-mail verified' }),
  ).toBeVisible();
});

test('a password change on another device signs this one out', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, 'account');
  await expect(getField(page, 'Your name')).toBeVisible();

  await owner.api.post('/auth/change-password', {
    body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
  });

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a user changes their password', async ({ page, owner }) => {
  await signIn(page, owner, 'account/password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);

  await getButton(page, 'Change password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await logIn(stack.url, { email: owner.email, password: NEW_PASSWORD });
});

test('an owner deletes their fleet and then their account', async ({
  page,
  owner,
  fleet,
}) => {
  await signIn(page, owner, 'settings/fleet');
  await page.getByRole('button', { name: 'Delete fleet' }).click();
  await getField(page, 'Type the fleet’s name to confirm').fill(fleet.name);
  await getButton(page, 'Delete permanently').click();

  await getButton(page, 'Account').click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(logIn(stack.url, owner)).rejects.toThrow('invalid_credentials');
});

test('a user’s unit replaces the fleet’s', async ({ page, owner, vehicle }) => {
  await signIn(page, owner, 'settings');

  await page
    .getByRole('combobox', { name: 'Distance and speed' })
    .selectOption('Miles');
  await expect(page.getByText('Units saved')).toBeVisible();

  await page.goto(`./vehicles/${vehicle.id}`);
  await expect(page.getByText('mph').first()).toBeVisible();
});

test('a ticket gets a number and is mailed to support', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, 'support');
  await getButton(page, 'Contact support').click();
  await getField(page, 'Subject').fill('Tracker is silent');
  await getField(page, 'Message').fill('Van 3 has sent nothing since noon.');

  await getButton(page, 'Send message').click();

  const heading = await page
    .getByRole('heading', { name: /^Ticket \d+ is open/ })
    .innerText();
  const subjectPattern = new RegExp(
    `^\\[${heading.replace(' is open', '')}\\]`,
  );
  const mail = await mailbox.waitForMail('support@example.com', subjectPattern);
  expect(mail.text).toContain('Van 3 has sent nothing since noon.');
});
