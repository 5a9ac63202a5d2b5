import { parseBuildSettings } from './buildSettings';

test.each([
  ['https://relay.example.com', 'https://relay.example.com'],
  [' HTTPS://Relay.Example.com:8443/\n', 'https://relay.example.com:8443'],
  ['https://[::1]:4000', 'https://[::1]:4000'],
])('normalizes %j to an origin', (input, expected) => {
  expect(parseBuildSettings({ RELAY_URL: input }, 'release')).toEqual({ relayUrl: expected });
});

test('a debug build accepts HTTP', () => {
  const { relayUrl } = parseBuildSettings({ RELAY_URL: 'http://localhost:4000' }, 'debug');
  expect(relayUrl).toBe('http://localhost:4000');
});

test.each([
  [undefined, 'RELAY_URL is not set'],
  ['http://localhost:4000', 'RELAY_URL must use HTTPS'],
  ['relay.example.com', 'RELAY_URL must be an origin'],
  ['https://relay.example.com/api', 'RELAY_URL must be an origin'],
  ['https://user:password@relay.example.com', 'RELAY_URL must be an origin'],
])('a release build rejects %j', (input, expectedMessage) => {
  expect(() => parseBuildSettings({ RELAY_URL: input }, 'release')).toThrow(expectedMessage);
});
