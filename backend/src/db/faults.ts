import pg from 'pg';

const SQLSTATE = { duplicate: '23505', missingRow: '23503', deadlock: '40P01' } as const;

/** Whether PostgreSQL refused for this reason, and on this constraint if one is named. */
export function isDatabaseFault(error: unknown, reason: keyof typeof SQLSTATE, constraint?: string) {
  return (
    error instanceof pg.DatabaseError &&
    error.code === SQLSTATE[reason] &&
    (!constraint || error.constraint === constraint)
  );
}
