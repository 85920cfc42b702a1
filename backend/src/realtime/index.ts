import { ClientEvent, LIMITS } from '@chatpace/contract';
import websocket from '@fastify/websocket';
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

const SOCKETS_PER_USER = 20;
const TOKEN_WITHIN_MS = 10_000;
const PING_MS = 30_000;
const CLOSE_WITHIN_MS = 2000;
/** A socket that is refused closes with this plus the refusal's HTTP status. */
const CLOSE_REFUSED = 4000;

function dropWhenSilent({ socket }: Wire) {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
}

/** Serves `/ws`. The first frame holds the token, and `ready` answers it. */
export async function registerRealtime(app: FastifyInstance, ctx: Context) {
  const hub = new Hub();
  const relay = createRelay(ctx, hub);
  const listener = await listenForBulletins(ctx, relay.take, () => hub.resync());
  const attendance = keepAttendance(ctx, hub);
  const handleFrame = createFrameHandler(ctx, hub);

  async function admit(wire: Wire, firstFrame: Buffer) {
    const event = ClientEvent.parse(decode(firstFrame));
    if (event.type !== 'auth') throw new Refusal('signed_out');
    const link = { ...wire, ...(await authenticate(ctx, event.token)) };
    const { socket, userId } = link;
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
    const deadline = setTimeout(() => socket.close(CLOSE_REFUSED + 408, 'No token came'), TOKEN_WITHIN_MS).unref();
    let admitted: Promise<Link | void> | undefined;
    dropWhenSilent(wire);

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

  const options = { maxPayload: LIMITS.frameBytes, closeTimeout: CLOSE_WITHIN_MS };
  await app.register(websocket, {
    options,
    errorHandler: (error) => ctx.log.debug(`a socket broke: ${error.message}`),
  });
  app.get('/ws', { websocket: true, schema: { hide: true } }, (socket, request) =>
    accept({ socket, tcp: request.socket }),
  );
  app.addHook('onClose', async () => {
    await listener.stop();
    await Promise.all([relay.settled(), attendance.stop()]);
  });
}
