/** Seeds and feeds the dev stack. Arguments: the vehicle count and the days of history. */
import { createApi } from '../client/api';
import { waitUntil } from '../client/waitUntil';
import { exitWithError } from '../stack/errors';
import { getDevStack } from '../stack/settings';
import { DEMO_MEMBER, DEMO_OWNER } from './logins';
import { parseDemoOptions } from './options';
import { startDemo } from './startDemo';

const STARTUP_TIMEOUT_MS = 180_000;

async function runDemo() {
  const stack = getDevStack();
  const api = createApi(stack.apiUrl);
  await waitUntil(
    'the server',
    () => api.get('/health').catch(() => null),
    STARTUP_TIMEOUT_MS,
  );
  console.log(`App      ${stack.url}/app/`);
  console.log(`Mailbox  ${stack.mailboxUrl}`);
  console.log(`Owner    ${DEMO_OWNER.email} / ${DEMO_OWNER.password}`);
  console.log(`Member   ${DEMO_MEMBER.email} / ${DEMO_MEMBER.password}`);
  console.log('Vehicles appear on the map as their history loads.');
  await startDemo(stack, parseDemoOptions(...process.argv.slice(2)));
  console.log('The demo fleet is up to date, and the feeder is running.');
}

runDemo().catch(exitWithError);
