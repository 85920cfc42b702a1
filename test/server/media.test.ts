import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { api, LIMITS } from '@chatpace/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sendMessage } from '../../backend/src/services/chat/sendMessage';
import { writeMessages } from '../../backend/src/services/chat/writeMessages';
import { erasePhotoJob } from '../../backend/src/services/photos/releasePhotos';
import { overlap } from '../support/overlap';
import { sharedWorld } from '../support/sharedWorld';
import { at, crewOf, photoForm, picture, uploadPhoto } from '../support/things';

const world = sharedWorld();

const fileOf = (photo) => join(world.mediaDir, `${photo.id}.jpg`);

test('a portrait photo with EXIF rotation and GPS is stored upright, resized, and with no location', async () => {
  const taken = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 27/1 53/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(taken).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const stored = await sharp(fileOf(await uploadPhoto(await world.person('Maya'), taken))).metadata();
  expect([stored.width, stored.height, stored.orientation, stored.exif]).toEqual([1200, 1600, undefined, undefined]);
});

test.each([
  ['text', async () => Buffer.from('not a photo'), 'not_an_image'],
  ['an empty file', async () => Buffer.alloc(0), 'not_an_image'],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_an_image'],
  ['too many bytes', async () => randomBytes(LIMITS.photoBytes + 1), 'too_large'],
  ['too many pixels', () => picture(8000, 7000).jpeg({ quality: 1 }).toBuffer(), 'too_large'],
])('%s is refused', async (_, bytes, code) => {
  const maya = await world.person('Maya');
  expect((await maya.attempt(api.uploadPhoto, at({ id: randomUUID() }, photoForm(await bytes())))).code).toBe(code);
});

test('nobody can replace or reuse another’s photo', async () => {
  const [crew, maya, eve] = await crewOf(world, 'Maya', 'Eve');
  const photo = await uploadPhoto(maya);
  const before = readFileSync(fileOf(photo));

  expect((await eve.attempt(api.uploadPhoto, at(photo, photoForm(await picture(9, 9).png().toBuffer())))).status).toBe(
    404,
  );
  expect(readFileSync(fileOf(photo))).toEqual(before);
  await expect(eve.say(crew.id, '', { kind: 'photo', photoId: photo.id })).rejects.toThrow('not_found');
  expect((await eve.attempt(api.updateMe, { body: { avatarId: photo.id } })).status).toBe(404);
});

test('deleting a message or its crew erases the photo', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const { say, ask } = await maya.connect();
  const [first, second] = [await uploadPhoto(maya), await uploadPhoto(maya)];
  const message = await say(crew.id, '', { kind: 'photo', photoId: first.id });
  await say(crew.id, '', { kind: 'photo', photoId: second.id });
  expect((await maya.fetch(message.mediaUrl)).headers.get('content-type')).toBe('image/jpeg');

  await ask({ type: 'message.delete', messageId: message.id });
  expect((await maya.fetch(message.mediaUrl)).status).toBe(404);
  await world.runJobs();
  expect([first, second].map(fileOf).map(existsSync)).toEqual([false, true]);

  await maya.call(api.deleteCrew, { ...at(crew), query: { name: ' dawn  PATROL ' } });
  await world.runJobs();
  expect(existsSync(fileOf(second))).toBe(false);
});

test('GIF search forgives case and spaces, and every sample is animated and of its stated size', async () => {
  const maya = await world.person('Maya');
  expect((await maya.call(api.searchGifs, { query: { q: '  COFF ' } }))[0].id).toBe('coffee');
  expect(await maya.call(api.searchGifs, { query: { q: 'qqq' } })).toEqual([]);

  const all = await maya.call(api.searchGifs);
  expect(all.length).toBeGreaterThanOrEqual(12);
  for (const { url, width, height } of all) {
    const gif = await sharp(await (await maya.fetch(url)).arrayBuffer()).metadata();
    expect([gif.width, gif.height, gif.pages > 1]).toEqual([width, height, true]);
  }
});

test('a photo that is sent just as it would be erased is either kept or refused', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const [kept, erased] = [await uploadPhoto(maya), await uploadPhoto(maya)];
  const draft = { id: randomUUID(), conversationId: crew.id, kind: 'photo', photoId: kept.id, body: '', mentions: [] };
  await overlap(
    world,
    (ctx) => sendMessage(ctx, maya.id, draft, (message) => writeMessages(ctx, [message])),
    () => erasePhotoJob.run(world.ctx, { photoId: kept.id }),
  );
  expect(existsSync(fileOf(kept))).toBe(true);

  const [, refusal] = await overlap(
    world,
    (ctx) => erasePhotoJob.run(ctx, { photoId: erased.id }),
    () => maya.say(crew.id, '', { kind: 'photo', photoId: erased.id }).catch((error) => error.message),
  );
  expect(refusal).toBe('not_found');
});
