import { logInOrSignUp } from '../client/accounts';
import type { SeedModule } from './context';
import { DEMO_MEMBER } from './logins';

const PAGE_SIZE = 200;

/** Acknowledges the history's alerts as the owner or the member, except the newest of each type. */
export const seedAlerts: SeedModule = async ({ stack, api, fleet }) => {
  const listAlerts = async (isAcknowledged: boolean) => {
    const query = { fleetId: fleet.id, isAcknowledged, pageSize: PAGE_SIZE };
    return (await api.get('/alerts', { query })).results;
  };
  if ((await listAlerts(true)).length > 0) {
    return;
  }
  const member = await logInOrSignUp(stack.apiUrl, DEMO_MEMBER);
  const newestIdByType = new Map<string, string>();
  let alerts;
  do {
    alerts = await listAlerts(false);
    for (const [index, { id, type }] of alerts.entries()) {
      newestIdByType.set(type, newestIdByType.get(type) ?? id);
      if (newestIdByType.get(type) !== id) {
        await (index % 3 === 0 ? member.api : api).post(
          '/alerts/{alertId}/acknowledge',
          { path: { alertId: id } },
        );
      }
    }
  } while (alerts.length === PAGE_SIZE);
};
