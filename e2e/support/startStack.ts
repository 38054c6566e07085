/**
 * Runs the browser tests' stack on an empty database. Playwright starts it,
 * unless it is already running. With --watch, the server restarts on a change.
 */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithError } from '../../dev/stack/errors';
import { prepareStack } from '../../dev/stack/prepare';
import { getServerCommands, runCommands } from '../../dev/stack/processes';
import { getTestStack } from '../../dev/stack/settings';

async function startTestStack() {
  const { values } = parseArgs({
    options: { watch: { type: 'boolean', default: false } },
  });
  const stack = getTestStack();
  await prepareStack(stack, { shouldReset: true });
  // Playwright builds the client later, and `vite preview` needs the directory now.
  mkdirSync(path.join(stack.cacheDirectory, 'web'), { recursive: true });
  await runCommands(stack, [
    ...getServerCommands(stack, { shouldWatch: values.watch }),
    { name: 'web', command: 'vite preview --config dev/vite.config.ts' },
  ]);
}

startTestStack().catch(exitWithError);
