import type { ZodError, ZodType, ZodTypeDef } from 'zod';
import { RelayError } from './relayError';

/** Names the first invalid field, or `inputName` when the input as a whole is invalid. */
export function formatIssue({ issues: [issue] }: ZodError, inputName: string): string {
  return `${issue?.path.join('.') || inputName}: ${issue?.message}`;
}

export function parseInput<Value>(
  schema: ZodType<Value, ZodTypeDef, unknown>,
  input: unknown,
  inputName: string = 'body',
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new RelayError('invalid_request', formatIssue(result.error, inputName));
}
