import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDatabase } from '../../backend/src/db/connect';
import { sharedWorld } from '../support/sharedWorld';

const world = sharedWorld();

test('a connection that leaves a statement unanswered is replaced, also in a transaction', async () => {
  const impatient = openDatabase(world.server.pool, 200);
  const silence = sql`select pg_sleep(600)`;
  await expect(silence.execute(impatient)).rejects.toThrow('Connection terminated');
  await expect(impatient.transaction().execute((db) => silence.execute(db))).rejects.toThrow();

  const answers = await Promise.all(Array.from({ length: 12 }, () => sql`select 1 as one`.execute(world.db)));
  expect(answers.flatMap(({ rows }) => rows)).toEqual(Array(12).fill({ one: 1 }));
});
