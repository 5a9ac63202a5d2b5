import { createServer, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { MAX_BODY_BYTES, MAX_CRASH_REPORT_BYTES } from '@doorlight/protocol';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createOpenApiDocument } from './config/openapi';
import type { RelayContext } from './context';
import { createErrorHandler } from './middlewares/errorHandler';
import { createJsonParser } from './middlewares/jsonBody';
import { createRateLimiter } from './middlewares/rateLimit';
import { createRequestTimer } from './middlewares/requestMetrics';
import { createCrashReportsRouter } from './modules/crashReports/crashReports.router';
import { createDevicesRouter } from './modules/devices/devices.router';
import { createFollowsRouter } from './modules/follows/follows.router';
import { createHealthRouter } from './modules/health/health.router';
import { createPairingRouter } from './modules/pairing/pairing.router';
import { createSharesRouter } from './modules/shares/shares.router';
import { createTokensRouter } from './modules/tokens/tokens.router';
import type { Services } from './services';
import { refuseConnection } from './utils/httpServer';
import { RelayError } from './utils/relayError';

/** The phone gives up after 10 s, so a slower request only holds a connection. */
const REQUEST_TIMEOUT_MS = 10_000;
const TIMEOUT_CHECK_INTERVAL_MS = 2000;

/** Longer than a proxy's idle timeout (Caddy's is 120 s), so it never reuses a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

function createApp(context: RelayContext, services: Services): Express {
  const app = express().disable('etag');
  app.use(createRequestTimer(context.metrics), helmet(), (_request, response, next) => {
    // A cached status could show "free" during a call.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createHealthRouter(context));

  app.use(createRateLimiter(context, 'requests'));
  app.post('/shares', createRateLimiter(context, 'shareCreations'));
  app.post('/shares/:shareId/codes', createRateLimiter(context, 'codeCreations'));
  app.post('/token/refresh', createRateLimiter(context, 'tokenRefreshes'));
  app.post('/crash-reports', createRateLimiter(context, 'crashReports'));

  app.post('/crash-reports', createJsonParser(MAX_CRASH_REPORT_BYTES));
  app.use(createCrashReportsRouter(context));

  app.use(
    createJsonParser(MAX_BODY_BYTES),
    createSharesRouter(services),
    createFollowsRouter(services),
    createPairingRouter(services),
    createTokensRouter(services),
    createDevicesRouter(services),
  );

  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    openApiDocument ??= createOpenApiDocument();
    response.json(openApiDocument);
  });

  app.use((_request, _response, next) => next(new RelayError('not_found')));
  app.use(createErrorHandler(context));
  return app;
}

function handleClientError({ code }: NodeJS.ErrnoException, connection: Duplex): void {
  if (code === 'HPE_HEADER_OVERFLOW') {
    refuseConnection(connection, new RelayError('too_large', 'headers: exceed the size limit'));
  } else if (code?.startsWith('HPE_')) {
    refuseConnection(connection, new RelayError('invalid_request'));
  } else {
    // A timeout or a reset. A client must retry these, which it would not do after a 400.
    connection.destroy();
  }
}

export function createHttpServer(context: RelayContext, services: Services): Server {
  const options = {
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  const server = createServer(options, createApp(context, services));
  return server.on('clientError', handleClientError);
}
