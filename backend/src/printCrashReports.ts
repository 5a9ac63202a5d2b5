import { parseSettings } from './config/settings';
import { Database, MAINTENANCE_POOL_LIMITS } from './database/database';
import { summarizeCrashReports } from './modules/crashReports/crashReports.queries';
import { runCommand } from './utils/runCommand';

runCommand(async () => {
  const database = new Database(parseSettings(process.env).DATABASE_URL, MAINTENANCE_POOL_LIMITS);
  try {
    const summaries = await summarizeCrashReports(database.orm);
    process.stdout.write(summaries.map(summary => `${JSON.stringify(summary)}\n`).join(''));
  } finally {
    await database.close();
  }
});
