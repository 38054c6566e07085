/** Fuel entries, plans and service records for screen tests. */
import { randomUUID } from 'node:crypto';
import type { Schemas, Vehicle } from '../../src/api/types';
import { enterText, pressControl } from './actions';
import { createServer, type ServerData } from './createServer';

export interface Records {
  entries: Schemas['FuelEntry'][];
  plans: Schemas['MaintenancePlan'][];
  services: Schemas['ServiceRecord'][];
}

export function buildFuelEntry(
  vehicle: Vehicle,
  fields: Partial<Schemas['FuelEntry']> = {},
): Schemas['FuelEntry'] {
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    date: '2025-03-02',
    litres: 40,
    cost: 60,
    currency: 'USD',
    odometerKm: 10_000,
    isFullTank: true,
    hasMissedFill: false,
    distanceKm: null,
    litresPer100Km: null,
    ...fields,
  };
}

export function buildPlan(
  vehicle: Vehicle,
  fields: Partial<Schemas['MaintenancePlan']> = {},
): Schemas['MaintenancePlan'] {
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    title: 'Oil change',
    everyKm: 10_000,
    everyDays: null,
    lastDoneKm: 0,
    lastDoneAt: '2025-01-01',
    dueKm: 10_000,
    dueDate: null,
    status: 'ok',
    ...fields,
  };
}

function storeRecord<Item extends { id: string }>(
  items: Item[],
  fields: Partial<Item>,
): Item {
  const stored = items.find(({ id }) => id === fields.id);
  if (!stored) {
    items.push(fields as Item);
  }
  return Object.assign(stored ?? (fields as Item), fields);
}

/** A server with one vehicle, which stores and returns that vehicle's records. */
export function createRecordServer(
  vehicle: Vehicle,
  {
    entries = [],
    plans = [],
    services = [],
    ...data
  }: Partial<Records & ServerData> = {},
) {
  const server = createServer({ vehicles: [vehicle], ...data });
  server.handle('get', '/fuel', () => ({ results: entries, next: null }));
  server.handle('post', '/fuel', ({ body }) => storeRecord(entries, body));
  server.handle('patch', '/fuel/{entryId}', ({ path, body }) =>
    storeRecord(entries, { ...body, id: path.entryId }),
  );
  server.handle('delete', '/fuel/{entryId}', ({ path }) => {
    entries = entries.filter(({ id }) => id !== path.entryId);
  });
  server.handle('get', '/maintenance', () => ({ results: plans, next: null }));
  server.handle('post', '/maintenance', ({ body }) => storeRecord(plans, body));
  server.handle('patch', '/maintenance/{planId}', ({ path, body }) =>
    storeRecord(plans, { ...body, id: path.planId }),
  );
  server.handle('delete', '/maintenance/{planId}', ({ path }) => {
    plans = plans.filter(({ id }) => id !== path.planId);
  });
  server.handle('get', '/maintenance/records', () => ({
    results: services,
    next: null,
  }));
  server.handle('post', '/maintenance/{planId}/done', ({ body }) =>
    storeRecord(services, { ...body }),
  );
  return server;
}

/** Adds a fill-up from the fuel log. */
export async function addFillUp(
  volume: string,
  odometer: string,
): Promise<void> {
  await pressControl('Add fill-up');
  await enterText('Fuel added', volume);
  await enterText('Total cost', '60');
  await enterText('Odometer', odometer);
  await pressControl('Save fill-up');
}
