import { PROBLEMS } from '@chatpace/contract';
import { describe, expect, test } from 'vitest';
import { announce } from '../../backend/src/services/announce';
import { knock, watchDoors } from '../support/doors';
import { bareSocket } from '../support/rawSocket';
import { photoOf, sampleFor, setScene } from '../support/scene';
import { sharedWorld } from '../support/sharedWorld';
import { at } from '../support/things';

const { doors, prepare } = watchDoors();
const world = sharedWorld({ prepare });

// What each role is answered. The joiner came by the public page, and the member made everything in the crew.
const OK = 'ok';
const ROLES = ['visitor', 'stranger', 'removed', 'joiner', 'member', 'owner'];
const all = (answer) => ROLES.map(() => answer);
const ANYONE = all(OK);
const SIGNED_IN = [401, OK, OK, OK, OK, OK];
const CREW = [401, 404, 404, OK, OK, OK];
const CREW_BUT_SELF = [401, 404, 404, OK, 403, OK];
const INVITED = [401, 404, 404, 404, OK, OK];
const THE_PAIR = [401, 404, 404, OK, OK, 404];
const MAKER_OR_OWNER = [401, 404, 404, 403, OK, OK];
const MAKER = [401, 404, 404, 403, OK, 403];
const OWNER = [401, 404, 404, 403, 403, OK];

/** The row spoils the scene, so the next one gets a new one. */
const spoils = true;
const on = (about, pick) => ({ about, input: (scene) => at(pick(scene)) });
const sending = (about, fields) => ({ about, input: (scene, { body }) => ({ body: { ...body, ...fields(scene) } }) });
const bySlug = { about: 'by slug', input: ({ crew }) => ({ body: { slug: crew.slug } }) };

const TABLE = [
  ['GET /', ANYONE],
  ['GET /privacy', ANYONE],
  ['GET /terms', ANYONE],
  ['GET /c/:slug', ANYONE, { private: all(404) }],
  ['GET /c/:slug/join', ANYONE, { private: all(404) }],
  ['GET /i/:inviteCode', ANYONE],
  ['GET /r/:runId', ANYONE],
  ['GET /delete-account', ANYONE],
  ['POST /delete-account', all(400), { about: 'with a made-up code' }],
  ['GET /robots.txt', ANYONE],
  ['GET /sitemap.xml', ANYONE],
  ['GET /.well-known/apple-app-site-association', ANYONE],
  ['GET /.well-known/assetlinks.json', ANYONE],
  ['GET /icon.svg', ANYONE],
  ['GET /preview.png', ANYONE],
  ['GET /gifs/coffee.gif', ANYONE],
  ['GET /health', ANYONE],

  ['POST /auth/code', ANYONE],
  ['POST /auth/verify', all(400), { about: 'with a made-up code' }],
  ['GET /me', SIGNED_IN],
  ['PUT /me/push-token', SIGNED_IN],
  ['GET /people', SIGNED_IN],
  ['GET /people/:id', CREW],
  ['POST /reports', CREW],

  ['GET /crews', SIGNED_IN],
  ['POST /crews', SIGNED_IN],
  ['GET /crews/:id', CREW],
  ['GET /crews/:id/members', CREW],
  ['GET /crews/:id/slug', OWNER],
  ['GET /crews/:id/removals', OWNER],

  ['GET /crews/:id/spots', CREW],
  ['POST /crews/:id/spots', CREW],
  ['PATCH /spots/:id', MAKER_OR_OWNER],
  ['DELETE /spots/:id', MAKER_OR_OWNER],

  ['GET /crews/:id/runs', CREW],
  ['POST /crews/:id/runs', CREW],
  ['GET /runs/:id', CREW],
  ['GET /runs/:id', INVITED, on('an earlier run', (scene) => scene.oldRun)],
  ['PUT /runs/:id/rsvp', CREW],
  ['PATCH /runs/:id', MAKER_OR_OWNER],
  ['POST /runs/:id/details', MAKER_OR_OWNER],
  ['POST /runs/:id/cancel', MAKER_OR_OWNER],
  ['GET /crews/:id/cancelled-runs', CREW],
  ['GET /crews/:id/past-runs', CREW],

  ['GET /races', SIGNED_IN],
  ['POST /races', SIGNED_IN],
  ['POST /races/draft', SIGNED_IN],
  ['GET /races/:id', CREW],
  ['POST /races/:id/join', CREW],
  ['PUT /races/:id/status', CREW],
  ['DELETE /races/:id/status', CREW],
  ['PATCH /races/:id', MAKER],
  ['DELETE /races/:id', MAKER],

  ['GET /conversations', SIGNED_IN],
  ['POST /conversations', CREW_BUT_SELF],
  ...['', '/messages', '/changes', '/photos'].flatMap((part) => [
    [`GET /conversations/:id${part}`, CREW],
    [`GET /conversations/:id${part}`, INVITED, on('an earlier run’s thread', (scene) => scene.oldRun)],
    [`GET /conversations/:id${part}`, THE_PAIR, on('direct messages', (scene) => scene.dm)],
  ]),
  ['PUT /conversations/:id/mute', CREW],
  ['GET /me/mutes', SIGNED_IN],
  ['DELETE /conversations/:id/mute', CREW],
  ['GET /messages/:id', CREW],
  ['GET /messages/:id', INVITED, on('an earlier message', (scene) => scene.oldMessage)],
  ['GET /gifs', SIGNED_IN],
  ['PUT /photos/:id', SIGNED_IN],
  ['GET /photos/:id', CREW],
  ['GET /photos/:id', CREW, on('an avatar', (scene) => scene.avatar)],
  ['GET /photos/:id', INVITED, on('an earlier photo', (scene) => photoOf(scene.oldMessage))],

  ['GET /ws', all(404), { about: 'with no upgrade' }],
  ['auth', SIGNED_IN],
  ['ping', SIGNED_IN],
  ...['typing', 'read', 'message.send'].flatMap((event) => [
    [event, CREW],
    [event, INVITED, sending('an earlier run’s thread', (scene) => ({ conversationId: scene.oldRun.id }))],
    [event, THE_PAIR, sending('direct messages', (scene) => ({ conversationId: scene.dm.id }))],
  ]),
  ['reaction.set', CREW],
  ['reaction.set', INVITED, sending('an earlier message', (scene) => ({ messageId: scene.oldMessage.id }))],
  ['message.edit', MAKER],
  ['message.delete', MAKER_OR_OWNER],

  ['PATCH /me', SIGNED_IN],
  ['PUT /me/blocks/:id', CREW_BUT_SELF],
  ['GET /me/blocks', SIGNED_IN],
  ['DELETE /me/blocks/:id', SIGNED_IN],
  ['PATCH /crews/:id', OWNER],
  ['POST /crews/:id/invite', OWNER],
  ['DELETE /crews/:id/removals/:userId', OWNER],
  ['DELETE /crews/:id/members/:userId', MAKER_OR_OWNER],
  ['DELETE /auth/session', SIGNED_IN, { spoils }],
  ['POST /crews/join', [401, OK, 403, OK, OK, OK], { spoils }],
  ['POST /crews/join', [401, OK, 403, OK, OK, OK], { spoils, ...bySlug, private: [401, 404, 404, 404, 404, 404] }],
  ['DELETE /crews/:id', OWNER, { spoils }],
  ['DELETE /me', [401, OK, OK, OK, OK, 409], { spoils }],
];

/** The texts that no answer or event may give to this role. */
function secretsFrom({ people, crew }, role, door) {
  const emails = ROLES.filter((other) => other !== role).map((other) => people[other].email);
  const inviteCode = role !== 'owner' && door !== 'GET /i/:inviteCode' && crew.inviteCode;
  const words = { visitor: 'Inside', stranger: 'Inside', removed: 'Inside', joiner: 'Earlier' }[role];
  return [...emails, inviteCode, words].filter(Boolean);
}

async function tryDoor(scene, role, door, input) {
  if (door.includes('/')) return knock(scene.people[role], door, input);
  if (role === 'visitor') {
    const { socket, closed } = await bareSocket(world.url);
    socket.send(JSON.stringify({ type: door, token: 'made-up', ...input.body }));
    return { status: (await closed) - 4000 };
  }
  if (door === 'auth') return { status: 200, text: JSON.stringify((await scene.people[role].connect()).events) };
  const { error } = await scene.sockets[role].ask({ type: door, ...input.body });
  return { status: error ? PROBLEMS[error.code][0] : 200 };
}

/** Events keep their order, so those before this marker have all arrived with it. */
async function eventsOf({ people, sockets }, role) {
  if (role === 'visitor') return [];
  const { events, heard, closed } = sockets[role];
  await announce(world.ctx, [people[role].id], { type: 'marker' });
  await Promise.race([closed, heard((event) => event.type === 'marker')]);
  return events.splice(0);
}

test('every route, page and socket event has a row', () => {
  expect(new Set(TABLE.map(([door]) => door))).toEqual(doors);
});

describe.each(['public', 'private'])('a %s crew', (visibility) => {
  let unspoiled;
  async function connectedScene() {
    const scene = { ...(await setScene(world, visibility)), sockets: {} };
    for (const role of ROLES.slice(1)) scene.sockets[role] = await scene.people[role].connect();
    return scene;
  }

  for (const [door, usual, row = {}] of TABLE) {
    test([door, row.about].filter(Boolean).join(': '), async () => {
      const scene = unspoiled ?? (await connectedScene());
      unspoiled = row.spoils ? undefined : scene;
      const expected = Object.fromEntries(ROLES.map((role, place) => [role, (row[visibility] ?? usual)[place]]));
      const [answers, texts] = [{}, {}];

      // Those to be refused go first, while the thing is still there.
      for (const role of ROLES.toSorted((a, b) => (expected[a] === OK) - (expected[b] === OK))) {
        const sample = sampleFor(scene, door);
        const { status, text } = await tryDoor(scene, role, door, { ...sample, ...row.input?.(scene, sample) });
        [answers[role], texts[role]] = [status < 300 ? OK : status, text];
      }
      expect(answers).toEqual(expected);

      for (const role of ROLES) {
        const given = JSON.stringify([texts[role], await eventsOf(scene, role)]);
        for (const secret of secretsFrom(scene, role, door)) expect(given, role).not.toContain(secret);
      }
    });
  }
});
