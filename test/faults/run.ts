import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { startWorld } from '../support/world';
import { Access } from './access';
import { act } from './actions';
import { gatherPeople, handOutPhones } from './cast';
import { assertFresh, assertIdle } from './compare';
import { diceFor } from './dice';
import { strike } from './faults';
import { Ledger } from './ledger';
import { startServers } from './servers';

const NO_RATE_LIMITS = { REQUESTS_PER_MINUTE: '10000000', FRAMES_PER_MINUTE: '10000000' };
/** Several times the app's longest wait between tries. */
const SETTLE_MS = 60_000;
/** People slow down once this many writes are waiting, so that a slow machine is not simply flooded. */
const BACKLOG = 150;

async function eventually(check) {
  for (const deadline = Date.now() + SETTLE_MS; ; await sleep(100)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** Nothing here wakes, reconnects or refreshes a phone: each has to come right by itself. */
async function checkpoint({ world, servers, phones, access, ledger, underWay }, isLast) {
  await Promise.all(underWay.values());
  for (const { crash } of servers) assert.ifError(crash);
  await eventually(() => phones.forEach(assertIdle));
  for (const phone of phones) await eventually(() => assertFresh(world, phone));
  assert.ifError(access.leaks[0]);
  await ledger.check(isLast);
  for (const { outbox } of phones.map(({ account }) => account))
    await Promise.all(outbox.entries.map((refused) => outbox.discard(refused)));
}

async function play(stage, { actions, faults, checkpoints, onCheckpoint }) {
  const { dice, phones, access, ledger } = stage;
  const [acted, struck] = [[], []];
  const backlog = () =>
    phones.flatMap(({ account }) => account.outbox.entries).filter(({ refusal }) => !refusal).length;

  for (let round = 1; round <= checkpoints; round++) {
    while (acted.length < (actions * round) / checkpoints) {
      acted.push(act(stage, acted.length));
      while (struck.length < (faults * acted.length) / actions) {
        const name = strike(stage, struck.length);
        if (name) struck.push(name);
        else await sleep(20);
      }
      await sleep(backlog() > BACKLOG ? 50 : dice.below(6));
    }
    await checkpoint(stage, round === checkpoints);
    onCheckpoint?.(acted.length, struck.length);
  }
  return { acted, struck, acknowledged: ledger.acknowledged().length, events: access.heard };
}

/** Throws at the first broken promise. Otherwise resolves to what was done. */
export async function runFaults(plan) {
  const world = await startWorld({ env: NO_RATE_LIMITS });
  const underWay = new Map();
  /** Starts `work` beside the actions, unless something is already happening to its subject. */
  function meanwhile(subject, work) {
    if (underWay.has(subject)) return false;
    const working = work().then(() => underWay.delete(subject));
    // The next checkpoint reports a failure.
    void Promise.allSettled([working]);
    return Boolean(underWay.set(subject, working));
  }
  const stage = { world, underWay, meanwhile, dice: diceFor(plan.seed), access: new Access(), servers: [], phones: [] };
  stage.ledger = new Ledger(stage);

  try {
    stage.servers = await startServers(world);
    Object.assign(stage, await gatherPeople(stage));
    stage.phones = await handOutPhones(stage);
    await checkpoint(stage);
    return await play(stage, plan);
  } finally {
    await Promise.allSettled(underWay.values());
    await Promise.all(stage.phones.map((phone) => phone.stop().then(phone.link.close)));
    await Promise.all(stage.servers.map((server) => server.kill()));
    await world.stop();
  }
}
