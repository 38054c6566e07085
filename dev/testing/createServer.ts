import { randomUUID } from 'node:crypto';
import type { Fleet, Schemas, User, Vehicle } from '../../src/api/types';
import { buildFleet, buildUser, buildVehicle } from './fixtures';
import { InMemoryServer } from './InMemoryServer';

export interface ServerData {
  user: User;
  fleets: Fleet[];
  vehicles: Vehicle[];
}

export type TestServer = InMemoryServer & { data: ServerData };

export function createTokens(user: User): Schemas['TokenPair'] {
  const createToken = () =>
    `header.${Buffer.from(JSON.stringify({ user_id: user.id, jti: randomUUID() })).toString('base64url')}.signature`;
  return { access: createToken(), refresh: createToken() };
}

/** A server with the routes that every screen needs. A test adds its own with `handle`. */
export function createServer(fields: Partial<ServerData> = {}): TestServer {
  const data: ServerData = {
    user: buildUser(),
    fleets: [buildFleet()],
    vehicles: [],
    ...fields,
  };
  const server = Object.assign(new InMemoryServer(), { data });

  function storeVehicle(fields: object): Vehicle {
    const vehicle = buildVehicle(fields);
    data.vehicles = [
      ...data.vehicles.filter(({ id }) => id !== vehicle.id),
      vehicle,
    ];
    return vehicle;
  }

  server.handle('get', '/ping', () => {});
  server.handle('post', '/auth/login', () => createTokens(data.user));
  server.handle('post', '/auth/signup', () => createTokens(data.user));
  server.handle('post', '/auth/refresh', () => createTokens(data.user));
  server.handle('post', '/auth/logout', () => {});
  server.handle('get', '/me', () => data.user);
  server.handle('get', '/me/invites', () => ({
    results: [],
    next: null,
    isVerificationRequired: false,
  }));
  server.handle('get', '/fleets', () => ({ results: data.fleets, next: null }));
  server.handle('post', '/fleets', ({ body }) => {
    const fleet = buildFleet({ ...body, id: randomUUID() });
    data.fleets = [fleet, ...data.fleets];
    return fleet;
  });
  server.handle('get', '/vehicles', ({ query }) => ({
    results: data.vehicles.filter(vehicle => vehicle.fleetId === query.fleetId),
    next: null,
  }));
  server.handle('post', '/vehicles', ({ body }) => storeVehicle(body));
  server.handle('patch', '/vehicles/{vehicleId}', ({ path, body }) =>
    storeVehicle({
      ...data.vehicles.find(({ id }) => id === path.vehicleId),
      ...body,
    }),
  );
  server.handle('delete', '/vehicles/{vehicleId}', ({ path }) => {
    data.vehicles = data.vehicles.filter(({ id }) => id !== path.vehicleId);
  });
  server.handle('get', '/vehicles/{vehicleId}/positions', () => ({
    results: [],
    next: null,
  }));
  for (const path of [
    '/fuel',
    '/maintenance',
    '/maintenance/records',
  ] as const) {
    server.handle('get', path, () => ({ results: [], next: null }));
  }
  server.handle('get', '/alerts', () => ({ results: [], next: null }));
  server.handle('get', '/alerts/unacknowledged', () => ({
    count: 0,
    countedAt: new Date().toISOString(),
  }));
  server.handle('post', '/pushes/confirm', () => {});
  return server;
}
