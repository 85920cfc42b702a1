import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LiveSocket } from '../../src/services/socket';
import { createLiveness } from '../../src/stores/liveness';
import { createEchoServer } from '../support/echoSocket';

let server, socket, listeners;

beforeEach(() => {
  vi.useFakeTimers();
  server = createEchoServer();
  vi.stubGlobal('WebSocket', server.WebSocket);
  listeners = { onEvent: vi.fn(), onDown: vi.fn() };
  socket = new LiveSocket({ serverUrl: 'http://echo', token: 't', ...listeners });
});
afterEach(() => vi.useRealTimers());

test('a frame gets its answer, and its event goes to the app', async () => {
  await expect(socket.ask({ type: 'ping' })).rejects.toMatchObject({ code: 'offline' });
  socket.wake();
  await vi.advanceTimersByTimeAsync(0);
  const message = await socket.ask({ type: 'message.send', id: 'a', body: 'hi' });
  expect(listeners.onEvent).toHaveBeenLastCalledWith({ type: 'message.new', message });
});

test('an event that overtakes `ready` is handed on after it', async () => {
  const presence = { type: 'presence', userId: 'jo', online: true };
  vi.stubGlobal(
    'WebSocket',
    class extends server.WebSocket {
      send(data) {
        this.hear(presence);
        super.send(data);
      }
    },
  );
  socket.wake();
  await vi.advanceTimersByTimeAsync(0);
  expect(listeners.onEvent.mock.calls.flat()).toEqual([{ type: 'ready', online: [] }, presence]);
});

test('it backs off while the server is away, and comes back at once when woken', async () => {
  server.reachable = false;
  socket.wake();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(server.attempts).toBeGreaterThan(5);
  expect(server.attempts).toBeLessThan(12);

  server.reachable = true;
  socket.wake();
  await vi.advanceTimersByTimeAsync(0);
  expect(listeners.onEvent).toHaveBeenCalledWith({ type: 'ready', online: [] });
});

test('its own ping finds a connection that died silently, and it stays closed once stopped', async () => {
  socket.wake();
  await vi.advanceTimersByTimeAsync(100_000);
  expect(listeners.onDown).not.toHaveBeenCalled();

  server.silent = true;
  await vi.advanceTimersByTimeAsync(40_000);
  expect(listeners.onDown).toHaveBeenCalledOnce();
  socket.stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(server.attempts).toBe(1);
});

test('a typing sign ends by itself unless it is repeated', () => {
  const { store, setTyping } = createLiveness();
  setTyping('chat', 'jo', true);
  vi.advanceTimersByTime(5000);
  setTyping('chat', 'jo', true);
  vi.advanceTimersByTime(5000);
  expect(store.getState().typing.chat).toEqual(['jo']);
  vi.advanceTimersByTime(1000);
  expect(store.getState().typing.chat).toEqual([]);
});
