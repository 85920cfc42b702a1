import { type DraftSource, LIMITS, MINUTE_MS, type RaceDraft } from '@chatpace/contract';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { throttle } from '../throttle';
import { draftFromDescription } from './fromDescription';
import { draftFromPage } from './fromPage';

const DRAFTS_PER_USER = { max: 20, perMs: MINUTE_MS };
/** With no scheme, "www." or path, only a lone word is a link, since "St.Albans" has the same shape. */
const LINK = /\b(?:[a-z]{2,9}:\/\/|www\.|(?:[\w-]{1,63}\.){1,4}[a-z]{2,12}\/)\S*|^[\w.-]+\.[a-z]{2,12}$/gi;

/** Cuts long text at a space, where it has one. */
const clipped = (text: string, most: number) =>
  text.length <= most ? text : text.slice(0, most + 1).replace(/\s+\S{0,30}$|.$/su, '');

async function draftFromLink(ctx: Context, pasted: string, today: string) {
  const link = pasted.replace(/[.,;!?)>"'”]{1,5}$/, '');
  try {
    return draftFromPage(await ctx.fetchPage(/^[a-z]+:\/\//i.test(link) ? link : `https://${link}`), today);
  } catch (error) {
    ctx.log.info({ reason: String(error) }, 'race page not read');
    return null;
  }
}

export async function draftRace(ctx: Context, userId: string, { url, text = '' }: DraftSource): Promise<RaceDraft> {
  await throttle(ctx, `draft:${userId}`, DRAFTS_PER_USER);
  const user = await ctx.db.selectFrom('users').select('timeZone').where('id', '=', userId).executeTakeFirstOrThrow();
  const today = format(ctx.clock.now(), 'yyyy-MM-dd', { in: tz(user.timeZone) });

  const link = url || text.match(LINK)?.[0] || '';
  const linked = link ? await draftFromLink(ctx, link, today) : null;
  const described = draftFromDescription(text.replace(LINK, '').replace(link, '').trim(), today);
  const draft = linked ?? described;
  if (!draft) throw new Refusal('unreadable_race');
  return {
    name: clipped(draft.name, LIMITS.raceName),
    kind: draft.kind,
    date: draft.date ?? described?.date ?? null,
    location: clipped(draft.location || described?.location || '', LIMITS.raceLocation),
    distanceKm: draft.distanceKm ?? described?.distanceKm ?? null,
    details: clipped(draft.details, LIMITS.raceDetails),
  };
}
