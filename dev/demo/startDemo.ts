import { readFileSync } from 'node:fs';
import path from 'node:path';
import { logInOrSignUp } from '../client/accounts';
import { waitForEvaluation } from '../client/ingest';
import { runManagementCommand } from '../stack/python';
import type { Stack } from '../stack/settings';
import { getVehicleProfiles, type VehicleProfile } from './catalog';
import { loadDemoContext, type DemoContext, type SeedModule } from './context';
import { startFeeder } from './feeder';
import { DEMO_OWNER } from './logins';
import { MODULES_AFTER_HISTORY, MODULES_BEFORE_HISTORY } from './modules';
import type { DemoOptions } from './options';
import { loadCity } from './simulation/city';
import { getAllowedSchedule } from './simulation/shifts';
import { createTracker } from './trackers';

/** Signs in again each time, because a large demo outlasts an access token. */
async function loadContext(stack: Stack) {
  const { api } = await logInOrSignUp(stack.apiUrl, DEMO_OWNER);
  return loadDemoContext(stack, api);
}

/** A module can fail on data that a developer has edited, which must not stop the stack. */
async function runModules(stack: Stack, modules: SeedModule[]) {
  for (const seedModule of modules) {
    const context = await loadContext(stack);
    await seedModule(context).catch(error =>
      console.error(`${seedModule.name} failed:`, error),
    );
  }
}

function findByProfile({ vehicles }: DemoContext, profile: VehicleProfile) {
  return vehicles.find(({ deviceId }) => deviceId === profile.deviceId);
}

async function createMissingVehicles(
  context: DemoContext,
  profiles: VehicleProfile[],
) {
  const { api, fleet } = context;
  for (const profile of profiles.filter(
    item => !findByProfile(context, item),
  )) {
    const { name, plate, deviceId, fuelType, speedLimitKmh, odometerKm } =
      profile;
    const allowedSchedule = getAllowedSchedule(
      profile.shift,
      Date.parse(fleet.createdAt),
    );
    await api.post('/vehicles', {
      body: {
        fleetId: fleet.id,
        name,
        plate,
        deviceId,
        fuelType,
        speedLimitKmh,
        odometerKm,
        allowedSchedule,
      },
    });
  }
}

async function markSilentVehiclesOffline(
  context: DemoContext,
  profiles: VehicleProfile[],
) {
  const script = readFileSync(
    path.join(__dirname, 'backdate_tracker.py'),
    'utf8',
  );
  for (const profile of profiles.filter(({ shift }) => shift === 'offline')) {
    const vehicle = findByProfile(context, profile);
    if (vehicle?.lastFixAt && vehicle.state !== 'offline') {
      await runManagementCommand(
        context.stack,
        ['shell', '--command', script],
        {
          VEHICLE_ID: vehicle.id,
          RECEIVED_AT: vehicle.lastFixAt,
        },
      );
    }
  }
}

/** Seeds whatever is missing and starts the feeder. Returns a function that stops it. */
export async function startDemo(stack: Stack, options: DemoOptions) {
  const profiles = getVehicleProfiles(options.vehicleCount);
  await createMissingVehicles(await loadContext(stack), profiles);
  await runModules(stack, MODULES_BEFORE_HISTORY);

  // A previous run may have left fixes in the outbox, and each tracker resumes after them.
  await waitForEvaluation(stack.apiUrl);
  const context = await loadContext(stack);
  const city = loadCity();
  const feeder = startFeeder(context);
  // Each vehicle goes live as soon as its own history is stored.
  for (const profile of profiles) {
    const vehicle = findByProfile(context, profile);
    if (vehicle) {
      await feeder.addTracker(
        await createTracker(
          context,
          city,
          profile,
          vehicle,
          options.historyDays,
        ),
      );
    }
  }
  await waitForEvaluation(stack.apiUrl);

  await markSilentVehiclesOffline(await loadContext(stack), profiles);
  await runModules(stack, MODULES_AFTER_HISTORY);
  return feeder.stop;
}
