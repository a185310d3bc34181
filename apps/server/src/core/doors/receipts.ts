import type { Tokens } from '../accounts/tokens';

/**
 * Proof that someone worked on an event. It needs no row in the database, so it outlives their access, their session,
 * and a restore that loses their user. All it allows is handing work in, and asking whether the list may be kept.
 */
export interface Receipt {
  eventId: string;
  userId: string;
  displayName: string;
  /** A client's or a host's. They hand nothing in, since accepted work gets a receptionist's rights. */
  onlyAsks?: true;
}

export function sealReceipt(tokens: Tokens, receipt: Receipt): string {
  return tokens.seal('receipt', Buffer.from(JSON.stringify(receipt)).toString('base64url'));
}

export function openReceipt(tokens: Tokens, sealed: string): Receipt | undefined {
  const text = tokens.unseal('receipt', sealed);
  return text === undefined ? undefined : (JSON.parse(Buffer.from(text, 'base64url').toString()) as Receipt);
}
