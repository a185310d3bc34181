import { streamClose, type StreamMessage, type StreamStanding } from '@guestlist/domain';
import type { Replica } from '../replica/replica';
import type { EventLink } from './event-link';
import { LiveChannel } from './live-channel';
import type { SyncContext } from './sync-context';

const POLL_EVERY_MS = 15_000;

interface Errands {
  pull(): unknown;
  /** Resolves when no pull is under way. */
  pulled(): Promise<void>;
  sendUnsent(): void;
}

/** Keeps a watched replica current: by the stream while that works, and by polling while it does not. */
export class LiveUpdates {
  private readonly channel: LiveChannel;
  private cancelPoll: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly link: EventLink,
    private readonly replica: Replica,
    private readonly errands: Errands,
  ) {
    const { platform, serverUrl, session } = context;
    this.channel = new LiveChannel(platform, `${serverUrl.replace(/^http/, 'ws')}/events/${link.eventId}/stream`, {
      token: () => session.tokenOf(link.userId),
      renewToken: (refused) => session.renew(link.userId, refused),
      received: (message, pingedAt) => this.hear(message, pingedAt),
      dropped: (code) => this.pause(code),
    });
  }

  start(): void {
    this.channel.start();
  }

  stop(): void {
    this.channel.stop();
    this.cancelPoll?.();
    this.replica.state.setState({ connection: 'connecting' });
  }

  private hear(message: StreamMessage, pingedAt: number): void {
    const { replica, errands } = this;
    const { opened, version } = replica.state.getState();
    if (message.type === 'ready') {
      this.cancelPoll?.();
      replica.state.setState({ connection: 'live' });
      void errands.pulled().then(() => this.compare(message));
    } else if (message.type === 'pong') {
      this.context.doorClock.observe(message.now, pingedAt);
      this.compare(message);
    } else if (message.type === 'pull') errands.pull();
    else if (message.changes) {
      const { follows, ...changes } = message.changes;
      if (opened && !replica.queue.isLong && replica.receive(changes, follows)) errands.sendUnsent();
      else if (changes.version > version) errands.pull();
    }
  }

  private compare({ cursor, now }: StreamStanding): void {
    const { replica } = this;
    const { pending, waiting } = replica.state.getState();
    const isLevel = cursor !== undefined && cursor === replica.confirmed.position?.cursor;
    if (isLevel && pending === waiting) replica.confirmCurrent(now);
    else this.errands.pull();
  }

  private pause(code: number): void {
    const { state } = this.replica;
    if (code === streamClose.noAccess || code === streamClose.signedOut) this.errands.pull();
    else this.link.doubt();
    if (state.getState().connection === 'paused') return;
    state.setState({ connection: 'paused' });
    this.poll();
  }

  private poll(): void {
    this.cancelPoll = this.context.platform.clock.after(POLL_EVERY_MS, () => {
      this.poll();
      this.errands.pull();
    });
  }
}
