import { createConsoleLogger } from './monitoring/logger';
import { parseSettings, startRelay } from './relay';
import { runCommand } from './utils/runCommand';

/** A connection to an unreachable database could otherwise keep the process alive for minutes. */
const SHUTDOWN_TIMEOUT_MS = 8000;

runCommand(async () => {
  const settings = parseSettings(process.env);
  const logger = createConsoleLogger(settings.LOG_LEVEL);
  const relay = await startRelay({ settings, logger });
  // The listeners stay registered, because npm forwards a Ctrl-C that the terminal also sends.
  const shutdownSignal = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info('Relay listening', { port: Number(new URL(relay.url).port || 80) });

  logger.info('Relay shutting down', { signal: await shutdownSignal });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await relay.close();
});
