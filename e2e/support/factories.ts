import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signUp, type Account } from '../../dev/client/accounts';
import type { Schemas } from '../../dev/client/api';
import {
  sendFixes,
  waitForEvaluation,
  type Fix,
} from '../../dev/client/ingest';
import { createMailbox } from '../../dev/client/mailbox';
import { addMember } from '../../dev/client/members';
import { getTestStack } from '../../dev/stack/settings';

export const stack = getTestStack();
export const mailbox = createMailbox(stack.mailboxUrl);

export const PASSWORD = 'browser-test-password';
/** N Damen Ave at W North Ave, on the offline basemap. */
export const DEFAULT_LOCATION = { lat: 41.9105, lon: -87.6775 };
const FIX_INTERVAL_MS = 10_000;

export type TrackedVehicle = Schemas['Vehicle'] & { ingestKey: string };

/** All tests share one database, where e-mail addresses are unique. */
export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** All tests share one database, where device IDs are unique. */
export function createDeviceId(): string {
  return `T-${randomUUID().slice(0, 8)}`;
}

export function createAccount(email = createEmailAddress()) {
  return signUp(stack.url, { email, password: PASSWORD });
}

export function createFleet(
  owner: Account,
  fields: Partial<Schemas['FleetRequest']> = {},
) {
  return owner.api.post('/fleets', {
    body: {
      name: 'Test fleet',
      timeZone: 'America/Chicago',
      unit: 'km',
      ...fields,
    },
  });
}

/** Invites a new account and accepts, which also verifies both e-mail addresses. */
export async function createMember(owner: Account, fleet: Schemas['Fleet']) {
  const member = await createAccount();
  await addMember(mailbox, owner.api, member.api, { fleetId: fleet.id });
  return member;
}

export async function createVehicle(
  owner: Account,
  fleet: Schemas['Fleet'],
  fields: Partial<Schemas['NewVehicleRequest']> = {},
): Promise<TrackedVehicle> {
  const vehicle = await owner.api.post('/vehicles', {
    body: {
      fleetId: fleet.id,
      name: 'Van 1',
      plate: 'IL 10001',
      deviceId: createDeviceId(),
      speedLimitKmh: 80,
      ...fields,
    },
  });
  const { ingestKey } = await owner.api.get(
    '/vehicles/{vehicleId}/ingest-key',
    { path: { vehicleId: vehicle.id } },
  );
  return { ...vehicle, ingestKey };
}

/**
 * Posts the fixes and waits for their evaluation. By default they are 10 s
 * apart with the last one dated now, at DEFAULT_LOCATION, at 30 km/h with the
 * ignition on. A second call therefore needs explicit `ts` values, unless it
 * posts a single fix.
 */
export async function postFixes(
  vehicle: Pick<TrackedVehicle, 'deviceId' | 'ingestKey'>,
  fixes: Partial<Fix>[],
) {
  const firstTime = Date.now() - (fixes.length - 1) * FIX_INTERVAL_MS;
  const rejectionCodes = await sendFixes(
    stack.url,
    vehicle.ingestKey,
    fixes.map((fix, index) => ({
      deviceId: vehicle.deviceId,
      ts: new Date(firstTime + index * FIX_INTERVAL_MS).toISOString(),
      ...DEFAULT_LOCATION,
      speedKmh: 30,
      heading: 0,
      ignition: true,
      ...fix,
    })),
  );
  expect(rejectionCodes, 'rejected fixes').toEqual([]);
  await waitForEvaluation(stack.url);
}
