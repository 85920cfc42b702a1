import { LIMITS } from '@chatpace/contract';
import websocket from '@fastify/websocket';
import type { FastifyInstance, preHandlerHookHandler } from 'fastify';
import type { WebSocket, WebSocketServer } from 'ws';
import type { Wire } from './hub';

const PING_MS = 30_000;
const CLOSE_WITHIN_MS = 2000;

/** Pings every socket, and drops those that left the last ping unanswered. */
function dropSilentSockets(server: WebSocketServer) {
  const unanswered = new WeakSet<WebSocket>();
  function onPong(this: WebSocket) {
    unanswered.delete(this);
  }

  const timer = setInterval(() => {
    for (const socket of server.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, PING_MS).unref();
  server.on('connection', (socket) => socket.on('pong', onPong)).on('close', () => clearInterval(timer));
}

/** Upgrades requests for `/ws`, and hands each socket over. */
export async function serveSockets(app: FastifyInstance, accept: (wire: Wire) => void) {
  const options = { maxPayload: LIMITS.frameBytes, closeTimeout: CLOSE_WITHIN_MS };
  await app.register(websocket, { options });
  dropSilentSockets(app.websocketServer);

  // The unused HTTP answer and the plugin's error listener both hold the upgrade request, which would be a third of
  // an idle socket's memory. So one is detached, and the other replaced.
  const preHandler: preHandlerHookHandler = (request, reply, done) => {
    if (request.ws) reply.raw.detachSocket(request.socket);
    done();
  };
  const onError = (error: Error) => app.log.debug(`a socket broke: ${error.message}`);
  app.get('/ws', { websocket: true, preHandler }, (socket, request) =>
    accept({ socket: socket.removeAllListeners('error').on('error', onError), tcp: request.socket }),
  );
}
