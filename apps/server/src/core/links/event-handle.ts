/** Links hold only the first bytes of an id. These are the least and the greatest ids that begin with them. */
export function idRange(prefix: Buffer): { first: string; last: string } {
  const filled = (digit: string): string =>
    prefix
      .toString('hex')
      .padEnd(32, digit)
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { first: filled('0'), last: filled('f') };
}

export function idPrefix(id: string, bytes: number): Buffer {
  return Buffer.from(id.replaceAll('-', ''), 'hex').subarray(0, bytes);
}

const HANDLE_BYTES = 6;

/** Eight characters that name an event in its guests' links, for a chat's preview. They open nothing else. */
export function eventHandle(eventId: string): string {
  return idPrefix(eventId, HANDLE_BYTES).toString('base64url');
}

export function idsWithHandle(handle: string): { first: string; last: string } | undefined {
  const prefix = Buffer.from(handle, 'base64url');
  return prefix.length === HANDLE_BYTES ? idRange(prefix) : undefined;
}
