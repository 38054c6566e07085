import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runManagementCommand } from '../stack/python';
import type { SeedModule } from './context';
import { buildExtract } from './placesExtract';

const IMPORTED_STREET = 'W Armitage Ave';

export const seedPlaces: SeedModule = async ({ api, stack }) => {
  const { results } = await api.get('/places', {
    query: { q: IMPORTED_STREET },
  });
  if (results.length > 0) {
    return;
  }
  const extractPath = path.join(stack.cacheDirectory, 'demo-chicago.opl');
  await mkdir(stack.cacheDirectory, { recursive: true });
  await writeFile(extractPath, buildExtract());
  await runManagementCommand(stack, ['import_places', extractPath]);
};
