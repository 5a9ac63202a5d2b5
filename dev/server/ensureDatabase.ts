import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { getDatabaseUrl } from '../../test/support/database';

const INVALID_CATALOG_NAME = '3D000';
const CONNECTION_TIMEOUT_MS = 5_000;

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== INVALID_CATALOG_NAME) throw error;
    const databaseName = escapeIdentifier(new Client(databaseUrl).database ?? '');
    await runStatement(getDatabaseUrl('postgres'), `create database ${databaseName}`);
  }
}

/** Creates the database if it is missing. Rejects with a one-line message that has the remedy. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    const { host, port } = new Client(databaseUrl);
    const message =
      cause instanceof DatabaseError
        ? `PostgreSQL refused (${cause.message}): run \`sudo -u postgres createuser --createdb "$USER"\`, or set DATABASE_URL.`
        : `Cannot connect to PostgreSQL at ${host}:${port}: start it (\`sudo service postgresql start\` or \`brew services start postgresql\`), or set DATABASE_URL.`;
    throw new Error(message, { cause });
  }
}
