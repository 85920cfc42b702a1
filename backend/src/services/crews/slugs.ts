import { LIMITS, Slug, toSlug } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { requireOwner } from '../access/crews';
import { readCrew } from './readCrews';

const SUFFIX_ROOM = 6;

/** The slug for this text if no other crew has it, and otherwise the first free one with a number. */
export async function freeSlug({ db }: Context, crewId: string, text: string) {
  const cut = toSlug(text).slice(0, LIMITS.slug);
  const wanted = Slug.safeParse(cut).data ?? toSlug(`${cut} crew`);
  const stem = toSlug(wanted.slice(0, LIMITS.slug - SUFFIX_ROOM));
  // Held until the transaction ends, so that two crews never pick the same one.
  await sql`select pg_advisory_xact_lock(hashtext(${stem}))`.execute(db);
  const alike = await db
    .selectFrom('crews')
    .select('slug')
    .where('slug', 'like', `${stem}%`)
    .where('id', '<>', crewId)
    .execute();
  const taken = new Set(alike.map((crew) => crew.slug));

  let slug = wanted;
  for (let suffix = 2; taken.has(slug); suffix++) slug = `${stem}-${suffix}`;
  return slug;
}

export async function checkSlug(ctx: Context, userId: string, crewId: string, slug?: string) {
  await requireOwner(ctx, userId, crewId);
  const suggestion = await freeSlug(ctx, crewId, slug ?? (await readCrew(ctx, userId, crewId)).name);
  return { free: suggestion === slug, suggestion };
}
