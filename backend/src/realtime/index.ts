import { ClientEvent } from '@chatpace/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { toRefusal } from '../core/toRefusal';
import { authenticate } from '../services/accounts/sessions';
import { onlineCrewmates } from '../services/chat/presence';
import { keepAttendance } from './attendance';
import { createFrameHandler, decode } from './frames';
import { Hub, type Link, tell, type Wire } from './hub';
import { listenForBulletins } from './listener';
import { createRelay } from './relay';
import { serveSockets } from './sockets';

const SOCKETS_PER_USER = 20;
const TOKEN_WITHIN_MS = 10_000;
/** A socket that is refused closes with this plus the refusal's HTTP status. */
const CLOSE_REFUSED = 4000;

/** Serves `/ws`. The first frame holds the token, and `ready` answers it. */
export async function registerRealtime(app: FastifyInstance, ctx: Context) {
  const hub = new Hub();
  const relay = createRelay(ctx, hub);
  const listener = await listenForBulletins(ctx, relay.take, () => hub.resync());
  const attendance = keepAttendance(ctx, hub);
  const handleFrame = createFrameHandler(ctx, hub);

  async function admit({ socket, tcp }: Wire, firstFrame: Buffer) {
    const event = ClientEvent.parse(decode(firstFrame));
    if (event.type !== 'auth') throw new Refusal('signed_out');
    const { userId, sessionId } = await authenticate(ctx, event.token);
    const link = { socket, tcp, userId, sessionId };
    if (hub.countOf(userId) >= SOCKETS_PER_USER) throw new Refusal('slow_down');
    if (!listener.isLive() || socket.readyState !== socket.OPEN) throw new Refusal('server_fault');

    hub.add(link);
    attendance.record(userId);
    socket.on('close', () => {
      hub.remove(link);
      attendance.record(userId);
    });
    // Checked again, since a sign-out just before `hub.add` found no socket to close.
    const [online] = await Promise.all([onlineCrewmates(ctx, userId), authenticate(ctx, event.token)]);
    tell(link, { type: 'ready', userId, online });
    return link;
  }

  function accept(wire: Wire) {
    const { socket } = wire;
    // Held by its number, so that the socket does not keep a spent timer.
    const deadline = +setTimeout(() => socket.close(CLOSE_REFUSED + 408, 'No token came'), TOKEN_WITHIN_MS).unref();
    let admitted: Promise<Link | void> | undefined;

    socket.on('message', (data: Buffer) => {
      if (admitted)
        return void admitted.then((link) => link && socket.readyState === socket.OPEN && handleFrame(link, data));
      clearTimeout(deadline);
      admitted = admit(wire, data).catch((error: unknown) => {
        const { status, problem } = toRefusal(error, ctx.log);
        socket.close(CLOSE_REFUSED + status, problem.code);
      });
    });
  }

  await serveSockets(app, accept);
  app.addHook('onClose', async () => {
    await listener.stop();
    await Promise.all([relay.settled(), attendance.stop()]);
  });
}
