import { createHmac } from 'node:crypto';
import { phoneKey, type Party } from '@guestlist/domain';

const ID_BYTES = 16;

function idAt(bytes: Buffer, start: number): string {
  return bytes.toString('hex', start, start + ID_BYTES).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Keyed hashes: they stand in for phones in the RSVP's tables, and sign the links to guests' pages. */
export class RsvpKeys {
  constructor(private readonly key: string) {}

  phoneHash(phone: string): string {
    return this.sign(`phone ${phoneKey(phone)}`).toString('base64url');
  }

  userHash(userId: string): string {
    return this.sign(`user ${userId}`).toString('base64url');
  }

  /** The phone is signed too, so correcting a wrong number ends the link that went to a stranger. */
  pageSecret(eventId: string, { id, phone }: Pick<Party, 'id' | 'phone'>): string {
    const ids = Buffer.from(`${eventId}${id}`.replaceAll('-', ''), 'hex');
    return Buffer.concat([ids, this.sign(`page ${eventId} ${id} ${phoneKey(phone ?? '')}`)]).toString('base64url');
  }

  pageUrl(origin: string, eventId: string, party: Pick<Party, 'id' | 'phone'>): string {
    return `${origin}/manager/rsvp/#${this.pageSecret(eventId, party)}`;
  }

  /** Whose page a secret claims to be. Compare it with `pageSecret` before trusting that. */
  claimOf(secret: string): { eventId: string; partyId: string } | undefined {
    const bytes = Buffer.from(secret, 'base64url');
    return bytes.length === 3 * ID_BYTES ? { eventId: idAt(bytes, 0), partyId: idAt(bytes, ID_BYTES) } : undefined;
  }

  private sign(text: string): Buffer {
    return createHmac('sha256', this.key).update(text).digest().subarray(0, ID_BYTES);
  }
}
