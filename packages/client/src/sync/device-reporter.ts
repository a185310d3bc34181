import { DEVICE_REPORTS_EVERY_MS, reportDevice, type DeviceReport } from '@guestlist/domain';
import type { EventLink } from './event-link';
import type { RetryingTask } from './retrying-task';
import type { SyncContext } from './sync-context';

/** Tells the producer where a door device stands: regularly while it is in use, and at once when there is good news. */
export class DeviceReporter {
  private readonly task: RetryingTask;
  private reported: Omit<DeviceReport, 'deviceId'> | undefined;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly link: EventLink,
    private readonly isDoorDevice: () => boolean,
  ) {
    this.task = link.task(() => this.send());
  }

  get hasReported(): boolean {
    return this.reported !== undefined;
  }

  report(): Promise<void> {
    return this.task.run();
  }

  start(): void {
    this.stop();
    this.cancelTimer = this.context.platform.clock.after(DEVICE_REPORTS_EVERY_MS, () => this.start());
    void this.report();
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  /** A count that rises with each tap and falls again is left to the next regular report. */
  noticeChange(): void {
    const { reported } = this;
    if (!this.isDoorDevice() || (!reported && !this.cancelTimer)) return;
    const { readyOffline, waiting } = this.link.standing();
    if (readyOffline !== reported?.readyOffline || (waiting === 0 && reported.waiting > 0)) void this.report();
  }

  private async send(): Promise<void> {
    if (!this.isDoorDevice()) return;
    this.reported = this.link.standing();
    const deviceId = await this.context.deviceId();
    await this.link.call(reportDevice, {
      params: { eventId: this.link.eventId },
      body: { deviceId, ...this.reported },
    });
  }
}
