import { sql } from 'kysely';

/** For `where(column, '=', anyOf(ids))`: one parameter however many ids there are, and none is fine. */
export const anyOf = (ids: readonly string[]) => sql<string>`any(${ids})`;
