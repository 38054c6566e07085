import path from 'node:path';
import { PassThrough } from 'node:stream';
import {
  createConcurrently,
  KillOnSignal,
  KillOthers,
  Logger,
  LogOutput,
  type CloseEvent,
} from 'concurrently';
import { SetupError } from './errors';
import { getPythonPath } from './python';
import {
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  type Stack,
} from './settings';

export type Command = {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
};

const CELERY = 'celery --app config --quiet';
const WORKER = `${CELERY} worker --pool solo --without-gossip --without-mingle --without-heartbeat`;
const KILL_TIMEOUT_MS = 5000;

/** Wraps a Python command, so that it restarts when the server's source changes. */
function restartOnChange(command: string): string {
  return `watchfiles --filter python --verbosity warning "${command}" config milepost`;
}

export function getServerCommands(
  stack: Stack,
  { shouldWatch }: { shouldWatch: boolean },
): Command[] {
  const schedulePath = path.relative(
    SERVER_DIRECTORY,
    path.join(stack.cacheDirectory, 'beat-schedule'),
  );
  const pythonCommands: Command[] = [
    {
      name: 'server',
      // The access log is off because tracker URLs contain ingest keys.
      command: `uvicorn config.asgi:application --host ${LOOPBACK_HOST} --port ${stack.apiPort} --no-access-log --log-level warning`,
      env: { DJANGO_SETTINGS_MODULE: 'config.settings.api' },
    },
    {
      name: 'evaluation',
      command: `${WORKER} --queues evaluation --hostname evaluation@%h`,
    },
    { name: 'worker', command: `${WORKER} --queues celery` },
    { name: 'beat', command: `${CELERY} beat --schedule ${schedulePath}` },
  ];
  return [
    ...pythonCommands.map(({ command, ...options }) => ({
      ...options,
      command: shouldWatch ? restartOnChange(command) : command,
      cwd: SERVER_DIRECTORY,
    })),
    {
      name: 'mailbox',
      command: `maildev --silent --ip ${LOOPBACK_HOST} --smtp ${stack.smtpPort} --web-ip ${LOOPBACK_HOST} --web ${stack.mailboxPort} --hide-extensions STARTTLS`,
    },
  ];
}

/** Runs the commands until one of them fails or this process receives a signal. */
export async function runCommands(stack: Stack, commands: Command[]) {
  const PATH = [
    path.dirname(getPythonPath()),
    path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
    process.env.PATH,
  ].join(path.delimiter);
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  // Ctrl-C reaches each process twice, and Python prints the second as a traceback.
  process.once('SIGINT', () => outputStream.unpipe().resume());
  const logger = new Logger({});
  logger.setPrefixLength(Math.max(...commands.map(({ name }) => name.length)));
  const { result } = createConcurrently(
    commands.map(command => ({
      ...command,
      env: { ...stack.variables, PATH, ...command.env },
    })),
    {
      cwd: ROOT_DIRECTORY,
      logger,
      outputStream,
      prefixColors: ['auto'],
      // The default controllers also log every exit, which hides the first failure.
      controllers: [
        new LogOutput({ logger }),
        new KillOnSignal({ process }),
        new KillOthers({
          logger: new Logger({}),
          conditions: 'failure',
          killSignal: 'SIGTERM',
          timeoutMs: KILL_TIMEOUT_MS,
        }),
      ],
    },
  );
  const closeEvents = await result.catch((events: CloseEvent[]) => events);
  const failure = closeEvents.find(
    ({ killed, exitCode }) => !killed && exitCode !== 0,
  );
  if (failure) {
    throw new SetupError(
      `The ${failure.command.name} process exited with ${failure.exitCode}.`,
    );
  }
}
