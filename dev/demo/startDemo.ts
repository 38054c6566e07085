import { logInOrSignUp } from '../client/accounts';
import type { Stack } from '../stack/settings';
import { CATALOG, KM_PER_MILE } from './catalog';
import { loadDemoContext } from './context';
import { DEMO_OWNER } from './logins';
import { MODULES_AFTER_HISTORY, MODULES_BEFORE_HISTORY } from './modules';
import type { DemoOptions } from './options';

export async function startDemo(stack: Stack, options: DemoOptions) {
  const { api } = await logInOrSignUp(stack.apiUrl, DEMO_OWNER);
  const { fleet, vehicles } = await loadDemoContext(stack, api);
  const rows = CATALOG.slice(vehicles.length, options.vehicleCount);
  for (const [name, plate, fuelType, odometerMiles] of rows) {
    await api.post('/vehicles', {
      body: {
        fleetId: fleet.id,
        name,
        plate,
        fuelType,
        deviceId: `DEMO-${plate.slice(3)}`,
        speedLimitKmh: 55 * KM_PER_MILE,
        odometerKm: odometerMiles * KM_PER_MILE,
      },
    });
  }
  for (const seedModule of [
    ...MODULES_BEFORE_HISTORY,
    ...MODULES_AFTER_HISTORY,
  ]) {
    await seedModule(await loadDemoContext(stack, api));
  }
}
