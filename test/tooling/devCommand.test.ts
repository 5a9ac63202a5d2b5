import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { createTemporaryDatabase } from '../support/database';
import { findFreePort } from '../support/freePort';

jest.setTimeout(120_000);

function startDevCommand(environment) {
  return spawn('npm', ['run', '--silent', 'dev'], {
    env: { ...process.env, PORT: '0', ...environment },
    detached: true,
  });
}

it('prints one line with the remedy if there is no database server', async () => {
  const command = startDevCommand({
    DATABASE_URL: `postgresql://127.0.0.1:${await findFreePort()}/doorlight`,
  });

  const [errorOutput, [exitCode]] = await Promise.all([
    readText(command.stderr),
    once(command, 'exit'),
  ]);

  expect(errorOutput).toMatch(/^Cannot connect to PostgreSQL .* or set DATABASE_URL\.\n$/);
  expect(exitCode).toBe(1);
});

it('creates a missing database and serves the relay until Ctrl-C', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  const webPort = await findFreePort();
  const healthUrl = `http://127.0.0.1:${webPort}/health`;
  const command = startDevCommand({ DATABASE_URL: database.url, WEB_PORT: webPort });
  const closed = once(command, 'close');

  try {
    await Promise.race([once(command.stdout, 'data'), closed]);
    expect((await fetch(healthUrl)).status).toBe(200);
  } finally {
    // A terminal sends SIGINT to the whole process group.
    process.kill(-command.pid, 'SIGINT');
    await closed;
    await database.drop();
  }

  await expect(fetch(healthUrl)).rejects.toThrow('fetch failed');
});
