import type { Platform } from '../platform';
import { keys } from '../replica/keys';

/** The device's lasting id. If two tabs make one at once, both go on to read the same. */
export async function loadDeviceId(platform: Platform): Promise<string> {
  const { storage } = platform;
  const stored = async (): Promise<string | undefined> => (await storage.read(keys.deviceIds))[0]?.[1];
  const fresh = platform.newId();
  try {
    if ((await stored()) === undefined) await storage.write({ put: [[keys.deviceIds + fresh, fresh]] });
    return (await stored()) ?? fresh;
  } catch {
    return fresh;
  }
}
