import { randomUUID } from 'node:crypto';
import { api, DAY_MS, HOUR_MS } from '@chatpace/contract';
import { archiveRuns } from '../../backend/src/services/runs/lifecycle';
import { addRace, addSpot, at, crewOf, photoForm, picture, postRun, uploadPhoto } from './things';

const JPEG = await picture().jpeg().toBuffer();

/**
 * A crew with one of everything, all made by `member`. What only members may read says "Inside", and what is from
 * before the crew went public also says "Earlier". A private one was public just long enough for `joiner` to come in.
 */
export async function setScene(world, visibility) {
  const [{ id }, owner, member, removed] = await crewOf(world, 'Inside owner', 'Inside member', 'Removed');
  const [stranger, joiner] = await Promise.all([world.person('Stranger'), world.person('Inside joiner')]);
  const showPhoto = async (caption) =>
    member.say(id, caption, { kind: 'photo', photoId: (await uploadPhoto(member, JPEG)).id });
  const [oldRun, oldMessage] = await Promise.all([
    postRun(world, member, { id }, { title: 'Inside Earlier', startsAt: world.clock.in(HOUR_MS) }),
    showPhoto('Inside Earlier'),
  ]);
  world.clock.advance(DAY_MS);

  const crew = await owner.call(api.updateCrew, at({ id }, { visibility: 'public' }));
  const [spot, race, message, photoMessage, avatar] = await Promise.all([
    addSpot(member, crew, { name: 'Inside' }),
    addRace(member, { name: 'Inside', crewIds: [id] }),
    member.say(id, 'Inside'),
    showPhoto('Inside'),
    uploadPhoto(member, JPEG),
    joiner.call(api.joinCrew, { body: { slug: crew.slug } }),
    archiveRuns(world.ctx),
  ]);
  const [run, dm] = await Promise.all([
    postRun(world, member, crew, { details: 'Inside', spotId: spot.id, weekly: true }),
    member.call(api.openDm, { body: { userId: joiner.id } }),
    member.call(api.updateMe, { body: { avatarId: avatar.id } }),
    owner.call(api.removeMember, { params: { id, userId: removed.id } }),
    owner.call(api.updateCrew, at(crew, { visibility })),
  ]);
  const people = { visitor: world.visitor, stranger, removed, joiner, member, owner };
  const note = await member.say(run.id, 'Inside');
  return { world, people, crew, run, spot, race, dm, message, note, photoMessage, avatar, oldRun, oldMessage };
}

export const photoOf = (message) => ({ id: message.mediaUrl.split('/').at(-1) });

/** A valid `{ params, query, body }` for this door, with every optional field. A socket event's fields are its body. */
export function sampleFor({ world, people, crew, run, spot, race, message, note, photoMessage }, door) {
  const [id, email, soon] = [randomUUID(), `${randomUUID()}@chatpace.test`, world.clock.in(DAY_MS)];
  const { member } = people;
  const subjects = { crews: crew, conversations: crew, runs: run, spots: spot, races: race, messages: message };
  const photo = door.startsWith('PUT') ? { id } : photoOf(photoMessage);
  const subject = { ...subjects, photos: photo }[door.split('/')[1]] ?? member;

  const crewFields = { name: crew.name, description: 'Early', slug: id, timeZone: 'Asia/Seoul' };
  const spotFields = { name: 'Gate', lat: 1.5, lng: 2.5, note: 'North side' };
  const outing = { distanceKm: 8.5, details: 'Bring water' };
  const runFields = { ...outing, title: 'Hills', activity: 'ride', startsAt: soon, spotId: spot.id, paceNote: 'Easy' };
  const raceFields = { ...outing, name: 'Half', kind: 'road', date: '2099-01-02', location: 'Bend', sourceUrl: null };
  const bodies = {
    'POST /auth/code': { email },
    'POST /auth/verify': { email, code: '123456', timeZone: 'UTC', units: 'km' },
    'POST /delete-account': { email, code: '123456', erase: 'on', handOver: 'on' },
    'PATCH /me': { displayName: 'Sam', avatarId: null, timeZone: 'Asia/Seoul', units: 'mi', notifyDms: false },
    'PUT /me/push-token': { pushToken: id, platform: 'ios' },
    'POST /reports': { id, userId: member.id, messageId: message.id, reason: 'Rude' },
    'POST /crews': { id, ...crewFields, visibility: 'public' },
    'POST /crews/join': { inviteCode: crew.inviteCode },
    'PATCH /crews/:id': { ...crewFields, ownerId: crew.ownerId },
    'POST /crews/:id/spots': { id, ...spotFields },
    'PATCH /spots/:id': spotFields,
    'POST /crews/:id/runs': { id, ...runFields, weekly: true },
    'PATCH /runs/:id': { ...runFields, reach: 'later' },
    'POST /runs/:id/cancel': { reason: 'Ice', reach: 'this' },
    'PUT /runs/:id/rsvp': { status: 'considering' },
    'POST /runs/:id/details': { messageId: note.id },
    'POST /races': { id, ...raceFields, crewIds: [], status: 'finished' },
    'PATCH /races/:id': { ...raceFields, crewIds: [crew.id] },
    'PUT /races/:id/status': { status: 'finished', finishSeconds: 1500 },
    'POST /races/draft': { url: '', text: 'Otter Half Marathon on May 17' },
    'POST /conversations': { userId: member.id },
    'PUT /conversations/:id/mute': { level: 'everything', until: soon },
    'PUT /photos/:id': photoForm(JPEG),
    'message.send': { id, conversationId: crew.id, kind: 'text', body: 'Inside', mentions: [], replyToId: message.id },
    'message.edit': { messageId: message.id, body: 'Inside, edited', mentions: [] },
    'message.delete': { messageId: message.id },
    'reaction.set': { messageId: message.id, emoji: '👍', on: true },
    typing: { conversationId: crew.id },
    read: { conversationId: crew.id, seq: 1 },
  };
  const queries = {
    'DELETE /me': { messages: 'erase' },
    'DELETE /crews/:id': { name: crew.name },
    'GET /crews/:id/slug': { slug: 'early-birds' },
    'GET /crews/:id/past-runs': { before: run.id },
    'GET /conversations/:id/messages': { before: 999 },
    'GET /conversations/:id/photos': { before: 999 },
    'GET /conversations/:id/changes': { after: 0 },
    'GET /gifs': { q: 'coffee' },
  };
  const names = { id: subject.id, userId: member.id, runId: run.id, slug: crew.slug, inviteCode: crew.inviteCode };
  const params = Object.fromEntries(Object.entries(names).filter(([name]) => door.includes(`:${name}`)));
  return { params, query: queries[door], body: bodies[door] };
}
