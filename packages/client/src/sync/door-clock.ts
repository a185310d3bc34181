import type { Clock, DeviceStorage } from '../platform';
import { keys } from '../replica/keys';

const WORTH_SAVING_MS = 500;

/** The server's time as this device can best tell it, online or not. */
export class DoorClock {
  private anchor: { server: number; wall: number; monotonic: number };
  private savedOffset = 0;
  private last = 0;

  constructor(
    private readonly clock: Clock,
    private readonly storage: DeviceStorage,
  ) {
    this.anchor = this.anchorAt(clock.wall());
  }

  async load(): Promise<void> {
    const [saved] = await this.storage.read(keys.clockOffset).catch(() => []);
    this.savedOffset = Number(saved?.[1] ?? 0);
    this.anchor = this.anchorAt(this.clock.wall() + this.savedOffset);
  }

  now(): number {
    const { server, wall, monotonic } = this.anchor;
    // Phones stop the monotonic clock while asleep, and people set the wall clock back. The larger covers both.
    return Math.round(server + Math.max(this.clock.monotonic() - monotonic, this.clock.wall() - wall));
  }

  /** A time for an operation. Successive ones differ, so that a device's own work keeps its order. */
  stamp(): number {
    const now = this.now();
    this.last = this.last >= now && this.last - now < 1000 ? this.last + 1 : now;
    return this.last;
  }

  /** Learns from a server time that answered a request sent at `sentAt` on the monotonic clock. */
  observe(serverTime: number, sentAt: number): void {
    const latest = serverTime + this.clock.monotonic() - sentAt;
    this.anchor = this.anchorAt(Math.min(Math.max(this.now(), serverTime), latest));
    const offset = Math.round(this.anchor.server - this.anchor.wall);
    if (Math.abs(offset - this.savedOffset) < WORTH_SAVING_MS) return;
    this.savedOffset = offset;
    this.storage.write({ put: [[keys.clockOffset, String(offset)]] }).catch(() => (this.savedOffset = 0));
  }

  private anchorAt(server: number): DoorClock['anchor'] {
    return { server, wall: this.clock.wall(), monotonic: this.clock.monotonic() };
  }
}
