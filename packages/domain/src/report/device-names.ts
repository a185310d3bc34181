import type { DoorDevice } from '../api/sync';

/** Numbers the devices that would bear one name: "Rita (1)", "Rita (2)". The numbers do not follow the list's order. */
export function namedApart(devices: readonly DoorDevice[]): DoorDevice[] {
  const keyOf = ({ userId, deviceId }: DoorDevice): string => userId + deviceId;
  return devices.map((device) => {
    const namesakes = devices.filter(({ displayName }) => displayName === device.displayName);
    const number = namesakes.filter((other) => keyOf(other) <= keyOf(device)).length;
    return namesakes.length > 1 ? { ...device, displayName: `${device.displayName} (${number})` } : device;
  });
}
