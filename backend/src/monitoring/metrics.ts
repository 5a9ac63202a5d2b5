import { createServer, type Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

/** Every label takes its values from a fixed set, so no metric can hold an id or an address. */
export class Metrics {
  readonly registry = new Registry();

  readonly requestDuration = new Histogram({
    name: 'doorlight_http_request_duration_seconds',
    help: 'HTTP request duration by route pattern and status code.',
    labelNames: ['route', 'status'],
    buckets: [0.002, 0.005, 0.02, 0.1, 0.5, 2, 10],
    registers: [this.registry],
  });

  readonly openConnections = new Gauge({
    name: 'doorlight_open_connections',
    help: 'Open WebSocket connections of phones and desktops.',
    registers: [this.registry],
  });

  readonly reportBatchSize = new Histogram({
    name: 'doorlight_report_batch_size',
    help: 'Reports per commit. The sum counts all reports, heartbeats included.',
    buckets: [1, 10, 100, 500],
    registers: [this.registry],
  });

  readonly refusals = new Counter({
    name: 'doorlight_refusals_total',
    help: 'Refused requests, handshakes and socket events by error code.',
    labelNames: ['code'],
    registers: [this.registry],
  });

  readonly droppedConnections = new Counter({
    name: 'doorlight_dropped_connections_total',
    help: 'Connections that the relay closed, by reason.',
    labelNames: ['reason'],
    registers: [this.registry],
  });

  readonly feedConnected = new Gauge({
    name: 'doorlight_event_feed_connected',
    help: '1 while this process receives notifications from PostgreSQL, otherwise 0.',
    registers: [this.registry],
  });

  readonly pushFailures = new Counter({
    name: 'doorlight_push_failures_total',
    help: 'Status changes whose silent push failed.',
    registers: [this.registry],
  });
}

/** A separate server, so that a proxy in front of the public port cannot expose the metrics. */
export function createMetricsServer({ registry }: Metrics): Server {
  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return createServer(app).once('listening', () => collectDefaultMetrics({ register: registry }));
}
