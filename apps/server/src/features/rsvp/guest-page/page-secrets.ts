import { createCipheriv, createDecipheriv } from 'node:crypto';
import { phoneKey, type Party } from '@guestlist/domain';
import { isSameSecret } from '../../../base/same-secret';
import { idPrefix } from '../../../core/links/event-handle';

/** Whom a link is made out to. It ends with a change of phone, which may have been a stranger's, or a substitution. */
export type Addressee = Pick<Party, 'id' | 'phone' | 'email' | 'inPlaceOf'> & {
  /** A link that is mailed ends with a change of e-mail, in place of phone. */
  byMail?: boolean;
};

const BLOCK_BYTES = 16;
const EVENT_BYTES = 4;
const GUEST_BYTES = 6;
/** A secret is exactly one block, so there is nothing for a mode to chain. */
const CIPHER = 'aes-128-ecb';

/**
 * A secret is the start of the event's id, the start of the guest's and a signature, encrypted as one block. The server
 * can tell whose it is with no table of links, and to anyone else all 128 bits are random.
 */
export class PageSecrets {
  private readonly key: Buffer;

  constructor(private readonly sign: (text: string) => Buffer) {
    this.key = sign('page cipher');
  }

  secretOf(eventId: string, guest: Addressee): string {
    const parts = [idPrefix(eventId, EVENT_BYTES), idPrefix(guest.id, GUEST_BYTES), this.signature(eventId, guest)];
    const cipher = createCipheriv(CIPHER, this.key, null).setAutoPadding(false);
    return cipher.update(Buffer.concat(parts, BLOCK_BYTES)).toString('base64url');
  }

  /** How the ids begin of the event and guest that a secret claims. Ask `isGenuine` before trusting that. */
  claimOf(secret: string): { event: Buffer; guest: Buffer } | undefined {
    const bytes = Buffer.from(secret, 'base64url');
    if (bytes.length === 3 * BLOCK_BYTES) {
      return { event: bytes.subarray(0, BLOCK_BYTES), guest: bytes.subarray(BLOCK_BYTES, 2 * BLOCK_BYTES) };
    }
    if (bytes.length !== BLOCK_BYTES) return undefined;
    const plain = createDecipheriv(CIPHER, this.key, null).setAutoPadding(false).update(bytes);
    return { event: plain.subarray(0, EVENT_BYTES), guest: plain.subarray(EVENT_BYTES, EVENT_BYTES + GUEST_BYTES) };
  }

  /** A link given before the guest had a phone stays good. */
  isGenuine(secret: string, eventId: string, guest: Addressee): boolean {
    return [guest, { ...guest, phone: undefined }, { ...guest, byMail: true }]
      .flatMap((each) => [this.secretOf(eventId, each), this.longSecretOf(eventId, each)])
      .some((expected) => isSameSecret(secret, expected));
  }

  calendarSignature(eventId: string, occasions: string): string {
    return this.sign(`calendar ${eventId} ${occasions}`).toString('base64url');
  }

  /** What release 0.1.0 sent: both ids whole, and the signature. */
  private longSecretOf(eventId: string, guest: Addressee): string {
    const ids = [eventId, guest.id].map((id) => idPrefix(id, BLOCK_BYTES));
    return Buffer.concat([...ids, this.signature(eventId, guest)]).toString('base64url');
  }

  private signature(eventId: string, { id, phone, email, byMail, inPlaceOf = [] }: Addressee): Buffer {
    const address = byMail && email ? email.toLowerCase() : phoneKey(phone ?? '');
    return this.sign(['page', eventId, id, address, ...inPlaceOf.map((earlier) => earlier.id)].join(' '));
  }
}
