import { createHmac } from 'node:crypto';
import { addressOf, phoneKey, type Channel, type Party, type SendWay } from '@guestlist/domain';
import { generatedSecret } from '../../base/database/secrets';
import type { Db } from '../../base/database/tables';
import { eventHandle } from '../../core/links/event-handle';
import { PageSecrets, type Addressee } from './guest-page/page-secrets';

const SIGNATURE_BYTES = 16;

/** Keyed hashes: they stand in for phones and e-mails in the RSVP's tables, and sign the links to guests' pages. */
export class RsvpKeys {
  readonly pages: PageSecrets;

  constructor(private readonly key: string) {
    this.pages = new PageSecrets((text) => this.sign(text));
  }

  phoneHash(phone: string): string {
    return this.sign(`phone ${phoneKey(phone)}`).toString('base64url');
  }

  addressHash(address: string, channel: Channel | SendWay): string {
    return channel === 'email'
      ? this.sign(`email ${address.toLowerCase()}`).toString('base64url')
      : this.phoneHash(address);
  }

  /** Of where a channel would write to this party now. */
  partyHash(party: Party, channel: Channel | SendWay): string | undefined {
    const address = addressOf(party, channel);
    return address && this.addressHash(address, channel);
  }

  /** It names no event, so that it works after the event is gone. */
  unsubscribeToken(addressHash: string): string {
    return `${addressHash}~${this.sign(`unsubscribe ${addressHash}`).toString('base64url')}`;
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

export async function loadKeys(db: Db): Promise<RsvpKeys> {
  return new RsvpKeys(await generatedSecret(db, 'rsvp'));
}
