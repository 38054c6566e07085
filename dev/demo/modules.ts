import { seedAccounts } from './accounts';
import { seedAlerts } from './alerts';
import type { SeedModule } from './context';
import { seedFuel } from './fuel';
import { seedGeofences } from './geofences';
import { seedMaintenance } from './maintenance';
import { seedPlaces } from './places';

/** These run in order before the first fix, so that they apply to the history. */
export const MODULES_BEFORE_HISTORY: SeedModule[] = [
  seedAccounts,
  seedPlaces,
  seedGeofences,
];

/** These run in order once the history is evaluated. */
export const MODULES_AFTER_HISTORY: SeedModule[] = [
  seedMaintenance,
  seedFuel,
  seedAlerts,
];
