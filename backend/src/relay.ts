import path from 'node:path';
import type { Logger } from 'winston';
import { createHttpServer } from './app';
import type { Settings } from './config/settings';
import type { RelayContext } from './context';
import { Database, MAINTENANCE_POOL_LIMITS, REQUEST_POOL_LIMITS } from './database/database';
import { hasStorageChanged, recoverFromRestore } from './database/restoreRecovery';
import { EventFeed } from './events/eventFeed';
import type { PushSender } from './modules/devices/pushSender';
import { schedulePurges } from './modules/purge/purge.scheduler';
import { createConsoleLogger, summarizeError } from './monitoring/logger';
import { createMetricsServer, Metrics } from './monitoring/metrics';
import { createServices } from './services';
import { attachSocketServer } from './socket/socket.server';
import { closeServer, startServer } from './utils/httpServer';
import type { Clock } from './utils/time';

export { parseSettings } from './config/settings';
export type { PushSender };

/** Resolves to the same directory from `src` and from the bundle in `dist`. */
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

export interface RelayOptions {
  settings: Settings;
  /** Without one, the relay sends no pushes. */
  pushSender?: PushSender;
  clock?: Clock;
  logger?: Logger;
}

export interface Relay {
  url: string;
  /** Undefined unless METRICS_PORT is set. */
  metricsUrl: string | undefined;
  /** Finishes the requests in progress and then releases every connection. */
  close(): Promise<void>;
}

function createContext(options: RelayOptions, maintenanceDatabase: Database): RelayContext {
  const { settings, clock = Date, logger = createConsoleLogger(settings.LOG_LEVEL) } = options;
  const metrics = new Metrics();
  const database = new Database(settings.DATABASE_URL, REQUEST_POOL_LIMITS);
  const feed = new EventFeed(settings.DATABASE_URL, async () => {
    if (!(await hasStorageChanged(database))) return;
    const shareCount = await recoverFromRestore(maintenanceDatabase, clock.now());
    if (shareCount > 0) logger.warn('Database was restored; shares set offline', { shareCount });
  });
  feed.on('connect', () => {
    metrics.feedConnected.set(1);
    logger.info('Event feed connected');
  });
  feed.on('disconnect', cause => {
    metrics.feedConnected.set(0);
    logger.error('Event feed disconnected', summarizeError(cause));
    void database.closeIdleConnections();
  });
  return { settings, clock, logger, metrics, database, feed };
}

/** Applies the migrations and resolves when the relay accepts connections. */
export async function startRelay(options: RelayOptions): Promise<Relay> {
  const { DATABASE_URL, HOST, PORT, METRICS_HOST, METRICS_PORT } = options.settings;
  const maintenanceDatabase = new Database(DATABASE_URL, MAINTENANCE_POOL_LIMITS);
  const context = createContext(options, maintenanceDatabase);
  const services = createServices(context, options.pushSender);
  const httpServer = createHttpServer(context, services);
  const metricsServer = createMetricsServer(context.metrics);
  const closeSockets = attachSocketServer(httpServer, context, services);
  let stopPurges: (() => void) | undefined;

  async function close(): Promise<void> {
    stopPurges?.();
    const serversClosed = Promise.all([closeServer(httpServer), closeServer(metricsServer)]);
    await services.reports.waitForPendingReports();
    closeSockets();
    context.feed.close();
    await serversClosed;
    await Promise.all([context.database.close(), maintenanceDatabase.close()]);
  }

  try {
    await maintenanceDatabase.applyMigrations(MIGRATIONS_DIRECTORY);
    await context.feed.start();
    const metricsUrl =
      METRICS_PORT === undefined
        ? undefined
        : await startServer(metricsServer, METRICS_HOST, METRICS_PORT);
    const url = await startServer(httpServer, HOST, PORT);
    stopPurges = schedulePurges(context, maintenanceDatabase);
    return { url, metricsUrl, close };
  } catch (error) {
    await close();
    throw error;
  }
}
