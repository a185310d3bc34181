import type { DeviceStorage, Platform } from '@guestlist/client';
import { browserPlatform } from '@guestlist/client/browser';

const platform = browserPlatform();

export const storage: DeviceStorage = platform.storage;
export const defaultServerUrl: string = location.origin;
export const canChooseServer: boolean = false;

export function platformFor(): Platform {
  return platform;
}
