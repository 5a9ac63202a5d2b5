import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, type QueryResultRow } from 'pg';

/** Debian admits a local user without a password only on this socket; Homebrew also over TCP. */
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TemporaryDatabase {
  name: string;
  url: string;
  /** Runs one statement on a connection of its own and returns the rows. */
  query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Also ends the connections that are still open. */
  drop(): Promise<void>;
}

function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const hasDebianSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const query = hasDebianSocket ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/${query}`;
}

/** Returns the URL of a database on the server of DATABASE_URL, by default the local server. */
export function getDatabaseUrl(databaseName: string): string {
  // Not `new URL`, which rejects the valid form `postgresql://user@/name?host=/socket`.
  return getServerUrl().replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function runQuery<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name. The one that DATABASE_URL names is not opened. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `doorlight_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  const maintenanceUrl = getDatabaseUrl('postgres');
  try {
    await runQuery(maintenanceUrl, `create database ${name}`);
  } catch (cause) {
    throw new Error(
      'Cannot create a test database. Start PostgreSQL and give your user a role ' +
        '(on Debian: sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL.',
      { cause },
    );
  }
  return {
    name,
    url,
    query: (text, values) => runQuery(url, text, values),
    drop: async () => {
      await runQuery(maintenanceUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
