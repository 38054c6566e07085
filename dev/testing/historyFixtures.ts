import { randomUUID } from 'node:crypto';
import type { History, Stop, Trip } from '../../src/api/history';

export const HISTORY_DATE = '2024-03-05';

/** Returns the time `minutes` after 08:00 UTC on `HISTORY_DATE`. */
export function toTimestamp(minutes: number): string {
  return new Date(
    Date.parse(`${HISTORY_DATE}T08:00:00Z`) + minutes * 60_000,
  ).toISOString();
}

export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    vehicleId: randomUUID(),
    startTs: toTimestamp(0),
    endTs: toTimestamp(30),
    distanceKm: 11.1,
    maxSpeedKmh: 60,
    startAddress: 'Depot',
    endAddress: 'Bucktown',
    route: [
      { ts: toTimestamp(0), lat: 41.8, lon: -87.6, speedKmh: 20 },
      { ts: toTimestamp(30), lat: 41.9, lon: -87.6, speedKmh: 60 },
    ],
    ...fields,
  };
}

export function buildStop(fields: Partial<Stop> = {}): Stop {
  return {
    id: randomUUID(),
    vehicleId: randomUUID(),
    startTs: toTimestamp(10),
    endTs: toTimestamp(14),
    lat: 41.85,
    lon: -87.6,
    address: '1600 N Western Ave',
    isEngineRunning: true,
    ...fields,
  };
}

export function buildHistory(fields: Partial<History> = {}): History {
  return {
    trips: [],
    stops: [],
    gaps: [],
    currentPause: null,
    totals: {
      distanceKm: 0,
      tripCount: 0,
      drivingSeconds: 0,
      idleSeconds: 0,
      stopCount: 0,
      maxSpeedKmh: 0,
    },
    ...fields,
  };
}
