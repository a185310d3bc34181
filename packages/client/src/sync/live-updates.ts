import { streamClose, type StreamMessage } from '@guestlist/domain';
import type { Replica } from '../replica/replica';
import type { EventLink } from './event-link';
import { LiveChannel } from './live-channel';
import type { SyncContext } from './sync-context';

const POLL_EVERY_MS = 15_000;

interface Errands {
  pull(): unknown;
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
    const { opened, version, pending, waiting } = replica.state.getState();
    if (message.type === 'ready') {
      this.cancelPoll?.();
      replica.state.setState({ connection: 'live' });
      errands.pull();
    } else if (message.type === 'pong') {
      this.context.doorClock.observe(message.now, pingedAt);
      if (message.cursor !== replica.confirmed.position?.cursor || pending > waiting) errands.pull();
      else replica.confirmCurrent(message.now);
    } else if (message.type === 'pull') errands.pull();
    else if (message.changes) {
      const { follows, ...changes } = message.changes;
      if (opened && replica.receive(changes, follows)) errands.sendUnsent();
      else if (changes.version > version) errands.pull();
    }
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
