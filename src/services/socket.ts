import { type ClientFrame, CLOSE_SIGNED_OUT, type Message, type ServerEvent } from '@chatpace/contract';
import { backoffMs, Failure, offline, REQUEST_TIMEOUT_MS } from './failure';

const PING_MS = 25_000;

interface SocketOptions {
  serverUrl: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  onDown: () => void;
  onSignedOut: () => void;
}

interface Asked {
  resolve: (message?: Message) => void;
  reject: (failure: Failure) => void;
  deadline: ReturnType<typeof setTimeout>;
}

/** The transport: it signs in, pairs frames with their answers, pings, and reconnects with backoff. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private ready = false;
  private stopped = false;
  private failures = 0;
  private lastRef = 0;
  private readonly asked = new Map<number | undefined, Asked>();
  /** Events that overtook `ready`. What it says may be older than they are, so they are handed on after it. */
  private early: ServerEvent[] = [];
  /** Whichever comes next: giving up on a connection, a ping, or another try. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SocketOptions) {}

  /** Connects now, or checks that the connection still lives. */
  wake() {
    if (this.stopped) return;
    if (this.ready) this.ping();
    else if (!this.socket) this.connect();
  }

  stop() {
    this.stopped = true;
    this.hangUp();
  }

  /** For what is worth nothing later. */
  tell(frame: ClientFrame) {
    if (this.ready) this.socket?.send(JSON.stringify(frame));
  }

  ask(frame: ClientFrame) {
    return new Promise<Message | undefined>((resolve, reject) => {
      if (!this.ready) return reject(offline());
      const ref = ++this.lastRef;
      this.asked.set(ref, { resolve, reject, deadline: setTimeout(() => this.drop(), REQUEST_TIMEOUT_MS) });
      this.socket?.send(JSON.stringify({ ...frame, ref }));
    });
  }

  private schedule(step: () => void, ms: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, ms);
  }

  private ping() {
    // No answer drops the connection, which is all that a ping is for.
    void Promise.allSettled([this.ask({ type: 'ping' })]);
    this.schedule(() => this.ping(), PING_MS);
  }

  private connect() {
    const { serverUrl, token, onSignedOut } = this.options;
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    this.socket = socket;
    this.schedule(() => this.drop(), REQUEST_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token } satisfies ClientFrame));
    socket.onmessage = ({ data }) => this.socket === socket && this.receive(JSON.parse(data as string) as ServerEvent);
    socket.onerror = () => this.socket === socket && this.drop();
    socket.onclose = ({ code }) => {
      if (this.socket !== socket) return;
      this.drop();
      if (code === CLOSE_SIGNED_OUT) onSignedOut();
    };
  }

  private receive(event: ServerEvent) {
    if (event.type === 'ack' || event.type === 'refused') {
      const asked = this.asked.get(event.ref);
      this.asked.delete(event.ref);
      clearTimeout(asked?.deadline);
      if (event.type === 'ack') asked?.resolve(event.message);
      else asked?.reject(new Failure(event.error.code, event.error.message));
      return;
    }
    if (event.type === 'ready') {
      this.ready = true;
      this.failures = 0;
      this.schedule(() => this.ping(), PING_MS);
    }
    if (!this.ready) this.early.push(event);
    else for (const each of [event, ...this.early.splice(0)]) this.options.onEvent(each);
  }

  private hangUp() {
    const { socket } = this;
    this.socket = null;
    this.ready = false;
    this.early = [];
    socket?.close();
    clearTimeout(this.timer);
    for (const { reject, deadline } of this.asked.values()) {
      clearTimeout(deadline);
      reject(offline());
    }
    this.asked.clear();
  }

  private drop() {
    this.hangUp();
    this.schedule(() => this.connect(), backoffMs(this.failures++));
    this.options.onDown();
  }
}
