import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { isDatabaseFault } from '../db/faults';
import type { Log } from './parts';
import { Refusal } from './refusal';

const statusOf = (error: unknown) => (error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500);

/** What to tell the caller about anything that a route or a socket event threw. Our own faults are logged. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    return new Refusal(
      'invalid',
      Object.fromEntries(error.issues.map((issue) => [issue.path.join('.'), issue.message])),
    );
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map(
      (issue) => [issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? ''] as const,
    );
    return new Refusal('invalid', Object.fromEntries(fields));
  }
  // What the write pointed at was deleted while it was under way.
  if (isDatabaseFault(error, 'missingRow')) return new Refusal('not_found');
  if (isDatabaseFault(error, 'duplicate')) return new Refusal('id_taken');

  const status = statusOf(error);
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('slow_down');
  if (status < 500) return new Refusal('invalid');

  log.error({ err: error }, 'request failed');
  return new Refusal('server_fault');
}
