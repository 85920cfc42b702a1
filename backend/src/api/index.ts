import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import * as areas from './areas';
import { type Serve, serveOn } from './serve';

type Area = (serve: Serve, ctx: Context, app: FastifyInstance) => void | Promise<void>;

/** Each area gets a scope of its own, so that a plugin it registers touches no other. */
export async function registerApi(app: FastifyInstance, ctx: Context) {
  for (const area of Object.values<Area>(areas)) {
    await app.register(async (scope) => area(serveOn(scope, ctx), ctx, scope));
  }
}
