import { createHmac } from 'node:crypto';
import { phoneKey } from '@guestlist/domain';
import { eventHandle } from '../../core/links/event-handle';
import { PageSecrets, type Addressee } from './guest-page/page-secrets';

const SIGNATURE_BYTES = 16;

/** Keyed hashes: they stand in for phones in the RSVP's tables, and sign the links to guests' pages. */
export class RsvpKeys {
  readonly pages: PageSecrets;

  constructor(private readonly key: string) {
    this.pages = new PageSecrets((text) => this.sign(text));
  }

  phoneHash(phone: string): string {
    return this.sign(`phone ${phoneKey(phone)}`).toString('base64url');
  }

  userHash(userId: string): string {
    return this.sign(`user ${userId}`).toString('base64url');
  }

  pageUrl(origin: string, eventId: string, party: Addressee): string {
    return `${origin}/i/${eventHandle(eventId)}#${this.pages.secretOf(eventId, party)}`;
  }

  private sign(text: string): Buffer {
    return createHmac('sha256', this.key).update(text).digest().subarray(0, SIGNATURE_BYTES);
  }
}
