import { z } from 'zod';
import { parseSettings, startRelay } from '../../backend/src/relay';
import { getDatabaseUrl } from '../../test/support/database';
import { ensureDatabase } from './ensureDatabase';
import { createViteConfig } from './viteConfig';

const webPortSchema = z.coerce.number().int().min(1).max(65_535).default(5173);

async function startDevelopmentServers(): Promise<void> {
  const webPort = webPortSchema.safeParse(process.env.WEB_PORT || undefined).data;
  if (!webPort) throw new Error(`WEB_PORT must be 1 to 65535, not "${process.env.WEB_PORT}".`);

  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: '127.0.0.1',
    DATABASE_URL: process.env.DATABASE_URL || getDatabaseUrl('doorlight'),
  });
  await ensureDatabase(settings.DATABASE_URL);
  const relay = await startRelay({ settings });

  const { createServer } = await import('vite');
  const preview = await createServer(createViteConfig('development', relay.url));
  await preview.listen(webPort);

  console.log(`
  Doorlight is running. Press Ctrl-C to stop.

  Workbench   http://127.0.0.1:${webPort}/
  App alone   http://127.0.0.1:${webPort}/phone.html
  Relay       ${relay.url}
`);
}

startDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
