import type { Logger } from 'winston';
import type { Settings } from './config/settings';
import type { Database } from './database/database';
import type { EventFeed } from './events/eventFeed';
import type { Metrics } from './monitoring/metrics';
import type { Clock } from './utils/time';

/** The infrastructure that the modules of one relay process share. */
export interface RelayContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  database: Database;
  feed: EventFeed;
}
