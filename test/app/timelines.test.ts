import { setImmediate as nextTurn } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { Failure } from '../../src/services/failure';
import { Timelines } from '../../src/stores/timelines';

const ABOUT = { crewId: 'crew', visibleFrom: null, readSeq: 0, hasOlder: false, messages: [] };
const message = (seq, rev = seq) => ({ id: `m${seq}`, conversationId: 'chat', seq, rev });

let timelines, requests;

beforeEach(() => {
  requests = [];
  const call = (_endpoint, { query }) => new Promise((resolve) => requests.push({ query, resolve }));
  timelines = new Timelines(call, { take: () => [], put: () => undefined });
});

/** Answers the waiting request that has this query, so that each test sets the order of arrival. */
async function answer(query, outcome) {
  expect(requests.map((request) => request.query)).toContainEqual(query);
  const at = requests.findIndex((request) => JSON.stringify(request.query) === JSON.stringify(query));
  requests.splice(at, 1)[0].resolve(outcome instanceof Failure ? Promise.reject(outcome) : { ...ABOUT, ...outcome });
  await nextTurn();
}

test('a refusal from before a rejoin doesn’t end the catch-up that the rejoin asked for', async () => {
  timelines.watch('chat');
  timelines.syncWatched();
  await answer({}, new Failure('not_found', ''));
  await answer({}, { rev: 1, messages: [message(1)] });
  expect([timelines.get('chat').messages, timelines.faults.getState().chat]).toEqual([[message(1)], undefined]);
});

test('a read marker that overtakes the first page is not lost', async () => {
  timelines.watch('chat');
  timelines.markRead('chat', 1);
  await answer({}, { rev: 1, messages: [message(1)] });
  await answer({ after: 1 }, { rev: 1, readSeq: 1 });
  expect(timelines.get('chat').readSeq).toBe(1);
});

test('a first page that arrives after its crew was left is not kept', async () => {
  timelines.sync('chat');
  timelines.keepOnlyCrews([]);
  await answer({}, { rev: 1, messages: [message(1)] });
  await answer({ after: 1 }, new Failure('not_found', ''));
  expect(timelines.get('chat')).toBeUndefined();
});

test('an older page that a catch-up overtook is brought up to date', async () => {
  timelines.watch('chat');
  await answer({}, { rev: 2, messages: [message(2)], hasOlder: true });
  timelines.loadOlder('chat');
  timelines.syncWatched();
  await answer({ after: 2 }, { rev: 3, messages: [message(1, 3)] });
  await answer({ before: 2 }, { rev: 2, messages: [message(1)] });
  await answer({ after: 2 }, { rev: 3, messages: [message(1, 3)] });
  expect(timelines.get('chat').messages).toEqual([message(1, 3), message(2)]);
});

test('an older page from before an invite opened the history doesn’t close it again', async () => {
  const visibleFrom = '2027-01-01T00:00:00.000Z';
  timelines.watch('chat');
  await answer({}, { rev: 3, messages: [message(3)], hasOlder: true, visibleFrom });
  timelines.loadOlder('chat');
  timelines.syncWatched();
  await answer({ after: 3 }, { rev: 3 });
  timelines.markRead('chat', 3);
  await answer({}, { rev: 3, messages: [message(3)], hasOlder: true });
  await answer({ before: 3 }, { rev: 3, messages: [message(2)], visibleFrom });
  expect(timelines.get('chat')).toMatchObject({ hasOlder: true, readSeq: 3 });
});
