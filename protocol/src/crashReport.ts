import { z } from 'zod';
import { MAX_CRASH_FRAME_COUNT } from './limits';

/** A closed list, because an error's `name` can be set to arbitrary text. */
export const crashErrorTypeSchema = z.enum([
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'URIError',
  'Other',
]);

const MAX_INT32 = 2 ** 31 - 1;
const coordinateSchema = z.number().int().min(0).max(MAX_INT32);

/** A position in the release bundle; the release's source map resolves it to a function. */
const stackFrameSchema = z.object({ line: coordinateSchema, column: coordinateSchema });

const versionSchema = z.string().regex(/^\d{1,4}(\.\d{1,4}){0,3}$/, 'must be dotted digits');

/** No field accepts free text, so a report cannot carry a name, an id or a token. */
export const crashReportSchema = z.object({
  errorType: crashErrorTypeSchema,
  frames: z.array(stackFrameSchema).max(MAX_CRASH_FRAME_COUNT),
  appVersion: versionSchema,
  platform: z.enum(['ios', 'android']),
  osVersion: versionSchema,
});
export type CrashReport = z.infer<typeof crashReportSchema>;
