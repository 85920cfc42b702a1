import { randomUUID } from 'node:crypto';
import { MINUTE_MS, RaceStatus, RsvpStatus } from '@chatpace/contract';
import { isIn } from '../../src/stores/writes';
import { withRaceWrites } from '../../src/stores/writes/races';
import { withRunWrites } from '../../src/stores/writes/runs';
import { removeAndRejoin } from './membership';

const OPEN_CHATS = 3;
/** Few enough that people often change the same thing at once. */
const RUNS_OR_RACES = 4;
const RECENT_MESSAGES = 6;

/** What someone might tap next, chosen from what their phone shows. */
function glance({ dice: { pick, below } }, phone) {
  const { cache, queries, outbox, userId } = phone.account;
  const waiting = (area) => outbox.entries.filter((entry) => isIn(area, entry));
  const crew = pick(cache.peek(queries.crews) ?? []);
  const board = withRunWrites(cache.peek(queries.board(crew?.id)) ?? [], waiting('run'), userId);
  const races = withRaceWrites(cache.peek(queries.races) ?? [], waiting('race'), userId, '');
  const conversationId = pick([...phone.openChats.keys()]);
  const shown = phone.chat(conversationId).filter((message) => !message.deletedAt);
  const messages = below(4) ? shown.slice(-RECENT_MESSAGES) : shown;
  return {
    crew,
    board,
    races,
    conversationId,
    message: pick(messages),
    ownMessage: pick(messages.filter(({ senderId, kind }) => senderId === userId && kind === 'text')),
    run: pick(board),
    ownRun: pick(board.filter(({ createdBy }) => [createdBy, crew?.ownerId].includes(userId))),
    race: pick(races),
    ownRace: pick(races.filter(({ ownerId }) => ownerId === userId)),
    crewIds: (cache.peek(queries.crews) ?? []).flatMap(({ id }) => (below(2) ? id : [])),
  };
}

function openChat({ phone: { account, openChats }, dice, run }) {
  const { id } = (dice.below(3) ? dice.pick(account.cache.peek(account.queries.conversations) ?? []) : run) ?? {};
  if (!id || openChats.has(id)) return false;
  openChats.set(id, account.timelines.watch(id));
  const [[oldest, close]] = openChats;
  if (openChats.size > OPEN_CHATS && openChats.delete(oldest)) close();
  return true;
}

function pageBack({ phone: { account }, conversationId }) {
  return (
    account.timelines.get(conversationId)?.hasOlder && Promise.allSettled([account.timelines.loadOlder(conversationId)])
  );
}

const openRun = ({ phone: { account }, run }) =>
  run && account.cache.client.prefetchQuery(account.queries.run(run.crewId, run.id));

const onMessage = (message, kind, rest) =>
  message && { kind, conversationId: message.conversationId, messageId: message.id, ...rest };
const onRun = (run, kind, rest) => run && { kind, crewId: run.crewId, runId: run.id, ...rest };
const onRace = (race, kind, rest) => race && { kind, raceId: race.id, ...rest };

/** `[weight, action]`. An action gives a write for the outbox, or anything else that is truthy if it did something. */
const ACTIONS = {
  send: [
    60,
    ({ conversationId, id, text }) =>
      conversationId && { kind: 'chat.send', conversationId, message: { id, kind: 'text', body: text, mentions: [] } },
  ],
  edit: [20, ({ ownMessage, text }) => onMessage(ownMessage, 'chat.edit', { body: text, mentions: [] })],
  delete: [8, ({ ownMessage }) => onMessage(ownMessage, 'chat.delete')],
  react: [26, ({ message, dice }) => onMessage(message, 'chat.react', { emoji: '🔥', on: dice.below(3) > 0 })],
  read: [20, ({ message }) => message?.seq && onMessage(message, 'chat.read', { seq: message.seq })],
  rsvp: [18, ({ run, dice }) => onRun(run, 'run.rsvp', { status: dice.pick(RsvpStatus.options) })],
  'post a run': [
    4,
    ({ crew, board, id, text, world }) =>
      crew &&
      board.length < RUNS_OR_RACES &&
      onRun({ id, crewId: crew.id }, 'run.create', { run: { title: text, startsAt: world.clock.in(MINUTE_MS) } }),
  ],
  'edit a run': [4, ({ ownRun, text }) => onRun(ownRun, 'run.update', { changes: { title: text } })],
  'cancel a run': [3, ({ ownRun }) => onRun(ownRun, 'run.cancel', { cancellation: {} })],
  'add a race': [
    2,
    ({ races, id, text, crewIds }) =>
      races.length < RUNS_OR_RACES &&
      onRace({ id }, 'race.create', { race: { name: text, kind: 'road', date: '2099-06-05', crewIds } }),
  ],
  'share or unshare': [6, ({ ownRace, crewIds }) => onRace(ownRace, 'race.update', { changes: { crewIds } })],
  'race status': [
    3,
    ({ race, dice }) => onRace(race, 'race.status', { change: { status: dice.pick(RaceStatus.options) } }),
  ],
  'delete a race': [1, ({ ownRace }) => onRace(ownRace, 'race.delete')],
  rename: [2, ({ text }) => ({ kind: 'profile.update', changes: { displayName: text } })],
  'open a chat': [12, openChat],
  'open a run': [3, openRun],
  'page back': [8, pageBack],
  'remove and rejoin': [1, removeAndRejoin],
};

/** One person does one thing. Returns its name. */
export function act(stage, number) {
  const { dice, phones, access, ledger } = stage;
  for (;;) {
    const [name, phone] = [dice.weighted(ACTIONS), dice.pick(phones.filter(({ closed }) => !closed))];
    const done = ACTIONS[name][1]({ ...stage, ...glance(stage, phone), phone, id: randomUUID(), text: `#${number}` });
    if (done?.kind) {
      access.foresee(done, phone.person.id);
      ledger.add(phone, done);
    }
    if (done) return name;
  }
}
