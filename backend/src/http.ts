import { LIMITS, MINUTE_MS } from '@chatpace/contract';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { notFound } from './core/refusal';
import type { Settings } from './core/settings';
import { toRefusal } from './core/toRefusal';

const REQUEST_WITHIN_MS = 5 * MINUTE_MS;
const LINGER_MS = 3000;

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, problem } = toRefusal(error, request.log);
  void reply.code(status).send({ error: problem });
}

/** Node would keep these connections, and wait for them when stopping, for as long as their clients liked. */
function endLingering(app: FastifyInstance) {
  // An upgrade that is answered as plain HTTP. Accepting a WebSocket clears this timeout.
  app.server.on('upgrade', ({ socket }) => socket.setTimeout(LINGER_MS, () => socket.destroy()));
  app.addHook('preClose', (done) => {
    setTimeout(() => app.server.closeAllConnections(), LINGER_MS).unref();
    done();
  });
}

/** Checks an answer, and strips what its schema does not name. Zod parses in under half the time that it encodes. */
const serializerOf = (schema: ZodType) => (answer: unknown) => {
  const { data, error } = schema.safeParse(answer);
  if (error) throw new Error('An answer does not match its schema', { cause: error });
  return JSON.stringify(data);
};

/** Fastify with our limits, logging and error answers, and no routes yet. */
export async function createHttp(settings: Settings) {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_address, hop) => hop < settings.PROXY_HOPS,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_WITHIN_MS,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: refuse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<ZodType>(({ schema }) => serializerOf(schema));
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound(), request, reply));
  app.decorateRequest('caller', null);
  endLingering(app);

  app.addHook('onRequest', ({ headers }, reply, done) => {
    // HTTP clients name a type by habit, also when they send nothing for Fastify to parse as it.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  // The route's pattern is logged, and never its address, which can hold an invite code.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'answered',
    );
    done();
  });

  await app.register(rateLimit, {
    hook: 'preParsing',
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.userId ?? request.ip,
  });
  return app;
}
