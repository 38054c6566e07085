import { randomUUID } from 'node:crypto';
import type { Alert } from '../../src/api/alerts';
import type { PushMessage } from '../../src/platform/notifications';
import type { TestServer } from './createServer';
import { FLEET_ID } from './fixtures';
import { HttpError } from './InMemoryServer';

/** An unacknowledged overspeed alert of now. */
export function buildAlert(fields: Partial<Alert> = {}): Alert {
  const isOverspeed = (fields.type ?? 'overspeed') === 'overspeed';
  return {
    id: randomUUID(),
    fleetId: FLEET_ID,
    vehicleId: randomUUID(),
    vehicleName: 'Van 1',
    type: 'overspeed',
    ts: new Date().toISOString(),
    lat: 41.9,
    lon: -87.68,
    address: 'N Damen Ave',
    value: isOverspeed ? 95 : null,
    message: '',
    speedLimitKmh: isOverspeed ? 80 : null,
    allowedSchedule: null,
    trigger: null,
    geofenceId: null,
    geofenceName: null,
    maintenance: null,
    resolvedAt: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
    ...fields,
  };
}

export function buildPush(fields: Partial<PushMessage> = {}): PushMessage {
  return {
    id: randomUUID(),
    fleetId: FLEET_ID,
    type: 'overspeed',
    alertId: randomUUID(),
    alertCount: 1,
    title: 'Van 1 hit 95 km/h',
    body: 'Limit 80 km/h',
    ...fields,
  };
}

/** Serves `alerts` in one page. A test can change the array later. */
export function serveAlerts(server: TestServer, alerts: Alert[]): TestServer {
  function filterAlerts(filter: Record<string, unknown>): Alert[] {
    return alerts.filter(
      alert =>
        alert.fleetId === filter.fleetId &&
        alert.vehicleId === (filter.vehicleId ?? alert.vehicleId) &&
        alert.type === (filter.type ?? alert.type) &&
        !(filter.isAcknowledged === false && alert.acknowledgedAt),
    );
  }

  function getAlert(alertId?: string): Alert {
    const alert = alerts.find(({ id }) => id === alertId);
    if (!alert) {
      throw new HttpError(404);
    }
    return alert;
  }

  function acknowledgeAlert(alert: Alert): Alert {
    return Object.assign(alert, {
      acknowledgedAt: new Date().toISOString(),
      acknowledgedBy: server.data.user.id,
    });
  }

  server.handle('get', '/alerts', ({ query }) => ({
    results: filterAlerts(query),
    next: null,
  }));
  server.handle('get', '/alerts/{alertId}', ({ path }) =>
    getAlert(path.alertId),
  );
  server.handle('get', '/alerts/unacknowledged', ({ query }) => ({
    count: filterAlerts({ ...query, isAcknowledged: false }).length,
    countedAt: new Date().toISOString(),
  }));
  server.handle('post', '/alerts/{alertId}/acknowledge', ({ path }) =>
    acknowledgeAlert(getAlert(path.alertId)),
  );
  server.handle('post', '/alerts/acknowledge-all', ({ body }) => {
    const selected = filterAlerts({ ...body, isAcknowledged: false });
    selected.forEach(acknowledgeAlert);
    return { count: selected.length };
  });
  return server;
}
