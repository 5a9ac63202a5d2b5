import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import journal from '../migrations/meta/_journal.json';
import { Database, MAINTENANCE_POOL_LIMITS } from '../src/database/database';
import { recoverFromRestore } from '../src/database/restoreRecovery';
import * as schema from '../src/database/schema';
import { createTestDatabase, startCluster } from './support/cluster';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();

/** Creates a database in the state that release 1.0 leaves it in. */
async function createFirstReleaseDatabase() {
  const directory = await createTemporaryDirectory();
  await cp(path.join(__dirname, '../migrations'), directory, { recursive: true });
  const firstJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify(firstJournal));

  const { url, query } = await createTestDatabase();
  const database = new Database(url, MAINTENANCE_POOL_LIMITS);
  await database.applyMigrations(directory);
  await recoverFromRestore(database, 0);
  await database.close();
  await query(await readFile(path.join(__dirname, 'fixtures/release-1.0.sql'), 'utf8'));
  return url;
}

test('four processes that start together migrate an empty database once', async () => {
  const { nodes, database } = await startCluster({ processCount: 4 });
  for (const { api } of nodes) await api.createShare();
  const selectMigrations = 'select hash from drizzle.__drizzle_migrations order by id';
  const expected = await relays.database.query(selectMigrations);
  expect(await database.query(selectMigrations)).toEqual(expected);
});

test('the migrations create the schema that the code declares', async () => {
  const declared = await createTestDatabase();
  const snapshot = generateDrizzleJson(schema, undefined, undefined, 'snake_case');
  await declared.query((await generateMigration(generateDrizzleJson({}), snapshot)).join(''));
  const describeSchema = `
      select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default)
      from information_schema.columns where table_schema = 'public'
      union select indexdef from pg_indexes where schemaname = 'public'
      union select pg_get_constraintdef(oid) from pg_constraint where contype = 'f'
      order by 1`;
  expect(await relays.database.query(describeSchema)).toEqual(await declared.query(describeSchema));
});

test('a share, its status and its tokens from release 1.0 still work', async () => {
  const api = await relays.addRelay({ DATABASE_URL: await createFirstReleaseDatabase() });
  const share = { shareId: 'stored-share', ownerToken: 'stored-owner-token' };
  const follow = { ...share, deviceId: 'stored-device', channelToken: 'stored-channel-token' };

  expect(await api.getStatus(follow)).toMatchObject({
    status: 'video',
    seq: 1_893_488_340_000,
    since: '2030-01-01T08:59:00.000Z',
    lastSeen: '2030-01-01T08:59:30.000Z',
  });
  expect(await api.listViewers(share)).toMatchObject([
    { viewerId: 'stored-viewer', state: 'active', check: '0420' },
  ]);
});
