import { api } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import type { Serve } from './serve';

export function serveHealth(serve: Serve, ctx: Context) {
  serve(api.health, async () => {
    await sql`select`.execute(ctx.db);
    return { status: 'ok', push: ctx.push ? 'on' : 'off' } as const;
  });
}
