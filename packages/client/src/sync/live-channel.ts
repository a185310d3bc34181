import { streamClose, type StreamMessage } from '@guestlist/domain';
import type { Platform, Socket } from '../platform';
import { backoffMs } from './retrying-task';

/** A dead socket is exposed within the sum of these. */
const PING_EVERY_MS = 4000;
const ANSWER_WITHIN_MS = 5000;
/** Reconnecting is cheap, and polling is a poor substitute, so it never backs off past one poll. */
const LONGEST_WAIT_MS = 15_000;

export interface LiveListener {
  /** Throws when nobody is signed in. */
  token(): string;
  renewToken(refused: string): Promise<unknown>;
  /** `pingedAt` is when the last ping was sent, on the monotonic clock. */
  received(message: StreamMessage, pingedAt: number): void;
  dropped(code: number): void;
}

/** One event's WebSocket, kept open and watched by a heartbeat. */
export class LiveChannel {
  private socket: Socket | undefined;
  private cancelTimer: (() => void) | undefined;
  private failures = 0;
  private pingedAt = 0;
  private wanted = false;

  constructor(
    private readonly platform: Pick<Platform, 'network' | 'clock'>,
    private readonly url: string,
    private readonly listener: LiveListener,
  ) {}

  /** Connects at once, unless there is a socket already. */
  start(): void {
    this.wanted = true;
    if (this.socket) return;
    let token = '';
    const socket = this.platform.network.openSocket(this.url, {
      opened: () => {
        if (this.socket !== socket) return;
        try {
          token = this.listener.token();
          socket.send(JSON.stringify({ token, patches: true }));
        } catch {
          this.drop(0);
        }
      },
      received: (text) => {
        if (this.socket === socket) this.receive(socket, text);
      },
      closed: (code) => {
        if (this.socket !== socket) return;
        const wasWorking = this.failures === 0;
        this.drop(code);
        if (code !== streamClose.signedOut) return;
        this.listener.renewToken(token).then(
          () => wasWorking && this.wanted && this.start(),
          () => undefined,
        );
      },
    });
    this.socket = socket;
    this.schedule(PING_EVERY_MS + ANSWER_WITHIN_MS, () => this.drop(0));
  }

  stop(): void {
    const { socket } = this;
    this.wanted = false;
    this.socket = undefined;
    this.cancelTimer?.();
    socket?.close();
  }

  private receive(socket: Socket, text: string): void {
    for (const message of [JSON.parse(text) as StreamMessage | StreamMessage[]].flat()) {
      if (message.type === 'ready' || message.type === 'pong') {
        this.failures = 0;
        this.schedule(PING_EVERY_MS, () => this.ping(socket));
      }
      this.listener.received(message, this.pingedAt);
    }
  }

  private ping(socket: Socket): void {
    this.pingedAt = this.platform.clock.monotonic();
    this.schedule(ANSWER_WITHIN_MS, () => this.drop(0));
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  private drop(code: number): void {
    this.stop();
    this.wanted = true;
    this.schedule(Math.min(backoffMs(++this.failures), LONGEST_WAIT_MS), () => this.start());
    this.listener.dropped(code);
  }

  private schedule(ms: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.platform.clock.after(ms, callback);
  }
}
