import { DEVICE_REPORTS_EVERY_MS, reportDevice } from '@guestlist/domain';
import type { DeviceStatus } from './device-status';
import type { EventRequests } from './event-requests';
import type { RetryingTask } from './retrying-task';
import type { SyncContext } from './sync-context';

/** Reports a door device's status: regularly while it is in use, and at once when there is good news. */
export class DeviceReporter {
  private readonly task: RetryingTask;
  private reported: DeviceStatus | undefined;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly requests: EventRequests,
    private readonly isDoorDevice: () => boolean,
  ) {
    this.task = requests.task(() => this.send());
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
  reportIfNews(): void {
    const { reported } = this;
    if (!this.isDoorDevice() || (!reported && !this.cancelTimer)) return;
    const { readyOffline, waiting } = this.requests.deviceStatus();
    if (readyOffline !== reported?.readyOffline || (waiting === 0 && reported.waiting > 0)) void this.report();
  }

  private async send(): Promise<void> {
    if (!this.isDoorDevice()) return;
    this.reported = this.requests.deviceStatus();
    const deviceId = await this.context.deviceId();
    await this.requests.call(reportDevice, {
      params: { eventId: this.requests.eventId },
      body: { deviceId, ...this.reported },
    });
  }
}
