import { type Answer, type Endpoint, ProblemAnswer, type Received, WRITE_KEY_HEADER } from '@chatpace/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { authenticate, type Caller } from '../services/accounts/sessions';
import { type Once, onceFor } from '../services/once';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Call<E extends Endpoint> = Received<E> & { request: FastifyRequest; once: Once } & (E extends { open: true }
    ? unknown
    : Caller);
type Outcome<E extends Endpoint> = Answer<E> extends Record<string, never> ? unknown : Answer<E>;

/** Binds one of the contract's routes to the code that answers it. */
export type Serve = <E extends Endpoint>(
  endpoint: E,
  answer: (call: Call<E>) => Outcome<E> | Promise<Outcome<E>>,
) => void;

/** An `onRequest` hook, so that a stranger is refused before their body is read. */
export const requireCaller = (ctx: Context) => async (request: FastifyRequest) => {
  request.caller = await authenticate(ctx, /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
};

export const schemaOf = ({ summary, open, status, params, query, body, answer }: Endpoint) => ({
  summary,
  ...(open && { security: [] }),
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  response: { [status ?? 200]: answer, default: ProblemAnswer },
});

export function serveOn(app: FastifyInstance, ctx: Context): Serve {
  return (endpoint, answer) => {
    const { method, path, open, status = 200 } = endpoint;
    app.route({
      method,
      url: path,
      schema: schemaOf(endpoint),
      onRequest: open ? [] : [requireCaller(ctx)],
      async handler(request, reply) {
        const { caller, params, query, body, headers } = request;
        const once = onceFor(ctx, caller?.userId, headers[WRITE_KEY_HEADER]?.toString());
        const call = { ...caller, params, query, body, request, once };
        const outcome = await answer(call as Parameters<typeof answer>[0]);
        return reply
          .code(status)
          .header('cache-control', 'no-store')
          .send(outcome ?? {});
      },
    });
  };
}
