import { createLogger, format, transports, type Logger } from 'winston';
import type { Settings } from '../config/settings';

interface ErrorSummary {
  errorType: string;
  /** A SQLSTATE or a Node.js system error code. */
  errorCode?: string;
  frames?: string[];
}

export function createConsoleLogger(level: Settings['LOG_LEVEL']): Logger {
  return createLogger({
    ...(level === 'silent' ? { silent: true } : { level }),
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Console()],
  });
}

/** Omits the message, which can quote query parameters, an address or a push token. */
export function summarizeError(error: unknown): ErrorSummary {
  const { name, message, code, stack, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  if (cause) return summarizeError(cause);
  const messageLineCount = String(message).split('\n').length;
  return {
    errorType: name ?? typeof error,
    errorCode: code,
    frames: stack
      ?.split('\n')
      .slice(messageLineCount)
      .map(frame => frame.trim()),
  };
}
