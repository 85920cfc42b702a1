import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../../backend/src/core/context';
import { notFound } from '../../backend/src/core/refusal';
import { startSession } from '../../backend/src/services/accounts/sessions';
import type { DevState, LoggedPush } from '../devState';
import type { Mailbox } from './mailbox';

const LISTED = 20;
const LOOPBACK = /^(http:\/\/)?(localhost|127\.0\.0\.1)(:\d+)?$/;

/** A phone on the same network may use the backend. Only this machine may use these routes. */
async function fromThisMachine({ ip, host }: FastifyRequest) {
  if (ip !== '127.0.0.1' || !LOOPBACK.test(host)) throw notFound();
}

/** Lets the browser call the server, and serves its panel. Logins and pushes are for a demo database only. */
export async function registerDevRoutes(
  app: FastifyInstance,
  ctx: Context,
  { mails }: Pick<Mailbox, 'mails'>,
  isDemo: boolean,
) {
  await app.register(cors, { origin: LOOPBACK, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  const options = { onRequest: fromThisMachine, config: { rateLimit: false as const } };
  const demoUsers = ctx.db.selectFrom('users').where('email', 'like', '%@demo.test').where(sql.lit(isDemo));
  const pushes = sql<LoggedPush>`
    select log.*, display_name from dev.push_log log join users on users.id = user_id order by log.id desc limit ${LISTED}
  `;

  app.get('/dev/state', options, async (): Promise<DevState> => ({
    logins: await demoUsers.select(['id', 'email', 'displayName']).orderBy('createdAt').execute(),
    mails: mails.slice(-LISTED).reverse(),
    pushes: isDemo ? (await pushes.execute(ctx.db)).rows : [],
  }));

  app.post<{ Params: { email: string } }>('/dev/logins/:email', options, async ({ params }) =>
    startSession(
      ctx,
      await demoUsers
        .select(['email', 'timeZone', 'units'])
        .where('email', '=', params.email)
        .executeTakeFirstOrThrow(notFound),
    ),
  );
}
