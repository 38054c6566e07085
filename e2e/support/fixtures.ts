import { test as base, expect } from '@playwright/test';
import type { Account } from '../../dev/client/accounts';
import type { Schemas } from '../../dev/client/api';
import { collectConsoleErrors } from './consoleErrors';
import {
  createAccount,
  createFleet,
  createMember,
  createVehicle,
  type TrackedVehicle,
} from './factories';

type Fixtures = {
  /** A new account. It has no fleet unless the test also uses `fleet`. */
  owner: Account;
  fleet: Schemas['Fleet'];
  member: Account;
  /** A vehicle of `fleet` that has no fix yet. */
  vehicle: TrackedVehicle;
};

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    const errors = collectConsoleErrors(context);
    await provide(context);
    expect(errors, 'console errors and warnings').toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  owner: async ({}, provide) => provide(await createAccount()),
  fleet: async ({ owner }, provide) => provide(await createFleet(owner)),
  member: async ({ owner, fleet }, provide) =>
    provide(await createMember(owner, fleet)),
  vehicle: async ({ owner, fleet }, provide) =>
    provide(await createVehicle(owner, fleet)),
});
