import { execFileSync } from 'node:child_process';
import { BACKEND_DIRECTORY } from './support/buildRelay';
import { CRASH_REPORT, expectRefusal } from './support/relayApi';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();
let api, database;

beforeEach(async () => {
  ({ api, database } = relays);
  await database.query('delete from crash_reports');
});

test('a report is stored with its day and without unknown fields', async () => {
  await api
    .sendCrashReport({ ...CRASH_REPORT, message: 'Kitchen', deviceId: 'device-id' })
    .expect(204);
  expect(await database.query('select report, received_day_ms from crash_reports')).toEqual([
    { report: CRASH_REPORT, received_day_ms: String(Date.parse('2030-01-01')) },
  ]);
});

test.each(Object.keys(CRASH_REPORT))('%s does not accept free text', async field => {
  const response = await api.sendCrashReport({ ...CRASH_REPORT, [field]: 'Kitchen' });
  expectRefusal(response, 400, 'invalid_request');
});

test('only the newest 10,000 reports are kept', async () => {
  await database.query(
    `insert into crash_reports (report, received_day_ms)
     select '{}', $1 from generate_series(1, 10000)`,
    [relays.clock.now()],
  );
  await api.sendCrashReport().expect(204);
  const rows = await database.query('select report from crash_reports order by id desc');
  expect(rows).toHaveLength(10_000);
  expect(rows[0].report).toEqual(CRASH_REPORT);
});

test('`npm run crash-reports` prints identical reports once, the most frequent first', async () => {
  const rareReport = { ...CRASH_REPORT, platform: 'android' };
  for (const report of [rareReport, CRASH_REPORT, CRASH_REPORT]) await api.sendCrashReport(report);

  const output = execFileSync('npm', ['run', '--silent', 'crash-reports'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: database.url },
    encoding: 'utf8',
  });
  const lines = output.trim().split('\n');
  expect(lines.map(line => JSON.parse(line))).toEqual([
    { count: 2, lastReceivedOn: '2030-01-01', ...CRASH_REPORT },
    { count: 1, lastReceivedOn: '2030-01-01', ...rareReport },
  ]);
});
