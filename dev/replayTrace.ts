/** Feeds a recorded trace to the running dev stack, one JSON fix per line. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { logIn } from './client/accounts';
import { sendFixes, type Fix } from './client/ingest';
import { loadDemoContext, type DemoContext } from './demo/context';
import { DEMO_OWNER } from './demo/logins';
import { exitWithError, SetupError } from './stack/errors';
import { getDevStack } from './stack/settings';

const USAGE = 'Usage: npm run replay-trace -- <file.jsonl> [--speed <factor>]';
const DEVICE_ID = 'DEMO-REPLAY';
const SEND_INTERVAL_MS = 1000;

const traceFixSchema = z.looseObject({
  ts: z.iso.datetime({ offset: true }),
  lat: z.number(),
  lon: z.number(),
});

type TraceFix = z.infer<typeof traceFixSchema>;

function readTrace(filePath: string): TraceFix[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line, index) => {
    try {
      return traceFixSchema.parse(JSON.parse(line));
    } catch {
      throw new SetupError(
        `${filePath}:${index + 1} is not a JSON fix with ts, lat and lon.`,
      );
    }
  });
}

/**
 * The replay has a vehicle of its own, which the feeder does not drive. It is
 * new each time, because fixes older than a vehicle's last do not move its marker.
 */
async function replaceReplayVehicle({ api, fleet, vehicles }: DemoContext) {
  const previous = vehicles.find(({ deviceId }) => deviceId === DEVICE_ID);
  if (previous) {
    await api.delete('/vehicles/{vehicleId}', {
      path: { vehicleId: previous.id },
    });
  }
  return api.post('/vehicles', {
    body: {
      fleetId: fleet.id,
      name: 'Trace replay',
      plate: 'REPLAY',
      deviceId: DEVICE_ID,
      speedLimitKmh: 120,
    },
  });
}

async function replayTrace() {
  const {
    values,
    positionals: [fileName],
  } = parseArgs({
    allowPositionals: true,
    options: { speed: { type: 'string', default: '10' } },
  });
  const speed = Number(values.speed);
  if (!fileName || !(speed >= 1)) {
    throw new SetupError(
      `${USAGE}\nThe speed factor is at least 1, and 10 by default.`,
    );
  }
  const trace = readTrace(path.resolve(process.env.INIT_CWD ?? '', fileName));

  const stack = getDevStack();
  const { api } = await logIn(stack.url, DEMO_OWNER).catch(error => {
    throw new SetupError(`${error.message}. Start npm run dev first.`);
  });
  const vehicle = await replaceReplayVehicle(await loadDemoContext(stack, api));
  const { ingestKey } = await api.get('/vehicles/{vehicleId}/ingest-key', {
    path: { vehicleId: vehicle.id },
  });

  // The fixes keep their intervals, and the last one is dated when the replay ends.
  const times = trace.map(({ ts }) => Date.parse(ts)).sort((a, b) => a - b);
  const firstTime = times[0] ?? 0;
  const durationMs = (times.at(-1) ?? 0) - firstTime;
  const startTime = Date.now();
  const shiftMs = startTime + durationMs / speed - (firstTime + durationMs);
  console.log(
    `Replaying ${trace.length} fixes to "${vehicle.name}" in ${Math.ceil(durationMs / speed / 1000)} s: ${stack.url}/app/`,
  );

  while (trace.length > 0) {
    const traceTime = firstTime + (Date.now() - startTime) * speed;
    const firstPendingIndex = trace.findIndex(
      ({ ts }) => Date.parse(ts) > traceTime,
    );
    const fixes = trace
      .splice(0, firstPendingIndex === -1 ? trace.length : firstPendingIndex)
      .map((fix): Fix => ({
        ...fix,
        deviceId: DEVICE_ID,
        ts: new Date(Date.parse(fix.ts) + shiftMs).toISOString(),
      }));
    for (const code of await sendFixes(stack.url, ingestKey, fixes)) {
      console.warn(`The server rejected a fix: ${code}`);
    }
    await setTimeout(SEND_INTERVAL_MS);
  }
}

replayTrace().catch(exitWithError);
