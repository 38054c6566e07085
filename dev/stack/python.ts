import { execFile, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { SetupError } from './errors';
import { SERVER_DIRECTORY, type Stack } from './settings';

let pythonPath: string | undefined;

/** Returns the interpreter of the server's Poetry environment. */
export function getPythonPath(): string {
  pythonPath ??= spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).stdout?.trim();
  if (!pythonPath || !existsSync(pythonPath)) {
    throw new SetupError(
      'The server has no Python environment. Install Poetry, then run: poetry -C server install',
    );
  }
  return pythonPath;
}

/** Runs manage.py as the database owner and returns its standard output. */
export async function runManagementCommand(
  stack: Stack,
  commandArguments: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    getPythonPath(),
    ['manage.py', ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { ...stack.variables, ...variables } },
  );
  return stdout;
}
