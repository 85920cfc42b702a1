import { api, LIMITS, MINUTE_MS } from '@chatpace/contract';
import { beforeEach, expect, test, vi } from 'vitest';
import { fetchFixedDraft, FIXED_DRAFT } from '../support/fixedDraft';
import { sharedWorld } from '../support/sharedWorld';

const fetchPage = vi.fn(fetchFixedDraft);
const world = sharedWorld({ parts: { fetchPage } });
beforeEach(() => void fetchPage.mockReset());

const draft = async (body, who = undefined) => (await world.person('Maya', who)).attempt(api.draftRace, { body });

test('a link gives a draft, and saves nothing', async () => {
  const url = 'https://heron.test/race';
  expect(await draft({ url, text: url })).toMatchObject({ status: 200, body: FIXED_DRAFT });
  expect(await world.db.selectFrom('races').select('id').execute()).toEqual([]);
});

test.each([
  [{ url: 'www.heron.test/race' }, 'https://www.heron.test/race'],
  [{ text: 'heron.test' }, 'https://heron.test'],
  [{ text: 'This one (heron.test/race?id=4).' }, 'https://heron.test/race?id=4'],
])('finds the link in %o', async (body, link) => {
  expect((await draft(body)).body).toEqual(FIXED_DRAFT);
  expect(fetchPage).toHaveBeenCalledExactlyOnceWith(link);
});

test('when a link fails, the text around it is read, and the link’s own words are not', async () => {
  fetchPage.mockRejectedValue(new Error('down'));
  const url = 'https://heron.test/Heron-Marathon/2031-05-17';
  expect(await draft({ url, text: `look ${url}` })).toMatchObject({ status: 422, code: 'unreadable_race' });
  expect((await draft({ url, text: `Otter 10K ${url}` })).body).toMatchObject({ name: 'Otter 10K', date: null });
});

test.each([{}, { text: '  ' }, { text: 'Pizza on Friday?' }])('%o is no race', async (body) => {
  expect(await draft(body)).toMatchObject({ status: 422, code: 'unreadable_race' });
});

test('"tomorrow" is the caller’s tomorrow', async () => {
  world.clock.set('2031-03-04T10:30:00Z');
  const body = { text: 'Otter 10K tomorrow' };
  expect((await draft(body, { timeZone: 'Pacific/Kiritimati' })).body.date).toBe('2031-03-06');
  expect((await draft(body, { timeZone: 'Pacific/Pago_Pago' })).body.date).toBe('2031-03-04');
});

test('a long name is cut to what the form takes', async () => {
  const { name } = (await draft({ text: `${'Grand '.repeat(30)}Marathon` })).body;
  expect(name).toBe('Grand '.repeat(LIMITS.raceName / 6).trim());
});

test('a person gets 20 drafts a minute, and a visitor none', async () => {
  const input = { body: { url: 'heron.test' } };
  const maya = await world.person('Maya');
  const answers = await Promise.all(Array.from({ length: 21 }, () => maya.attempt(api.draftRace, input)));
  expect(answers.filter((answer) => answer.code === 'slow_down')).toHaveLength(1);
  expect((await world.visitor.attempt(api.draftRace, input)).status).toBe(401);
  expect(fetchPage).toHaveBeenCalledTimes(20);

  world.clock.advance(MINUTE_MS);
  expect((await maya.attempt(api.draftRace, input)).status).toBe(200);
});
