import { userInfo } from 'node:os';
import { Client } from 'pg';
import { parseSettings } from '../src/relay';

const DATABASE_URL = 'postgresql://relay@localhost/relay';

test('unset and empty variables take the defaults', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '', HOST: ' ' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 4000,
    RATE_LIMIT_SCALE: 1,
    TRUST_PROXY: [],
    METRICS_HOST: '127.0.0.1',
    LOG_LEVEL: 'info',
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['RATE_LIMIT_SCALE', '0'],
  ['RATE_LIMIT_SCALE', 'Infinity'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('TRUST_PROXY is a list', () => {
  const { TRUST_PROXY } = parseSettings({ DATABASE_URL, TRUST_PROXY: 'loopback, 192.0.2.0/24,' });
  expect(TRUST_PROXY).toEqual(['loopback', '192.0.2.0/24']);
});

test.each([
  [{ DATABASE_URL: 'postgresql://localhost/relay' }, userInfo().username],
  [{ DATABASE_URL: 'postgresql:///relay?host=/tmp', PGUSER: 'operator' }, 'operator'],
  [{ DATABASE_URL, PGUSER: 'operator' }, 'relay'],
])('%j selects the same database user as psql', (environment, expectedUser) => {
  expect(new Client(parseSettings(environment).DATABASE_URL).user).toBe(expectedUser);
});
