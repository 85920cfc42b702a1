import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { api } from '@chatpace/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { publicPageFetcher } from '../../backend/src/core/pageFetcher';
import { sharedWorld } from '../support/sharedWorld';

const PAGE = '<title>Otter Creek 10K</title><p>Run with us on 17 May 2031';
const TWO_MB = 2 * 1024 * 1024;
const alsoAllow = ['127.0.0.1'];
const fetchPage = publicPageFetcher({ alsoAllow });
const world = sharedWorld({ parts: { fetchPage } });

/** A site on loopback, for one test. */
async function site(answer = (response) => response.end(PAGE), host = '127.0.0.1') {
  const reached = vi.fn();
  const server = createServer((_request, response) => answer(response)).on('connection', reached);
  await once(server.listen(0, host), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://${host}:${server.address().port}/`, reached };
}
const redirectTo = (location) => site((response) => response.writeHead(302, { location }).end());
const draft = async ({ url }) => (await world.person('Maya')).attempt(api.draftRace, { body: { url, text: url } });

test('a page of 2 MB is read, through a redirect', async () => {
  const large = await site((response) => response.end(PAGE.padEnd(TWO_MB)));
  expect((await draft(await redirectTo(large.url))).body).toMatchObject({
    name: 'Otter Creek 10K',
    date: '2031-05-17',
  });
});

test('a private address is never reached, however it is written or redirected to', async () => {
  const { url, reached } = await site(undefined, '127.0.0.2');
  for (const link of [url, url.replace('http', 'https'), url.replace('127.0.0.2', '0x7f000002')]) {
    await expect(fetchPage(link)).rejects.toThrow('private IP');
    await expect(fetchPage((await redirectTo(link)).url)).rejects.toThrow('private IP');
  }
  expect(await draft({ url })).toMatchObject({ status: 422, code: 'unreadable_race' });
  expect(reached).not.toHaveBeenCalled();
});

test('by default loopback is private too, also by name', async () => {
  const { url, reached } = await site();
  await expect(publicPageFetcher()(url)).rejects.toThrow('private IP');
  await expect(publicPageFetcher()(url.replace('127.0.0.1', 'localhost'))).rejects.toThrow('private IP');
  expect(reached).not.toHaveBeenCalled();
});

test('a proxy in the environment is not used', async () => {
  const proxy = await site();
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const name of ['http_proxy', 'HTTP_PROXY']) vi.stubEnv(name, proxy.url);
  for (const name of ['no_proxy', 'NO_PROXY']) vi.stubEnv(name, '');
  expect(await fetchPage((await site()).url)).toBe(PAGE);
  expect(proxy.reached).not.toHaveBeenCalled();
});

test.each([
  ['is too large', (response) => response.end(PAGE.padEnd(TWO_MB + 1))],
  [
    'unpacks too large',
    (response) => response.setHeader('content-encoding', 'gzip').end(gzipSync(PAGE.padEnd(TWO_MB + 1))),
  ],
  ['is an error', (response) => response.writeHead(404).end(PAGE)],
  ['is a picture', (response) => response.setHeader('content-type', 'image/png').end(PAGE)],
  ['redirects for ever', (response) => response.writeHead(302, { location: '/' }).end()],
  ['hangs up', (response) => response.destroy()],
])('a page that %s is unreadable', async (_what, answer) => {
  expect(await draft(await site(answer))).toMatchObject({ status: 422, code: 'unreadable_race' });
});

test('the time limit is for the whole page, so a trickle is cut off', async () => {
  const { url } = await site((response) => {
    const drip = setInterval(() => response.write('.'), 20);
    response.on('close', () => clearInterval(drip));
  });
  await expect(publicPageFetcher({ alsoAllow, timeoutMs: 200 })(url)).rejects.toThrow('canceled');
});

test('only http and https are fetched', async () => {
  await expect(fetchPage(`data:text/html,${PAGE}`)).rejects.toThrow('Not a web address');
});
