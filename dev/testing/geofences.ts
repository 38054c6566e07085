import { randomUUID } from 'node:crypto';
import type { Geofence } from '../../src/api/geofences';
import { createServer, type ServerData } from './createServer';
import { FLEET_ID } from './fixtures';

export function buildGeofence(fields: Partial<Geofence> = {}): Geofence {
  return {
    id: randomUUID(),
    fleetId: FLEET_ID,
    name: 'North yard',
    kind: 'circle',
    centerLat: 52,
    centerLon: 13,
    radiusM: 200,
    points: null,
    vehicleIds: [],
    appliesToAllVehicles: true,
    alertOnEnter: true,
    alertOnExit: true,
    createdAt: '2026-01-01T00:00:00Z',
    ...fields,
  };
}

/** A server that also stores geofences, in the array that it is given. */
export function createGeofenceServer(
  geofences: Geofence[],
  fields: Partial<ServerData> = {},
) {
  const server = createServer(fields);
  const removeGeofence = (geofenceId?: string) =>
    geofences.splice(
      geofences.findIndex(({ id }) => id === geofenceId),
      1,
    )[0];
  function storeGeofence(storedFields: object) {
    const geofence = buildGeofence(storedFields);
    geofences.push(geofence);
    return geofence;
  }

  server.handle('get', '/geofences', () => ({
    results: geofences,
    next: null,
  }));
  server.handle('post', '/geofences', ({ body }) => storeGeofence(body));
  server.handle('patch', '/geofences/{geofenceId}', ({ path, body }) =>
    storeGeofence({ ...removeGeofence(path.geofenceId), ...body }),
  );
  server.handle('delete', '/geofences/{geofenceId}', ({ path }) => {
    removeGeofence(path.geofenceId);
  });
  return server;
}
