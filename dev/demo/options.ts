import { z } from 'zod';
import { SetupError } from '../stack/errors';

const demoOptionsSchema = z.object({
  vehicleCount: z.coerce.number().int().min(1).max(10_000).default(12),
  historyDays: z.coerce.number().int().min(0).max(365).default(14),
});

export type DemoOptions = z.infer<typeof demoOptionsSchema>;

export function parseDemoOptions(
  vehicleCount?: string,
  historyDays?: string,
): DemoOptions {
  const { data } = demoOptionsSchema.safeParse({ vehicleCount, historyDays });
  if (!data) {
    throw new SetupError(
      '--vehicles must be an integer from 1 to 10000, and --history-days from 0 to 365.',
    );
  }
  return data;
}
