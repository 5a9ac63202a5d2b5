import { z } from 'zod';

export interface BuildSettings {
  /** The relay's origin, without a trailing slash. */
  relayUrl: string;
}

// z.url() needs a complete URL class, which React Native lacks. A path is rejected because
// Socket.IO would read it as a namespace.
const ORIGIN_PATTERN = /^https?:\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?\/?$/;

const debugRelayUrlSchema = z
  .string({ message: 'is not set; set it in the environment or in .env (see .env.example)' })
  .trim()
  .toLowerCase()
  .regex(ORIGIN_PATTERN, 'must be an origin with no path, such as https://relay.example.com');

const relayUrlSchemas = {
  debug: debugRelayUrlSchema,
  release: debugRelayUrlSchema.startsWith('https://', 'must use HTTPS in a release build'),
};

export function parseBuildSettings(
  variables: { RELAY_URL?: string },
  buildType: 'debug' | 'release',
): BuildSettings {
  const result = relayUrlSchemas[buildType].safeParse(variables.RELAY_URL);
  if (!result.success) throw new Error(`RELAY_URL ${result.error.issues[0]?.message}`);
  return { relayUrl: result.data.replace(/\/$/, '') };
}
