import { api } from '@chatpace/contract';
import { load } from 'cheerio';
import { expect, test } from 'vitest';
import { sharedWorld } from '../support/sharedWorld';
import { addSpot, at, crewOf, postRun } from '../support/things';

const FINGERPRINT = Array(32).fill('AB').join(':');
const world = sharedWorld({ env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase() } });

const read = async (path) => (await world.visitor.fetch(path)).text();

test('the public page shows what it should and nothing more, in under 30 KB at its fullest', async () => {
  const maya = await world.person('Maya Okafor');
  const crew = await world.crew(maya, [], { name: 'Open Road', visibility: 'public', description: '"'.repeat(500) });
  const { id: spotId } = await addSpot(maya, crew);
  for (let n = 0; n < 12; n++)
    await postRun(world, maya, crew, { title: '<'.repeat(80), spotId, details: 'Gate code 1234' });

  const page = await read('/c/Open-Road');
  expect(load(page)('main').text()).toMatch(/1 member[^]*Open Road[^]*Join[^]*<{80}/);
  expect(Buffer.byteLength(page)).toBeLessThan(30_000);
  for (const secret of [crew.inviteCode, crew.id, 'Maya', 'Boathouse', 'Gate code']) expect(page).not.toContain(secret);
});

test('a crew or a run named with HTML is text on every page and in the structured data', async () => {
  const name = '</script><img src=x onerror="go()">';
  const maya = await world.person('Maya');
  const crew = await world.crew(maya, [], { name, description: name, visibility: 'public', slug: 'markup' });
  await postRun(world, maya, crew, { title: name });

  for (const path of ['/c/markup', '/c/markup/join', `/i/${crew.inviteCode}`]) {
    const $ = load(await read(path));
    expect($('[onerror]')).toHaveLength(0);
    expect($('h1').text()).toContain(name);
    expect($('meta[property="og:title"]').attr('content')).toContain(name);
  }
  expect(JSON.parse(load(await read('/c/markup'))('script[type="application/ld+json"]').text())).toMatchObject({
    name,
    event: [{ name }],
  });
});

test('going private makes the page answer exactly as an unknown one, and leaves the sitemap', async () => {
  const maya = await world.person('Maya');
  const crew = await world.crew(maya, [], { visibility: 'public', slug: 'shy-crew' });
  expect(await read('/sitemap.xml')).toContain('https://chatpace.test/c/shy-crew');
  await maya.call(api.updateCrew, at(crew, { visibility: 'private' }));

  for (const ending of ['', '/join']) {
    expect((await world.visitor.fetch(`/c/shy-crew${ending}`)).status).toBe(404);
    expect(await read(`/c/shy-crew${ending}`)).toBe(await read(`/c/never-was${ending}`));
  }
  expect(await read('/sitemap.xml')).not.toContain('shy-crew');
  expect((await (await world.person('Eve')).attempt(api.joinCrew, { body: { slug: 'shy-crew' } })).code).toBe(
    'dead_invite',
  );
});

test('an invite’s page is not indexed, joins nobody, and a dead one says to ask for a new one', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const eve = await world.person('Eve');
  const page = await (await eve.fetch(`/i/${crew.inviteCode.toLowerCase()}`)).text();
  expect(load(page)('meta[name=robots]').attr('content')).toBe('noindex');
  expect(page).toContain(`href="chatpace://i/${crew.inviteCode}"`);
  expect(await eve.call(api.listCrews)).toEqual([]);

  await maya.call(api.renewInvite, at(crew));
  expect(await read(`/i/${crew.inviteCode}`)).toContain('Ask the crew for a new one');
});

test('the association files name the app', async () => {
  expect(JSON.parse(await read('/.well-known/apple-app-site-association')).applinks.details[0].appIDs).toEqual([
    'ABCDE12345.app.chatpace',
  ]);
  expect(JSON.parse(await read('/.well-known/assetlinks.json'))[0].target).toMatchObject({
    package_name: 'app.chatpace',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('an address typed with capitals and a closing slash finds its page', async () => {
  await world.crew(await world.person('Maya'), [], { name: 'Slow Lane', visibility: 'public' });
  expect(await read('/c/Slow-Lane/')).toContain('<h1>Slow Lane</h1>');
});
