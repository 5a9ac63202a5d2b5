import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { OPERATIONS } from '../src/config/operations';
import { createRequestBuilder, OPERATIONS_WITH_BODY } from './support/operations';
import { CRASH_REPORT, expectRefusal } from './support/relayApi';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();
let api, buildRequest, getBody;

beforeEach(async () => {
  ({ api } = relays);
  ({ buildRequest, getBody } = await createRequestBuilder(api));
});

function sendRawRequest(rawRequest) {
  const connection = connect(Number(new URL(api.url).port), '127.0.0.1');
  connection.write(rawRequest);
  return text(connection);
}

test("GET /health returns the relay's clock", async () => {
  const { body } = await api.send('get', '/health').expect(200);
  expect(body).toEqual({ now: relays.clock.getTimestamp() });
});

describe('GET /openapi.json', () => {
  test('lists the calls of the protocol', async () => {
    const { body } = await api.send('get', '/openapi.json').expect(200);
    const calls = Object.entries(body.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(method => `${method} ${path}`),
    );
    expect(calls.sort()).toEqual([
      'delete /follows/{shareId}',
      'delete /shares/{shareId}',
      'delete /shares/{shareId}/viewers/{viewerId}',
      'get /health',
      'get /shares/{shareId}/viewers',
      'post /claim',
      'post /crash-reports',
      'post /shares',
      'post /shares/{shareId}/codes',
      'post /shares/{shareId}/viewers/{viewerId}/approve',
      'post /statuses',
      'post /token/refresh',
      'put /device',
      'put /shares/{shareId}/status',
    ]);
  });

  test('describes the fields and statuses of a call', async () => {
    const { post } = (await api.send('get', '/openapi.json')).body.paths['/claim'];
    const { required } = post.requestBody.content['application/json'].schema;
    expect(required).toEqual(['shareId', 'claim', 'deviceId']);
    expect(Object.keys(post.responses).join()).toBe('200,202,400,403,409,410,413,429,503');
  });

  test.each(OPERATIONS)('matches the uncached response to $method $path', async operation => {
    const { status, body, headers } = await buildRequest(operation);
    expect(Object.keys(operation.responses)).toContain(String(status));
    expect(body).toEqual(operation.responses[status]?.parse(body) ?? {});
    expect(headers['cache-control']).toBe('no-store');
  });
});

describe('unauthorized', () => {
  test.each(OPERATIONS.filter(({ token }) => token))(
    '$method $path without a token',
    async operation => {
      expectRefusal(await buildRequest(operation, { token: undefined }), 401, 'unauthorized');
    },
  );

  test.each(OPERATIONS.filter(({ token }) => token === 'ownerToken'))(
    "$method $path with another share's owner token",
    async operation => {
      const { ownerToken } = await api.createShare();
      expectRefusal(await buildRequest(operation, { token: ownerToken }), 401, 'unauthorized');
    },
  );

  test('a token in the URL is not accepted', async () => {
    const { shareId, ownerToken } = await api.createShare();
    const request = api.send('get', `/shares/${shareId}/viewers`);
    expectRefusal(
      await request.query({ ownerToken, access_token: ownerToken }),
      401,
      'unauthorized',
    );
  });
});

describe('invalid_request', () => {
  test.each(OPERATIONS_WITH_BODY)('$method $path with malformed JSON', async operation => {
    expectRefusal(await buildRequest(operation, { body: '{"status":' }), 400, 'invalid_request');
  });

  test.each(OPERATIONS_WITH_BODY)('$method $path names each malformed field', async operation => {
    for (const field of Object.keys(getBody(operation))) {
      const response = await buildRequest(operation, {
        body: { ...getBody(operation), [field]: {} },
      });
      expectRefusal(response, 400, 'invalid_request');
      expect(response.body.message).toContain(field);
    }
  });

  test.each(['%E0%A4%A', '%00', 'short'])('the shareId %s in a path', async shareId => {
    expectRefusal(await api.deleteFollow({ shareId, channelToken: 'x' }), 400, 'invalid_request');
  });

  test('a request that is not HTTP', async () => {
    expect(await sendRawRequest('HELLO\r\n\r\n')).toMatch(/^HTTP\/1.1 400 .*"invalid_request"/s);
  });
});

describe('too_large', () => {
  test.each([
    ['/statuses', { deviceId: 'device-id', follows: [] }, 16 * 1024, 200],
    ['/crash-reports', CRASH_REPORT, 64 * 1024, 204],
  ])('%s accepts a body up to its limit', async (path, fields, maxBytes, status) => {
    const body = JSON.stringify(fields).padEnd(maxBytes);
    await api.send('post', path, { body }).expect(status);
    expectRefusal(await api.send('post', path, { body: `${body} ` }), 413, 'too_large');
  });

  test('a declared length is refused before the body is sent', async () => {
    const response = await sendRawRequest(
      'POST /claim HTTP/1.1\r\nHost: relay\r\nConnection: close\r\nContent-Length: 9999999\r\n\r\n',
    );
    expect(response).toMatch(/^HTTP\/1.1 413 .*"too_large"/s);
  });

  test('a chunked body is refused before it ends', async () => {
    const response = await sendRawRequest(
      'POST /claim HTTP/1.1\r\nHost: relay\r\nConnection: close\r\n' +
        `Transfer-Encoding: chunked\r\n\r\nffff\r\n${' '.repeat(17_000)}`,
    );
    expect(response).toMatch(/^HTTP\/1.1 413 .*"too_large"/s);
  });

  test('a compressed body counts at its inflated size', async () => {
    const request = api.send('post', '/claim', { body: gzipSync(' '.repeat(1_000_000)) });
    expectRefusal(await request.set('Content-Encoding', 'gzip'), 413, 'too_large');
  });

  test('oversized headers', async () => {
    const response = await api.send('get', '/health').set('X-Padding', 'x'.repeat(17_000));
    expectRefusal(response, 413, 'too_large');
  });
});

test.each([
  ['get', '/'],
  ['get', '/claim'],
  ['get', '/metrics'],
  ['get', '/socket.io/?EIO=4&transport=polling'],
])('%s %s is not found', async (method, path) => {
  expectRefusal(await api.send(method, path), 404, 'not_found');
});

test('a request typed by hand works without Content-Type and with a lowercase scheme', async () => {
  const { shareId, ownerToken } = await api.createShare();
  const response = await api
    .send('put', `/shares/${shareId}/status/`, { body: '{ "status": "free" }\n' })
    .set('authorization', `bearer  ${ownerToken}`);
  expect(response.body).toEqual({ seq: expect.any(Number) });
});
