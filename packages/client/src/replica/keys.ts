/** Where things lie in a device's storage. Each user's keys start with their id. Without an event, the prefix of all. */
export const keys = {
  clockOffset: 'clock-offset',
  deviceIds: 'device/',
  receipts: 'receipts/',
  receipt: (userId: string, eventId: string): string => `${keys.receipts}${userId}/${eventId}`,
  events: (userId: string): string => `${userId}/events`,
  list: (userId: string, eventId?: string): string => prefixOf(userId, 'list', eventId),
  operations: (userId: string, eventId?: string): string => prefixOf(userId, 'queue', eventId),
  drafts: (userId: string, eventId?: string): string => prefixOf(userId, 'drafts', eventId),
  ending: (userId: string, eventId?: string): string => prefixOf(userId, 'ending', eventId),
  notices: (userId: string, eventId?: string): string => prefixOf(userId, 'notices', eventId),
};

function prefixOf(userId: string, name: string, eventId: string | undefined): string {
  return eventId === undefined ? `${userId}/${name}/` : `${userId}/${name}/${eventId}/`;
}
