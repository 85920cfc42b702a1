import type { z } from 'zod';

/** One HTTP route. The server's validation, the app's calls and the OpenAPI file all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Answers without a session token. */
  open?: true;
  /** The status of success, where it is not 200. */
  status?: 201;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  answer: z.ZodType;
}

/** Names a write, so that a second copy of it changes nothing. */
export const WRITE_KEY_HEADER = 'idempotency-key';

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a caller hands in. */
export type Sent<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** The same, once cleaned and checked. */
export type Received<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type Answer<E extends Endpoint> = z.output<E['answer']>;

/** The route's path with its `:names` filled in. */
export function fillPath(path: string, params: Record<string, string> = {}) {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
