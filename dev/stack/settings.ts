import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOOPBACK_HOST = '127.0.0.1';

// The address at which an Android emulator reaches this machine's loopback.
const ANDROID_EMULATOR_HOST = '10.0.2.2';
const DEFAULT_PORT = 8000;
const DEFAULT_METRO_PORT = 8081;
const TEST_PORT_OFFSET = 50;

/** The addresses of one set of server processes, web client and mailbox. */
export type Stack = ReturnType<typeof buildStack>;

function readVariables() {
  const defaultsPath = path.join(ROOT_DIRECTORY, 'dev/defaults.env');
  return {
    ...parseEnv(readFileSync(defaultsPath, 'utf8')),
    ...process.env,
  } as NodeJS.ProcessEnv & { DATABASE_URL: string; REDIS_URL: string };
}

function buildStack(
  host: string,
  port: number,
  databaseUrl: string,
  redisUrl: string,
) {
  const url = `http://${host}:${port}`;
  const apiPort = port + 1;
  const smtpPort = port + 2;
  const mailboxPort = port + 3;
  const cacheDirectory = path.join(ROOT_DIRECTORY, `.cache/stack-${port}`);
  return {
    host,
    port,
    url,
    apiPort,
    /** The server itself, behind the web client's proxy. */
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    smtpPort,
    mailboxPort,
    mailboxUrl: `http://${LOOPBACK_HOST}:${mailboxPort}`,
    metroPort: port === DEFAULT_PORT ? DEFAULT_METRO_PORT : port + 4,
    databaseUrl,
    redisUrl,
    cacheDirectory,
    /** The environment variables of every process in the stack. */
    variables: {
      ...readVariables(),
      DEV_HOST: host,
      DEV_PORT: String(port),
      DATABASE_URL: databaseUrl,
      REDIS_URL: redisUrl,
      PUBLIC_URL: url,
      EXTRA_ALLOWED_HOSTS: `localhost,${LOOPBACK_HOST},${ANDROID_EMULATOR_HOST}`,
      EMAIL_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
      MEDIA_ROOT: path.join(cacheDirectory, 'media'),
      // React Native's tools need a CommonJS package, which Vite warns about.
      VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
    },
  };
}

export function getDevStack(): Stack {
  const variables = readVariables();
  return buildStack(
    variables.DEV_HOST ?? LOOPBACK_HOST,
    Number(variables.DEV_PORT ?? DEFAULT_PORT),
    variables.DATABASE_URL,
    variables.REDIS_URL,
  );
}

/** The stack of the browser tests, which can run beside the dev stack. */
export function getTestStack(): Stack {
  const devStack = getDevStack();
  const databaseUrl = new URL(devStack.databaseUrl);
  databaseUrl.pathname += '_e2e';
  const redisUrl = new URL(devStack.redisUrl);
  redisUrl.pathname = `/${Number(redisUrl.pathname.slice(1)) + 1}`;
  return buildStack(
    LOOPBACK_HOST,
    devStack.port + TEST_PORT_OFFSET,
    databaseUrl.href,
    redisUrl.href,
  );
}
