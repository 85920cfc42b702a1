import assert from 'node:assert/strict';
import { api } from '@chatpace/contract';
import { failedWith } from '../../src/services/failure';
import { createCall } from '../../src/services/http';
import { defineQueries } from '../../src/services/queries';

const unlessGone = (answer) => answer.catch((error) => assert(failedWith(error, 'not_found'), error));

/** What the app makes of an answer, where that is not all of it. */
const SHOWN = {
  cancelled: (runs) => runs.filter(({ startsAt }) => new Date(startsAt) > new Date()),
  people: (people) => Object.fromEntries(people.map((person) => [person.id, person])),
  // The counter also moves for changes that are hidden from this reader.
  conversations: (conversations) => conversations.map(({ rev: _rev, ...conversation }) => conversation),
};

function same(what, held, fresh) {
  try {
    assert.deepEqual(held, fresh);
  } catch (error) {
    throw new Error(`${what} differs from a fresh fetch. ${error.message}`);
  }
}

async function compareQueries({ name, account: { cache } }, call) {
  const fresh = defineQueries(call);
  const crewIds = (await call(api.listCrews, {})).map(({ id }) => id);
  const ofCrews = cache.client.getQueryCache().findAll({ queryKey: ['crew'] });
  const left = ofCrews.filter(({ queryKey, state }) => state.data && !crewIds.includes(queryKey[1]));
  assert.equal(left.length, 0, `${name} still holds a crew that it left`);

  // A run that is marked stale is fetched again before it is next shown.
  const runs = ofCrews.flatMap(({ state }) => (state.data?.id && !state.isInvalidated ? state.data : []));
  for (const query of [
    ...[fresh.me, fresh.crews, fresh.people, fresh.races, fresh.conversations],
    ...crewIds.flatMap((id) => [fresh.board(id), fresh.cancelled(id), fresh.members(id)]),
    ...runs.map(({ crewId, id }) => fresh.run(crewId, id)),
  ]) {
    const shown = (data) => (data && SHOWN[query.queryKey.at(-1)]?.(data)) ?? data;
    same(`${name}: ${query.queryKey.join(' ')}`, shown(cache.peek(query)), shown(await unlessGone(query.queryFn({}))));
  }
}

/** The chat as far back as the phone has paged. */
async function compareChat({ name, account }, call, id) {
  const held = account.timelines.get(id);
  const pageBelow = (before) => call(api.listMessages, { params: { id }, query: { before } });
  const newest = await unlessGone(pageBelow());
  if (!held || !newest) return same(`${name}: chat ${id}`, held, newest);

  const messages = [...newest.messages];
  for (let page = newest; page.hasOlder && messages[0].seq > held.oldestSeq; messages.unshift(...page.messages))
    page = await pageBelow(messages[0].seq);
  same(
    `${name}: chat ${id}`,
    [held.readSeq, held.messages],
    [newest.readSeq, messages.filter(({ seq }) => seq >= held.oldestSeq)],
  );
}

export function assertIdle({ name, account: { outbox, liveness, cache } }) {
  assert.equal(liveness.store.getState().connection, 'online', `${name} is not back online`);
  const waiting = outbox.entries.filter(({ refusal }) => !refusal);
  assert.equal(waiting.length, 0, `${name} has not sent ${JSON.stringify(waiting[0])}`);
  assert.equal(cache.client.isFetching(), 0, `${name} is still fetching`);
}

/** Only reads the phone. The fresh copies come from a third server that meets no faults. */
export async function assertFresh(world, phone) {
  const call = createCall(world.url, phone.person.token);
  await compareQueries(phone, call);
  for (const id of phone.openChats.keys()) await compareChat(phone, call, id);
}
