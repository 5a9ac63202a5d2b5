import { crashErrorTypeSchema, MAX_CRASH_FRAME_COUNT, type CrashReport } from '@doorlight/protocol';
import type { SystemInfo } from '@shared/device/deviceServices';

/** Matches "    at name (address at index.bundle:1:2345)". */
const STACK_FRAME = /^\s+at .*:(\d{1,9}):(\d{1,9})\)?$/gm;

function parseStackFrames({ stack = '', message }: Error): CrashReport['frames'] {
  // The stack begins with the message, which may contain lines that look like frames.
  const frameLines = stack.replace(message, '');
  return [...frameLines.matchAll(STACK_FRAME)]
    .slice(0, MAX_CRASH_FRAME_COUNT)
    .map(([, line, column]) => ({ line: Number(line), column: Number(column) }));
}

/** Copies only numbers and fixed values from `error`, never its text. */
export function createCrashReport(error: unknown, system: SystemInfo): CrashReport {
  const isError = error instanceof Error;
  return {
    errorType: crashErrorTypeSchema.catch('Other').parse(isError ? error.name : undefined),
    frames: isError ? parseStackFrames(error) : [],
    appVersion: system.appVersion,
    platform: system.platform,
    osVersion: system.osVersion,
  };
}
