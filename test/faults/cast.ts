import { api } from '@chatpace/contract';
import { WebSocket } from 'ws';
import { openFlakyLink } from '../support/flakyLink';
import { openPhone } from '../support/phone';
import { at, postRun } from '../support/things';

/** Six people in two crews, with three direct chats. Pat joins from the public page, and Zoe is only in the second crew. */
export async function gatherPeople({ world, access }) {
  const people = await Promise.all(['Maya', 'Jo', 'Sam', 'Ana', 'Pat', 'Zoe'].map((name) => world.person(name)));
  const [maya, jo, sam, ana, pat, zoe] = people;
  const [first, second] = [await world.crew(maya, [jo, sam, ana]), await world.crew(ana, [jo, zoe])];
  for (const { id } of [maya, jo, sam, ana]) access.enter(id, first.id);
  for (const { id } of [ana, jo, zoe]) access.enter(id, second.id);

  const run = await postRun(world, maya, first);
  access.foresee({ kind: 'run.create', crewId: first.id, runId: run.id });
  for (const { id } of [first, run]) await maya.say(id, 'From before the crew went public');
  const crews = [await maya.call(api.updateCrew, at(first, { visibility: 'public' })), second];
  crews[0].publicSince = Date.now();
  await pat.call(api.joinCrew, { body: { slug: crews[0].slug } });
  access.enter(pat.id, first.id, crews[0].publicSince);

  for (const peer of [maya, pat, zoe]) {
    const dm = await jo.call(api.openDm, { body: { userId: peer.id } });
    for (const { id } of [jo, peer]) access.enter(id, dm.id);
  }
  return { people, crews };
}

/** A phone for each person and a second for the first two, each behind a link of its own to both servers. */
export async function handOutPhones({ world, servers, people, access, ledger }) {
  const phones = [];
  let connections = 0;
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      this.on('message', (data) => {
        const { person } = phones.find(({ link }) => new URL(link.url).port === new URL(url).port);
        const event = JSON.parse(data);
        access.hear(person, event);
        if (event.message) ledger.sight(event.message);
      });
    }
  };

  const again = people.slice(0, 2).map(({ displayName, email }) => world.person(displayName, { email }));
  for (const person of [...people, ...(await Promise.all(again))]) {
    const link = await openFlakyLink(() => servers[connections++ % servers.length].url);
    const phone = await openPhone(link.url, person);
    phones.push(Object.assign(phone, { name: `${person.displayName}’s phone ${phones.length}`, person, link }));
    onLaunch(phone, ledger);
  }
  return phones;
}

export function onLaunch(phone, ledger) {
  /** How to close each chat that is on screen. */
  phone.openChats = new Map();
  ledger.follow(phone);
}
