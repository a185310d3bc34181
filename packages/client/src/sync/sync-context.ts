import type { Session } from '../account/session';
import type { Platform } from '../platform';
import type { DoorClock } from './door-clock';

/** What every event on a device shares. */
export interface SyncContext {
  platform: Platform;
  serverUrl: string;
  session: Session;
  doorClock: DoorClock;
  /** Whether this device is a door's even in a producer's hands. */
  atDoor: boolean;
  deviceId(): Promise<string>;
}
