import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();

test('the curl walk-through in docs/protocol.md shares a status and cleans up', async () => {
  const page = readFileSync(path.join(__dirname, '../../docs/protocol.md'), 'utf8');
  const script = [...page.matchAll(/```sh\n(.*?)```/gs)].map(match => match[1]).join('\n');
  const { stdout } = await promisify(execFile)('sh', ['-euc', script], {
    env: { PATH: process.env.PATH, RELAY: relays.api.url },
  });

  const [pairingUrl, ...responses] = stdout.split('\n').filter(Boolean);
  expect(pairingUrl).toMatch(/^doorlight:\/\/pair\?/);
  expect(responses.map(response => JSON.parse(response))).toMatchObject([
    { code: 'pending' },
    { viewers: [{ state: 'pending' }] },
    { seq: expect.any(Number) },
    { statuses: [{ status: 'video' }], revoked: [] },
    { seq: expect.any(Number) },
  ]);
  expect(await relays.database.query('select from shares')).toEqual([]);
});
