import { Client, type DeviceStorage, type Platform, type TabNews } from '@guestlist/client';
import { MemoryStorage, storageVault } from '@guestlist/client/testing';
import type { Intent, Operation, SessionGrant } from '@guestlist/domain';
import type { Dice } from './dice';
import type { Timeline } from './timeline';
import type { Wire } from './wire';

const DISK_MS = 5;
const TAB_NEWS_MS = 3;

/** One run of the real client: an app from its launch to its end, or one tab of a browser. */
export class App {
  readonly client: Client;
  private running = true;
  private unwatch: (() => void) | undefined;

  constructor(private readonly device: Device) {
    this.client = new Client({
      platform: this.platform(),
      serverUrl: 'http://venue',
      language: () => 'en',
      atDoor: true,
    });
  }

  get event() {
    return this.client.event(this.device.eventId);
  }

  get state() {
    return this.event.state.getState();
  }

  get isSignedIn(): boolean {
    return this.running && this.client.session.state.getState().user !== undefined;
  }

  /** Opens the event's screen, anew if it was open, and starts a shift if the last has ended. */
  show(): void {
    this.unwatch?.();
    this.unwatch = this.event.watch();
    void this.event.startShift();
    this.event.state.subscribe(({ notices, handedIn }) => {
      this.device.hasHandedIn ||= handedIn > 0;
      for (const { id } of notices) this.device.noticesShown.add(id);
    });
  }

  async submit(intents: Intent[]) {
    const submission = await this.event.submit(intents);
    if (submission.status === 'saved') this.device.saved.push(...submission.operations);
    return submission;
  }

  /** With no warning: what has not reached the disk never will. */
  kill(): void {
    this.running = false;
    this.client.close();
  }

  private platform(): Platform {
    const { device } = this;
    const { timeline, disk, dice, tabListeners } = device;
    const after = (ms: number, callback: () => unknown) => timeline.after(ms, () => this.running && callback());
    const onDisk = <Result>(work: () => Promise<Result>): Promise<Result> =>
      new Promise((resolve, reject) => after(DISK_MS, () => work().then(resolve, reject)));
    const storage: DeviceStorage = {
      read: (prefix) => onDisk(() => disk.read(prefix)),
      write: (write) => onDisk(() => disk.write(write)),
    };
    const launchedAt = timeline.now;
    return {
      storage,
      vault: storageVault(storage),
      network: device.wire.network(() => this.running),
      clock: { wall: () => timeline.now + device.clockError, monotonic: () => timeline.now - launchedAt, after },
      newId: dice.id,
      tabs: {
        announce: (news) => after(TAB_NEWS_MS, () => tabListeners.forEach((hear, app) => app !== this && hear(news))),
        listen: (listener) => {
          tabListeners.set(this, listener);
          return () => tabListeners.delete(this);
        },
      },
    };
  }
}

/** A phone or a browser: a disk, a clock and a wire that outlive the apps run on it. */
export class Device {
  readonly disk = new MemoryStorage();
  readonly tabListeners = new Map<App, (news: TabNews) => void>();
  /** Every operation that the device told its user was saved. */
  readonly saved: Operation[] = [];
  readonly noticesShown = new Set<string>();
  hasHandedIn = false;
  clockError = 0;

  constructor(
    readonly eventId: string,
    readonly timeline: Timeline,
    readonly wire: Wire,
    readonly dice: Dice,
  ) {}

  /** Starts the app, signs in if a grant is given, and opens the event if anyone is signed in. */
  async launch(grant?: SessionGrant): Promise<App> {
    const app = new App(this);
    await this.timeline.wait(app.client.ready);
    if (grant) await this.timeline.wait(app.client.session.begin(grant));
    if (!app.isSignedIn) return app;
    app.show();
    await this.timeline.wait(app.event.opened);
    return app;
  }
}
