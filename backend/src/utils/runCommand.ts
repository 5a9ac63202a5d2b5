import { SettingsError } from '../config/settings';
import { summarizeError } from '../monitoring/logger';

const REMEDIES_BY_ERROR_CODE: Record<string, string> = {
  EADDRINUSE: 'PORT or METRICS_PORT is already in use.',
  EADDRNOTAVAIL: 'HOST or METRICS_HOST is not an address of this machine.',
  EACCES: 'This user may not listen on PORT or METRICS_PORT.',
  PROBE_TIMEOUT: 'NOTIFY is not delivered. DATABASE_URL must not be a transaction-mode pooler.',
  '3D000': 'The database in DATABASE_URL does not exist. Create it with createdb.',
  '28000': 'PostgreSQL rejected the user in DATABASE_URL.',
  '28P01': 'PostgreSQL rejected the password in DATABASE_URL.',
  '42501': 'The user in DATABASE_URL must own the database.',
};
const DEFAULT_REMEDY = 'Check that PostgreSQL is running and that DATABASE_URL points to it.';

function describeFailure(error: unknown): string {
  if (error instanceof SettingsError) return error.message;
  const { errorType, errorCode = errorType } = summarizeError(error);
  return `${REMEDIES_BY_ERROR_CODE[errorCode] ?? DEFAULT_REMEDY} (${errorCode})`;
}

/** Runs an entry point. A failure prints one line with its remedy and sets exit code 1. */
export function runCommand(run: () => Promise<void>): void {
  run().catch((error: unknown) => {
    process.stderr.write(`Doorlight relay failed. ${describeFailure(error)}\n`);
    process.exitCode = 1;
  });
}
