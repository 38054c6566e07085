import { randomUUID } from 'node:crypto';
import type { Fleet, User, Vehicle } from '../../src/api/types';

export const FLEET_ID = '00000000-0000-4000-8000-000000000001';
const CREATED_AT = '2026-01-01T00:00:00Z';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'owner@example.com',
    displayName: '',
    isEmailVerified: true,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildFleet(fields: Partial<Fleet> = {}): Fleet {
  return {
    id: FLEET_ID,
    name: 'Test fleet',
    timeZone: 'UTC',
    unit: 'km',
    role: 'owner',
    ownerId: randomUUID(),
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** A vehicle that has sent no fix. */
export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    fleetId: FLEET_ID,
    name: 'Van 1',
    plate: 'IL 1',
    deviceId: 'T1',
    speedLimitKmh: 80,
    allowedSchedule: null,
    fuelType: 'diesel',
    state: 'offline',
    stateSince: null,
    lastFixAt: null,
    lastReceivedAt: null,
    lastLat: null,
    lastLon: null,
    lastSpeedKmh: null,
    heading: null,
    ignition: false,
    address: null,
    odometerKm: 0,
    todayDistanceKm: 0,
    lastRejectionCode: null,
    lastRejectionAt: null,
    ...fields,
  };
}

export function buildMovingVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  const now = new Date().toISOString();
  return buildVehicle({
    state: 'moving',
    stateSince: now,
    lastFixAt: now,
    lastReceivedAt: now,
    lastLat: 41.9,
    lastLon: -87.68,
    lastSpeedKmh: 50,
    heading: 0,
    ignition: true,
    address: 'N Damen Ave',
    ...fields,
  });
}
