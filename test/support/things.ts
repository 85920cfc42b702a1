import { randomUUID } from 'node:crypto';
import { api, DAY_MS } from '@chatpace/contract';
import sharp from 'sharp';

export const at = (thing, body = undefined) => ({ params: { id: thing.id }, body });

/** A crew of these people, the first of them its owner. */
export async function crewOf(world, ...names) {
  const people = await Promise.all(names.map((name) => world.person(name)));
  return [await world.crew(people[0], people.slice(1)), ...people];
}

export const postRun = (world, person, crew, fields = {}) =>
  person.call(api.createRun, at(crew, { title: 'Bridge loop', startsAt: world.clock.in(2 * DAY_MS), ...fields }));

export const rsvp = (person, run, status) => person.call(api.setRsvp, at(run, { status }));

export const addSpot = (person, crew, fields = {}) =>
  person.call(api.createSpot, at(crew, { name: 'Boathouse steps', lat: 45.4647, lng: -122.6627, ...fields }));

export const addRace = (person, fields = {}) =>
  person.call(api.createRace, { body: { name: 'Cinder Ridge Ultra', kind: 'trail', date: '2099-06-05', ...fields } });

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#3a7' } });

export function photoForm(bytes) {
  const form = new FormData();
  form.set('photo', new Blob([bytes]), 'photo.jpg');
  return form;
}

export const uploadPhoto = async (person, bytes = undefined) =>
  person.call(api.uploadPhoto, at({ id: randomUUID() }, photoForm(bytes ?? (await picture().jpeg().toBuffer()))));

export const messagesIn = async (person, conversation) =>
  (await person.call(api.listMessages, at(conversation))).messages;
