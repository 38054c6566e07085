import type { Api, Schemas } from './api';
import type { Mail, Mailbox } from './mailbox';

export function extractCode(mail: Mail) {
  const code = /^\d{6}$/m.exec(mail.text)?.[0];
  if (!code) {
    throw new Error(`The mail "${mail.subject}" holds no code`);
  }
  return code;
}

/** Verifies the account's address with the code that sign-up mailed. */
export async function verifyEmail(mailbox: Mailbox, api: Api) {
  const { email, isEmailVerified } = await api.get('/me');
  if (!isEmailVerified) {
    const code = extractCode(await mailbox.waitForMail(email, /^Verify/));
    await api.post('/auth/verify-email', { body: { code } });
  }
}

/** Invites the account of `memberApi` and accepts. Both addresses become verified. */
export async function addMember(
  mailbox: Mailbox,
  ownerApi: Api,
  memberApi: Api,
  fields: { fleetId: string; role?: Schemas['Member']['role'] },
) {
  await verifyEmail(mailbox, ownerApi);
  await verifyEmail(mailbox, memberApi);
  const { email } = await memberApi.get('/me');
  const invite = await ownerApi.post('/invites', {
    body: { role: 'member', ...fields, email },
  });
  await memberApi.post('/me/invites/{inviteId}/accept', {
    path: { inviteId: invite.id },
  });
}
