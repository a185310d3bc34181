import type { DeviceReport } from '@guestlist/domain';

/** What a door device tells the producer about itself. */
export type DeviceStatus = Omit<DeviceReport, 'deviceId'>;
