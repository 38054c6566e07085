import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import net from 'node:net';
import pg from 'pg';
import { SetupError } from './errors';
import { runManagementCommand } from './python';
import { LOOPBACK_HOST, type Stack } from './settings';

const CONNECT_TIMEOUT_MS = 5000;
const DEFAULT_REDIS_PORT = 6379;

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

async function checkPort(host: string, port: number) {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${describeError(error)}). Stop the process that uses it, or change DEV_HOST or DEV_PORT.`,
    );
  } finally {
    server.close();
  }
}

async function checkRedis(redisUrl: string) {
  const { hostname, port } = new URL(redisUrl);
  const socket = net.connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    const signal = AbortSignal.timeout(CONNECT_TIMEOUT_MS);
    await once(socket, 'connect', { signal });
  } catch (error) {
    throw new SetupError(
      `Cannot connect to Redis at REDIS_URL (${describeError(error)}). Start Redis, or set REDIS_URL to a running server.`,
    );
  } finally {
    socket.destroy();
  }
}

async function createDatabase(databaseUrl: string, shouldReset: boolean) {
  const maintenanceUrl = new URL(databaseUrl);
  const name = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: maintenanceUrl.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const identifier = pg.escapeIdentifier(name);
  try {
    await client.connect();
    if (shouldReset) {
      await client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
    }
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${identifier}`);
    }
  } catch (error) {
    throw new SetupError(
      `Cannot use PostgreSQL at DATABASE_URL (${describeError(error)}). Start PostgreSQL, or set DATABASE_URL to a running server and a role with CREATEDB and CREATEROLE.`,
    );
  } finally {
    await client.end();
  }
}

/** Checks the ports and services, then creates and migrates the database. */
export async function prepareStack(
  stack: Stack,
  { shouldReset }: { shouldReset: boolean },
) {
  await checkPort(stack.host, stack.port);
  for (const port of [stack.apiPort, stack.smtpPort, stack.mailboxPort]) {
    await checkPort(LOOPBACK_HOST, port);
  }
  await checkRedis(stack.redisUrl);
  await createDatabase(stack.databaseUrl, shouldReset);
  await runManagementCommand(stack, ['migrate']);
  mkdirSync(stack.cacheDirectory, { recursive: true });
}
