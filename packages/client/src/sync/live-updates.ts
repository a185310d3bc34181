import { patched, streamClose, type LiveChanges, type StreamMessage, type StreamPosition } from '@guestlist/domain';
import type { Replica } from '../replica/replica';
import type { EventRequests } from './event-requests';
import { LiveChannel } from './live-channel';
import type { SyncContext } from './sync-context';
import { TypingHold } from './typing-hold';

const POLL_EVERY_MS = 15_000;

interface SyncSteps {
  pull(): unknown;
  /** Resolves when no pull is under way. */
  pulled(): Promise<void>;
  sendUnsent(): void;
  reportStatus(): unknown;
}

/** Keeps a watched replica current: by the stream while that works, and by polling while it does not. */
export class LiveUpdates {
  readonly typing: TypingHold;
  private readonly channel: LiveChannel;
  private cancelPoll: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly requests: EventRequests,
    private readonly replica: Replica,
    private readonly steps: SyncSteps,
  ) {
    const { platform, serverUrl, session } = context;
    this.typing = new TypingHold(platform.clock);
    this.channel = new LiveChannel(platform, `${serverUrl.replace(/^http/, 'ws')}/events/${requests.eventId}/stream`, {
      token: () => session.tokenOf(requests.userId),
      renewToken: (refused) => session.renew(requests.userId, refused),
      received: (message, pingedAt) => this.receive(message, pingedAt),
      dropped: (code) => this.pause(code),
    });
  }

  start(): void {
    this.channel.start();
  }

  stop(): void {
    this.channel.stop();
    this.typing.drop();
    this.cancelPoll?.();
    this.replica.state.setState({ connection: 'connecting' });
  }

  private receive(message: StreamMessage, pingedAt: number): void {
    const { replica, steps } = this;
    if (message.type === 'ready') {
      this.cancelPoll?.();
      replica.state.setState({ connection: 'live' });
      void steps.pulled().then(() => this.compare(message));
    } else if (message.type === 'pong') {
      this.typing.release();
      this.context.doorClock.observe(message.now, pingedAt);
      this.compare(message);
    } else if (message.type === 'pull') steps.pull();
    else if (message.type === 'roll_call') steps.reportStatus();
    else if (message.changes) {
      const { changes } = message;
      this.typing.pass(() => this.takeIn(changes));
    }
  }

  private takeIn({ follows, patches = [], ...changes }: LiveChanges): void {
    const { replica, steps } = this;
    const { opened, version } = replica.state.getState();
    const rebuilt = patches.flatMap(
      (patch) => patched(replica.confirmed.layers?.confirmedParty(patch.party.id), patch) ?? [],
    );
    const isUsable = opened && !replica.outbox.isLong && rebuilt.length === patches.length;
    if (isUsable && replica.receive({ ...changes, guests: [...changes.guests, ...rebuilt] }, follows))
      steps.sendUnsent();
    else if (changes.version > version) steps.pull();
  }

  private compare({ cursor, now }: StreamPosition): void {
    const { replica } = this;
    const { pending, blocked } = replica.state.getState();
    const isLevel = cursor !== undefined && cursor === replica.confirmed.position?.cursor;
    if (isLevel && pending === blocked) replica.confirmCurrent(now);
    else this.steps.pull();
  }

  private pause(code: number): void {
    const { state } = this.replica;
    if (code === streamClose.noAccess || code === streamClose.signedOut) this.steps.pull();
    else this.requests.noteBreakInContact();
    if (state.getState().connection === 'paused') return;
    state.setState({ connection: 'paused' });
    this.poll();
  }

  private poll(): void {
    this.cancelPoll = this.context.platform.clock.after(POLL_EVERY_MS, () => {
      this.poll();
      this.steps.pull();
    });
  }
}
