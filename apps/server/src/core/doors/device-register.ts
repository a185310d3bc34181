import { DEVICE_REPORTS_EVERY_MS, LAPTOP_USER_ID, type DeviceReport, type DoorDevice } from '@guestlist/domain';
import type { Signals } from '../../base/database/signals';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import type { Receipt } from './receipts';

export const SILENT_AFTER_MS = 3 * DEVICE_REPORTS_EVERY_MS;
const MOST_DEVICES_PER_USER = 50;

interface DeviceKey {
  eventId: string;
  userId: string;
  deviceId: string;
}

type DeviceRow = DeviceKey & Pick<DoorDevice, 'displayName' | 'readyOffline' | 'waiting' | 'state'> & { heardAt: Date };

declare module '../../base/database/tables' {
  interface Tables {
    devices: DeviceRow;
  }
}

function nameOf({ eventId, userId, deviceId }: DeviceKey): string {
  return [eventId, userId, deviceId].join('/');
}

/**
 * What each door device last said. A row is written when that changes and when the device falls silent. Reports
 * that say nothing new are only noted in memory, by every server process.
 */
export class DeviceRegister {
  private readonly heard = new Map<string, number>();

  constructor(
    private readonly db: Db,
    private readonly signals: Signals,
    private readonly now: () => number,
  ) {
    this.onHeard((device) => this.heard.set(device, now()));
  }

  onHeard(listener: (device: string) => void): void {
    this.signals.listen((signal) => {
      if (signal.startsWith('heard:')) listener(signal.slice('heard:'.length));
    });
  }

  async hear({ eventId, userId, displayName }: Receipt, report: DeviceReport): Promise<void> {
    const own = await this.devicesOf(eventId, userId);
    const known = own.find(({ deviceId }) => deviceId === report.deviceId);
    if (!known && own.length >= MOST_DEVICES_PER_USER) {
      throw failure(413, 'too_large', { limit: `${MOST_DEVICES_PER_USER} devices` });
    }
    const row = { ...report, eventId, userId, displayName, heardAt: new Date(this.now()) };
    const fields = ['state', 'waiting', 'readyOffline', 'displayName'] as const;
    if (fields.some((field) => known?.[field] !== row[field])) {
      await this.db
        .insertInto('devices')
        .values(row)
        .onConflict((conflict) => conflict.columns(['eventId', 'userId', 'deviceId']).doUpdateSet(row))
        .execute();
    }
    this.signals.send(`heard:${nameOf(row)}`);
  }

  /** For someone whose access has ended: they can sign a device off, but not add one. */
  async hearIfKnown(receipt: Receipt, report: DeviceReport): Promise<void> {
    const own = await this.devicesOf(receipt.eventId, receipt.userId);
    if (own.some(({ deviceId }) => deviceId === report.deviceId)) await this.hear(receipt, report);
  }

  /** Asks the event's devices to report at once, and gives the time from which a report counts as an answer. */
  callRoll(eventId: string): number {
    const askedAt = this.now();
    this.signals.send(`roll-call:${eventId}`);
    return askedAt;
  }

  /** The reader knows where their own phone is, so its silence alone does not count against it. */
  async list(eventId: string, readerId: string): Promise<DoorDevice[]> {
    const devices = this.db.selectFrom('devices').selectAll().where('eventId', '=', eventId);
    const rows = await devices.orderBy('displayName').orderBy('deviceId').execute();
    return rows.map((row) => {
      const { deviceId, userId, displayName, readyOffline, waiting, state } = row;
      const heardAt = Math.max(row.heardAt.getTime(), this.heard.get(nameOf(row)) ?? 0);
      const silent = state === 'on_shift' && this.now() - heardAt > SILENT_AFTER_MS;
      // A laptop cannot speak for its phones, so it counts until it has finished.
      const isAtWork = state === 'on_shift' && (waiting > 0 || userId === LAPTOP_USER_ID);
      const mayHoldWork = (silent && userId !== readerId) || isAtWork;
      return { deviceId, userId, displayName, readyOffline, waiting, state, heardAt, silent, mayHoldWork };
    });
  }

  async writeOff(device: DeviceKey): Promise<void> {
    const update = this.db.updateTable('devices').set({ state: 'written_off' });
    const found = await update
      .where((row) => row.and(device))
      .returning('deviceId')
      .executeTakeFirst();
    if (!found) throw failure(404, 'not_found');
  }

  /** Moves to the database the times of devices that have been quiet for `quietMs`. */
  async store(quietMs: number): Promise<void> {
    for (const [name, at] of this.heard) {
      if (this.now() - at < quietMs) continue;
      const [eventId, userId, deviceId] = name.split('/');
      const heardAt = new Date(at);
      const update = this.db.updateTable('devices').set({ heardAt }).where('heardAt', '<', heardAt);
      await update.where((row) => row.and({ eventId, userId, deviceId })).execute();
      if (this.heard.get(name) === at) this.heard.delete(name);
    }
  }

  private devicesOf(eventId: string, userId: string): Promise<DeviceRow[]> {
    const devices = this.db.selectFrom('devices').selectAll();
    return devices.where('eventId', '=', eventId).where('userId', '=', userId).execute();
  }
}
