import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from '@doorlight/protocol';
import fc from 'fast-check';
import { OPERATIONS } from '../src/config/operations';
import { createRequestBuilder, OPERATIONS_WITH_BODY } from './support/operations';
import { expectRefusal, toDeviceCredentials } from './support/relayApi';
import {
  connectDesktop,
  connectPhone,
  connectSocket,
  connectWebSocket,
  SOCKET_PATH,
} from './support/sockets';
import { setUpRelays } from './support/testRelay';

fc.configureGlobal({ seed: 20_300_101, numRuns: 100 });

const anyText = fc.string({ unit: 'binary' });
const anyJson = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary' }),
  fc.constantFrom('\u0000'.repeat(8), '\ud800', "'; drop table shares; --", 1e308, 5e-324, 2 ** 63),
);

const relays = setUpRelays();
let api, share, follow, expectedStatus;

beforeEach(async () => {
  ({ api } = relays);
  ({ share, follow } = await api.createFollowedShare());
  await api.reportStatus(share, 'video');
  expectedStatus = await api.getStatus(follow);
});

afterEach(async () => {
  expect(await api.getStatus(follow)).toEqual(expectedStatus);
  expect(api.logLines.filter(line => line.includes('"level":"error"'))).toEqual([]);
});

function expectClientError({ status, body }) {
  expect(status).toBe(HTTP_STATUS_BY_ERROR_CODE[errorResponseSchema.parse(body).code]);
  expect(status).toBeLessThan(500);
}

describe('HTTP', () => {
  test('any bytes, type and encoding of a report are refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ maxLength: 200 }),
        fc.constantFrom('application/json', 'application/json; charset=x', 'text/plain; a', ';'),
        fc.constantFrom('identity', 'gzip', 'br', 'unknown'),
        async (bytes, contentType, encoding) => {
          const response = await api
            .sendAsOwner(share, 'put', '/status', Buffer.from(bytes))
            .serialize(body => body)
            .set({ 'Content-Type': contentType, 'Content-Encoding': encoding });
          expectRefusal(response, 400, 'invalid_request');
        },
      ),
    ));

  test.each(OPERATIONS_WITH_BODY)('no field value fails $method $path', async operation => {
    const { buildRequest, getBody } = await createRequestBuilder(api);
    const fieldName = fc.constantFrom(...Object.keys(getBody(operation)), '__proto__', 'extra');
    await fc.assert(
      fc.asyncProperty(fieldName, anyJson, async (field, value) => {
        const body = JSON.stringify({ ...getBody(operation), [field]: value });
        const response = await buildRequest(operation, { body });
        if (!(response.status in operation.responses)) expectClientError(response);
      }),
    );
  });

  test('an `order` that overflows to Infinity is refused', async () => {
    const body = '{"status":"free","order":1e999}';
    expectRefusal(await api.sendAsOwner(share, 'put', '/status', body), 400, 'invalid_request');
  });

  test('any path parameter is refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...OPERATIONS.filter(({ token }) => token === 'ownerToken')),
        fc.oneof(anyText.map(encodeURIComponent), fc.stringMatching(/^[%0-9a-f]{1,12}$/)),
        async ({ method, path }, segment) => {
          const malformedPath = path.replace(/\{\w+\}(?!.*\{)/, `x${segment}`);
          const url = malformedPath.replace('{shareId}', share.shareId);
          expectClientError(await api.send(method, url, { token: share.ownerToken }));
        },
      ),
    ));

  test('any body over the limit is refused', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 16 * 1024 + 1, max: 60_000 }), async byteCount => {
        const body = '{"status":"free"}'.padEnd(byteCount);
        expectRefusal(await api.sendAsOwner(share, 'put', '/status', body), 413, 'too_large');
      }),
      { numRuns: 20 },
    ));
});

describe('sockets', () => {
  test.each(['/', '/desktop'])('any malformed handshake of %s is refused', namespace =>
    fc.assert(
      fc.asyncProperty(
        fc.dictionary(fc.constantFrom('deviceId', 'follows', 'shareId', 'ownerToken'), anyJson),
        auth =>
          expect(connectSocket(api.url + namespace, auth)).rejects.toMatchObject({
            data: { code: expect.stringMatching(/^(invalid_request|unauthorized)$/) },
          }),
      ),
      { numRuns: 50 },
    ),
  );

  test.each([
    ['subscribe', () => connectPhone(api, follow)],
    ['report', () => connectDesktop(api, share)],
  ])('any malformed arguments of `%s` are refused', async (eventName, connectClient) => {
    const { socket } = await connectClient();
    const anyArguments = fc.array(fc.oneof(anyJson, fc.uint8Array()), { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(anyArguments, async args => {
        const ack = await socket.emitWithAck(eventName, ...args);
        expect(ack).toEqual({ code: 'invalid_request', message: expect.any(String) });
      }),
    );
  });

  test('no sequence of frames affects the relay', () => {
    const eventName = fc.constantFrom('report', 'subscribe', 'error', 'disconnect', '__proto__');
    const packet = fc
      .tuple(
        fc.stringMatching(/^(4[0-7]|[0-9])(1-)?(\/desktop,|\/other,)?[0-9]?$/),
        fc.oneof(anyJson, fc.tuple(eventName, anyJson), fc.constant([{ toString: 1 }])),
      )
      .map(([header, data]) => header + JSON.stringify(data));
    const anyFrames = fc.array(fc.oneof(packet, packet, anyText, fc.uint8Array()), {
      minLength: 1,
    });

    return fc.assert(
      fc.asyncProperty(anyFrames, fc.boolean(), async (frames, isAuthenticated) => {
        const { webSocket, closed, joinNamespace } = await connectWebSocket(api);
        if (isAuthenticated) {
          await joinNamespace(toDeviceCredentials([follow]));
          await joinNamespace(share, '/desktop,');
        }
        for (const frame of frames) webSocket.send(frame);
        webSocket.close();
        await closed;
        expect((await api.send('get', '/health')).status).toBe(200);
      }),
    );
  });

  test('any frame over the limit closes the connection as too big', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 16 * 1024 + 1, max: 1_000_000 }), async byteCount => {
        const { webSocket, closed } = await connectWebSocket(api);
        webSocket.send('40{}'.padEnd(byteCount));
        expect(await closed).toBe(1009);
      }),
      { numRuns: 10 },
    ));

  test('concurrent handshakes on one connection close it', async () => {
    const { webSocket, connection, closed, messages } = await connectWebSocket(api);
    const connectPacket = `40${JSON.stringify(toDeviceCredentials([follow]))}`;
    connection.cork();
    webSocket.send(connectPacket);
    webSocket.send(connectPacket);
    connection.uncork();
    await closed;
    expect(messages).toHaveLength(1);
  });

  test.each([
    ['/other', 404, 'not_found'],
    ['//', 404, 'not_found'],
    ['/socket.io/', 400, 'invalid_request'],
    ['/socket.io/?EIO=3&transport=websocket', 400, 'invalid_request'],
    [`${SOCKET_PATH}&sid=unknown`, 400, 'invalid_request'],
  ])('an upgrade to %s is refused', async (path, status, code) => {
    expectRefusal(await connectWebSocket(api, { path }).catch(response => response), status, code);
  });
});
