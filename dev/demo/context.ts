import type { Api, Schemas } from '../client/api';
import { createMailbox, type Mailbox } from '../client/mailbox';
import type { Stack } from '../stack/settings';
import { FLEET, type VehicleName } from './catalog';

export type DemoContext = {
  stack: Stack;
  /** Signed in as the demo owner. */
  api: Api;
  mailbox: Mailbox;
  fleet: Schemas['Fleet'];
  /** The fleet's vehicles as they are when the module starts. */
  vehicles: Schemas['Vehicle'][];
};

/** Adds one feature's demo data. It runs on every start, so it must be idempotent. */
export type SeedModule = (context: DemoContext) => Promise<void>;

export async function loadDemoContext(
  stack: Stack,
  api: Api,
): Promise<DemoContext> {
  const { results: fleets } = await api.get('/fleets');
  const fleet =
    fleets.find(({ name }) => name === FLEET.name) ??
    (await api.post('/fleets', { body: FLEET }));
  const { results: vehicles } = await api.get('/vehicles', {
    query: { fleetId: fleet.id },
  });
  return {
    stack,
    api,
    mailbox: createMailbox(stack.mailboxUrl),
    fleet,
    vehicles,
  };
}

/** Returns undefined when --vehicles leaves the vehicle out or a user has renamed it. */
export function findVehicle({ vehicles }: DemoContext, name: VehicleName) {
  return vehicles.find(vehicle => vehicle.name === name);
}

export function getVehicle(context: DemoContext, name: VehicleName) {
  const vehicle = findVehicle(context, name);
  if (!vehicle) {
    throw new Error(`The demo fleet has no vehicle named ${name}`);
  }
  return vehicle;
}
