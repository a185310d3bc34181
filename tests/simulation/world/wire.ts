import { EventEmitter } from 'node:events';
import type { Network, Socket, SocketHandlers } from '@guestlist/client';
import type { WebSocket } from 'ws';
import type { Dice } from './dice';
import type { Timeline } from './timeline';
import type { Request, VirtualServer } from './virtual-server';

const ABNORMAL_CLOSURE = 1006;
/** Requests arrive on this beat, so that some arrive together and commit as a group. */
const BEAT_MS = 50;

/** The chance of each, for one message. */
export const noFaults = { lostRequest: 0, lostReply: 0, duplicate: 0, longDelay: 0, brokenSocket: 0 };

/** The network between one device and its server, or between a laptop and its home. */
export class Wire {
  /** `offline` fails at once. `silent` swallows everything, like Wi-Fi with nothing behind it. */
  state: 'up' | 'offline' | 'silent' = 'up';
  faults = noFaults;
  streamsBlocked = false;
  /** Requests for which this is true are lost. */
  loses: (request: Request) => boolean = () => false;
  private noteRequest!: () => void;
  /** Work in real time may come before it, which virtual time must wait for. */
  readonly firstRequest = new Promise<void>((resolve) => (this.noteRequest = resolve));
  private readonly reconnectListeners = new Set<() => void>();

  constructor(
    readonly server: VirtualServer,
    private readonly timeline: Timeline,
    private readonly dice: Dice,
  ) {}

  reconnect(): void {
    this.state = 'up';
    for (const listener of this.reconnectListeners) listener();
  }

  /** For one run of the app. Once `isRunning` turns false it sends and hears nothing. */
  network(isRunning: () => boolean): Network {
    return {
      fetch: (url, init) => this.fetch(url, init, isRunning),
      openSocket: (url, handlers) => this.openSocket(url, handlers, isRunning),
      onReconnect: (listener) => {
        this.reconnectListeners.add(listener);
        return () => this.reconnectListeners.delete(listener);
      },
    };
  }

  private delay(): number {
    return 10 + this.dice.below(this.dice.chance(this.faults.longDelay) ? 20_000 : 80);
  }

  private fetch(url: string, init: RequestInit, isRunning: () => boolean): Promise<Response> {
    const { timeline, dice, faults, server } = this;
    const request = { ...init, url: url.replace(/^http:\/\/[^/]+/, ''), signal: undefined } as unknown as Request;
    return new Promise((resolve, reject) => {
      if (!isRunning()) return;
      this.noteRequest();
      const fail = (): void => reject(new Error('No connection'));
      init.signal?.addEventListener('abort', fail);
      if (this.state === 'offline') return void timeline.after(1, fail);
      if (this.state === 'silent' || this.loses(request) || dice.chance(faults.lostRequest)) return;
      // Checking a new token takes another thread, whose timing would decide the order within a group.
      const isWrite = request.url.startsWith('/events/') && request.url.endsWith('/operations');
      if (isWrite) timeline.after(0, () => server.services.tokens.verify(request.headers.authorization!.slice(7)));
      for (let copies = dice.chance(faults.duplicate) ? 2 : 1; copies > 0; copies--) {
        const arrival = Math.ceil((timeline.now + this.delay()) / BEAT_MS) * BEAT_MS;
        const [isReplyLost, replyDelay] = [dice.chance(faults.lostReply), this.delay()];
        const arrive = async (): Promise<void> => {
          const reply = await server.answer(request);
          timeline.after(replyDelay, () => {
            if (!isRunning() || isReplyLost || this.state !== 'up') return;
            if (!reply) return fail();
            const { status, body } = reply;
            resolve({ ok: status < 300, status, json: async () => JSON.parse(body) } as Response);
          });
        };
        timeline.after(arrival - timeline.now, arrive, isWrite);
      }
    });
  }

  /** Like TCP it keeps its order, and once something is lost nothing more gets through. */
  private openSocket(url: string, device: SocketHandlers, isRunning: () => boolean): Socket {
    const { timeline, dice, server } = this;
    const [, eventId = ''] = /events\/([^/]+)/.exec(url) ?? [];
    let [isBroken, isGreeted] = [false, false];
    const direction = (): ((deliver: () => unknown) => void) => {
      let lastArrival = 0;
      return (deliver) => {
        lastArrival = Math.max(lastArrival, timeline.now + this.delay());
        timeline.after(lastArrival - timeline.now, () => {
          isBroken ||= !isRunning() || this.state !== 'up' || this.streamsBlocked;
          isBroken ||= dice.chance(this.faults.brokenSocket);
          return isBroken ? undefined : deliver();
        });
      };
    };
    const [toServer, toDevice] = [direction(), direction()];
    const far = Object.assign(new EventEmitter(), {
      OPEN: 1,
      readyState: 1,
      bufferedAmount: 0,
      send: (text: string) => far.readyState === far.OPEN && toDevice(() => device.received(text)),
      close(code = ABNORMAL_CLOSURE) {
        if (far.readyState !== far.OPEN) return;
        far.readyState = 3;
        far.emit('close');
        toDevice(() => device.closed(code));
      },
    });
    server.onStop.add(() => far.close());
    if (this.state === 'offline') timeline.after(1, () => isRunning() && device.closed(ABNORMAL_CLOSURE));
    else toServer(() => (server.hub ? toDevice(() => device.opened()) : far.close()));
    return {
      close: () => void timeline.after(this.delay(), () => far.close()),
      send: (text) =>
        toServer(() => {
          if (isGreeted) return far.emit('message', text);
          isGreeted = true;
          return server.hub?.greet(far as unknown as WebSocket, eventId, text);
        }),
    };
  }
}
