import { logInOrSignUp } from '../client/accounts';
import type { SeedModule } from './context';
import { DEMO_MEMBER } from './logins';

/** Every second one of this many newest alerts stays unacknowledged. */
const MIXED_ALERT_COUNT = 8;
const PAGE_SIZE = 200;

/** Works through the alerts that the history raised, as a team would have. */
export const seedAlerts: SeedModule = async ({ stack, api, fleet }) => {
  const listAlerts = async (isAcknowledged: boolean) => {
    const query = { fleetId: fleet.id, isAcknowledged, pageSize: PAGE_SIZE };
    return (await api.get('/alerts', { query })).results;
  };
  if ((await listAlerts(true)).length > 0) {
    return;
  }
  const member = await logInOrSignUp(stack.apiUrl, DEMO_MEMBER);
  const openIds = new Set(
    (await listAlerts(false))
      .slice(0, MIXED_ALERT_COUNT)
      .filter((_, index) => index % 2 === 0)
      .map(({ id }) => id),
  );
  for (;;) {
    const alerts = (await listAlerts(false)).filter(
      ({ id }) => !openIds.has(id),
    );
    if (alerts.length === 0) {
      return;
    }
    for (const [index, { id }] of alerts.entries()) {
      await (index % 3 === 0 ? member.api : api).post(
        '/alerts/{alertId}/acknowledge',
        { path: { alertId: id } },
      );
    }
  }
};
