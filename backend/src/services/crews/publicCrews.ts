import { MINUTE_MS, toSlug } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { onBoard } from '../access/runs';
import { throttle } from '../throttle';
import { crewInvitedTo } from './joinCrew';
import { memberCount } from './readCrews';

// Everything that a visitor with no account can learn of a crew is read here.

const RUNS_SHOWN = 10;
const SITEMAP_ROOM = 49_000;
const INVITE_LOOKS = { max: 120, perMs: 10 * MINUTE_MS };

export type PublicCrew = NonNullable<Awaited<ReturnType<typeof readPublicCrew>>>;

export async function readPublicCrew(ctx: Context, typedSlug: string) {
  const slug = toSlug(typedSlug);
  const found = await crewInvitedTo(ctx, { slug })
    .select(['id', 'name', 'description', 'timeZone', memberCount])
    .executeTakeFirst();
  if (!found) return null;
  const { id, ...crew } = found;
  const runs = await ctx.db
    .selectFrom('runs')
    .select(['title', 'startsAt'])
    .where('crewId', '=', id)
    .where(onBoard(ctx))
    .orderBy('startsAt')
    .limit(RUNS_SHOWN)
    .execute();
  return { ...crew, slug, runs };
}

export const listPublicSlugs = ({ db }: Context) =>
  db
    .selectFrom('crews')
    .select('slug')
    .where('visibility', '=', 'public')
    .orderBy('slug')
    .limit(SITEMAP_ROOM)
    .$narrowType<{ slug: string }>()
    .execute();

/** The holder of an invite is told the crew's name, and no more. */
export async function readInvitation(ctx: Context, inviteCode: string, ip: string) {
  await throttle(ctx, `invite-look:${ip}`, INVITE_LOOKS);
  return crewInvitedTo(ctx, { inviteCode }).select(['name', 'inviteCode']).executeTakeFirst();
}
