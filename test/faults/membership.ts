import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@chatpace/contract';
import { callerOf } from '../support/caller';

const TRIES = 1000;

/** These can't wait in the outbox, so the person tries again until one of the servers answers. */
async function insist(servers, person, endpoint, input) {
  for (let tries = 0; tries < TRIES; tries++) {
    const { url } = servers[tries % servers.length];
    const [{ value: answer }] = await Promise.allSettled([url && callerOf(url, person.token).attempt(endpoint, input)]);
    if (answer && answer.status < 500) return assert.ifError(answer.code);
    await sleep(50);
  }
  assert.fail(`No server answered ${endpoint.path}`);
}

/** The owner removes the phone's user, who comes back a while later by the page, by the invite, or by one and then the other. */
export function removeAndRejoin({ world, servers, people, crews, access, dice, meanwhile, phone: { person }, crew }) {
  if (!crew || crew.ownerId === person.id) return false;
  const { id, ownerId, slug, inviteCode, publicSince } = crews.find((each) => each.id === crew.id);
  const owner = people.find((each) => each.id === ownerId);
  const member = { params: { id, userId: person.id } };
  const ways = slug ? dice.pick([[{ slug }], [{ inviteCode }], [{ slug }, { inviteCode }]]) : [{ inviteCode }];
  const pauseMs = dice.pick([0, 50, 1000]);

  return meanwhile(person.id, async () => {
    await insist(servers, owner, api.removeMember, member);
    access.leave(person.id, id);
    await insist(servers, owner, api.liftRemoval, member);
    // Nobody joins this often, and the server would say so.
    await world.db.deleteFrom('throttles').execute();
    for (const body of ways) {
      await sleep(pauseMs);
      access.enter(person.id, id, body.slug && publicSince);
      await insist(servers, person, api.joinCrew, { body });
    }
  });
}
