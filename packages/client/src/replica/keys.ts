/** Where things lie in a device's storage. Each user has their own corner. Without an event, the prefix of all. */
export const keys = {
  clockOffset: 'clock-offset',
  deviceIds: 'device/',
  receipts: 'receipts/',
  receipt: (userId: string, eventId: string): string => `${keys.receipts}${userId}/${eventId}`,
  events: (userId: string): string => `${userId}/events`,
  list: (userId: string, eventId?: string): string => shelf(userId, 'list', eventId),
  queue: (userId: string, eventId?: string): string => shelf(userId, 'queue', eventId),
  notices: (userId: string, eventId?: string): string => shelf(userId, 'notices', eventId),
};

function shelf(userId: string, name: string, eventId: string | undefined): string {
  return eventId === undefined ? `${userId}/${name}/` : `${userId}/${name}/${eventId}/`;
}
