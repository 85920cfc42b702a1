import assert from 'node:assert/strict';
import { sql } from 'kysely';

/** The database as facts of one key and one value. */
const FACTS = sql`
  select 'body ' || id, case when deleted_at is null then body else 'deleted' end from messages
  union all select concat_ws(' ', 'reaction', message_id, user_id, emoji), 'on' from reactions
  union all select concat_ws(' ', 'read', conversation_id, user_id), seq::text from read_markers
  union all select 'title ' || id, title from runs
  union all select 'state ' || id, state from runs where state = 'cancelled'
  union all select concat_ws(' ', 'rsvp', run_id, user_id), status from rsvps
  union all select 'race ' || id, name from races
  union all select concat_ws(' ', 'share', race_id, crew_id), 'on' from race_shares
  union all select concat_ws(' ', 'part', race_id, user_id), status from race_participants
  union all select 'name ' || id, display_name from users
`;

/** What a write sets, as `[key, value, the crew whose leaving clears it]`. */
function factsOf(write, userId, crews) {
  const { messageId, runId, raceId } = write;
  const shares = ({ crewIds }) =>
    crews.map(({ id }) => [`share ${raceId} ${id}`, crewIds.includes(id) ? 'on' : undefined, id]);
  return {
    'chat.send': () => [[`body ${write.message.id}`, write.message.body]],
    'chat.edit': () => [[`body ${messageId}`, write.body]],
    'chat.delete': () => [[`body ${messageId}`, 'deleted']],
    'chat.react': () => [[`reaction ${messageId} ${userId} ${write.emoji}`, write.on ? 'on' : undefined]],
    'chat.read': () => [[`read ${write.conversationId} ${userId}`, write.seq]],
    'run.create': () => [
      [`title ${runId}`, write.run.title],
      [`rsvp ${runId} ${userId}`, 'in', write.crewId],
    ],
    'run.update': () => [[`title ${runId}`, write.changes.title]],
    'run.cancel': () => [[`state ${runId}`, 'cancelled']],
    'run.rsvp': () => [[`rsvp ${runId} ${userId}`, write.status, write.crewId]],
    'race.create': () => [
      [`race ${raceId}`, write.race.name],
      [`part ${raceId} ${userId}`, 'running'],
      ...shares(write.race),
    ],
    'race.update': () => shares(write.changes),
    'race.status': () => [[`part ${raceId} ${userId}`, write.change.status]],
    'race.delete': () => [[`race ${raceId}`, undefined]],
    'profile.update': () => [[`name ${userId}`, write.changes.displayName]],
  }[write.kind]();
}

/** Every write that a phone has sent, and whether the server acknowledged it. */
export class Ledger {
  writes = new Map();
  claims = new Map();
  unchecked = new Set();
  /** Each message's id and seq, as any phone was told them. */
  sightings = new Set();
  /** Rises with everything that happens, where two moments could share a millisecond. */
  step = 0;

  constructor(stage) {
    this.stage = stage;
  }

  sight = ({ id, seq }) => this.sightings.add(`${id} ${seq}`);

  /** Hands a write to a phone's outbox. */
  add(phone, write) {
    const { outbox, userId } = phone.account;
    void outbox.add(write);
    const record = { phone, write, userId, moment: Date.now(), queued: ++this.step, acked: Infinity };
    this.writes.set(outbox.entries.at(-1).entryId, record);
    for (const [key, value, crewId] of factsOf(write, userId, this.stage.crews)) {
      this.claims.set(key, [...(this.claims.get(key) ?? []), { record, value, crewId }]);
      this.unchecked.add(key);
    }
  }

  /** Listens in on a newly started app's outbox. */
  follow(phone) {
    const { options } = phone.account.outbox;
    const { handling } = options;
    options.handling = (entry) => {
      const { send, ...rest } = handling(entry);
      return { ...rest, send: () => send().then(() => this.acknowledge(entry)) };
    };
  }

  acknowledge({ entryId }) {
    const record = this.writes.get(entryId);
    record.acked = Math.min(record.acked, ++this.step);
  }

  acknowledged = () => [...this.writes.values()].filter(({ acked }) => acked < Infinity);

  /** A fact must come from a write that no acknowledged one followed, on the same phone or after its own answer. */
  checkFact(key, facts) {
    const [kind, id] = key.split(' ');
    const stored = facts.get(key);
    const acked = this.claims.get(key).filter(({ record }) => record.acked < Infinity);
    if (acked.length === 0) return;
    if (kind === 'read')
      return assert(Number(stored) >= Math.max(...acked.map(({ value }) => value)), `${key} fell back to ${stored}`);

    const follows = (later, earlier) => later.queued > (later.phone === earlier.phone ? earlier.queued : earlier.acked);
    const standing = this.claims.get(key).filter((claim) => !acked.some(({ record }) => follows(record, claim.record)));
    this.claims.set(key, standing);
    const cleared =
      (kind === 'reaction' && facts.get(`body ${id}`) === 'deleted') ||
      (['share', 'part'].includes(kind) && !facts.has(`race ${id}`)) ||
      standing.some(({ record, crewId }) => this.stage.access.leftSince(record.userId, crewId, record.moment));
    const allowed = [...standing.map(({ value }) => value), ...(cleared ? [undefined] : [])];
    assert(
      allowed.includes(stored),
      `${key} is ${stored}, and was acknowledged as ${allowed.map(String).join(' or ')}`,
    );
  }

  checkMessages(rows) {
    const seqs = new Map(rows.map(({ id, seq }) => [id, seq]));
    const contents = rows.flatMap(({ conversationId, body, refId }) =>
      body || refId ? `${conversationId} ${body} ${refId}` : [],
    );
    assert.equal(new Set(contents).size, contents.length, 'A message or a card was stored twice');

    for (const sighting of this.sightings) {
      const [id, seq] = sighting.split(' ');
      assert.equal(seqs.get(id), Number(seq), `Message ${id} was shown in another place than it is stored in`);
    }
    this.sightings.clear();

    const lastSeqs = new Map();
    for (const { phone, write } of this.acknowledged().filter(({ write }) => write.kind === 'chat.send')) {
      const [lane, seq] = [phone.name + write.conversationId, seqs.get(write.message.id)];
      assert(seq > (lastSeqs.get(lane) ?? 0), `"${write.message.body}" from ${phone.name} is out of order`);
      lastSeqs.set(lane, seq);
    }
  }

  /** Checks the database against the writes since the last check, or against all of them. */
  async check(all) {
    const { db } = this.stage.world;
    const { rows } = await sql`select * from (${FACTS}) as facts (key, value)`.execute(db);
    const facts = new Map(rows.map(({ key, value }) => [key, value]));
    for (const key of all ? this.claims.keys() : this.unchecked) this.checkFact(key, facts);
    this.unchecked.clear();
    this.checkMessages(
      await db.selectFrom('messages').select(['id', 'conversationId', 'seq', 'body', 'refId']).execute(),
    );
  }
}
