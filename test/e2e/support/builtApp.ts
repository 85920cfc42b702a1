import { once } from 'node:events';
import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { runExpo } from '../../../dev/expo';

/** Makes a production bundle of the browser entry, and serves it on loopback. `REUSE_BUILD=1` serves the last one. */
export async function serveBuiltApp() {
  if (!process.env.REUSE_BUILD) {
    const [code] = await once(runExpo('export', ['--platform', 'web']), 'exit');
    if (code !== 0) throw new Error('The app could not be bundled');
  }
  const files = Fastify({ forceCloseConnections: true }).register(staticFiles, { root: resolve('dev/browser/dist') });
  return { url: await files.listen({ host: '127.0.0.1', port: 0 }), close: () => files.close() };
}
