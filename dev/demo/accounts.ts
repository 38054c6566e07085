import { logInOrSignUp } from '../client/accounts';
import { addMember } from '../client/members';
import type { DemoContext, SeedModule } from './context';
import { DEMO_MEMBER, DEMO_OWNER } from './logins';

const INVITED_EMAIL = 'priya.nair@example.com';

async function seedMember({ stack, api, mailbox, fleet }: DemoContext) {
  const member = await logInOrSignUp(stack.apiUrl, DEMO_MEMBER);
  const { results: fleets } = await member.api.get('/fleets');
  if (fleets.some(({ id }) => id === fleet.id)) {
    return;
  }
  await api.patch('/me', { body: { displayName: DEMO_OWNER.displayName } });
  await member.api.patch('/me', {
    body: { displayName: DEMO_MEMBER.displayName },
  });
  await addMember(mailbox, api, member.api, { fleetId: fleet.id });
  await api.post('/invites', {
    body: { fleetId: fleet.id, email: INVITED_EMAIL, role: 'member' },
  });
}

async function seedTicket({ api }: DemoContext) {
  const { results: tickets } = await api.get('/tickets');
  if (tickets.length === 0) {
    await api.post('/tickets', {
      body: {
        subject: 'Pickup 1 stopped reporting',
        message:
          'The tracker’s light is off since the battery was replaced. Does it need to be set up again?',
      },
    });
  }
}

export const seedAccounts: SeedModule = async context => {
  await seedMember(context);
  await seedTicket(context);
};
