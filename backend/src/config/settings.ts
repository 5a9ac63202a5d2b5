import { userInfo } from 'node:os';
import proxyAddr from 'proxy-addr';
import { z } from 'zod';
import { formatIssue } from '../utils/parseInput';

const LOOPBACK_HOST = '127.0.0.1';

const portSchema = z.coerce.number().int().min(0).max(65_535);

function isAddressList(addresses: string[]): boolean {
  try {
    proxyAddr.compile(addresses);
  } catch {
    return false;
  }
  // proxy-addr would parse a hop count such as "1" as the address 0.0.0.1.
  return addresses.every(address => !/^\d+$/.test(address));
}

/** Matches psql. pg falls back to $USER instead, which services and containers leave unset. */
function addDefaultUser(databaseUrl: string, pgUser: string | undefined): string {
  if (/@|[?&]user=/.test(databaseUrl)) return databaseUrl;
  const separator = databaseUrl.includes('?') ? '&' : '?';
  return `${databaseUrl}${separator}user=${encodeURIComponent(pgUser || userInfo().username)}`;
}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ message: 'is required, for example postgresql://user:password@localhost/doorlight' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  HOST: z.string().default(LOOPBACK_HOST),
  PORT: portSchema.default(4000),
  RATE_LIMIT_SCALE: z.coerce.number().finite().positive().default(1),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(isAddressList, 'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"')
    .default(''),
  METRICS_HOST: z.string().default(LOOPBACK_HOST),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** An empty variable counts as unset, because that is how Compose passes a missing one. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new SettingsError(formatIssue(result.error, 'environment'));
  return {
    ...result.data,
    DATABASE_URL: addDefaultUser(result.data.DATABASE_URL, environment.PGUSER),
  };
}
