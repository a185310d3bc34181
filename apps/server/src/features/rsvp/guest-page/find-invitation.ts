import { findPerson, isListed, type Party } from '@guestlist/domain';
import { failure } from '../../../base/http/http-error';
import { idRange } from '../../../core/links/event-handle';
import { loadPartiesOf } from '../../../core/list/party-store';
import type { RsvpContext } from '../context';

/** The party whose link has this secret. A guest who was merged into another leads to that one's party. */
export async function findInvitation(
  { db, keys }: RsvpContext,
  secret: string,
): Promise<{ eventId: string; party: Party }> {
  const claim = keys.pages.claimOf(secret);
  if (!claim) throw failure(404, 'link_invalid');
  const [events, guests] = [idRange(claim.event), idRange(claim.guest)];
  const claimedEvents = db
    .selectFrom('events')
    .select('id')
    .where((row) => row.between('id', events.first, events.last));
  const claimedGuests = db
    .selectFrom('parties')
    .select('id')
    .where((row) => row.between('id', guests.first, guests.last));

  for (const { id: eventId } of await claimedEvents.execute()) {
    for (const { id } of await claimedGuests.where('eventId', '=', eventId).execute()) {
      const [party] = await loadPartiesOf(db, eventId, [id]);
      if (!party || !isListed(party) || party.waiting) continue;
      const addressee = { id, phone: party.phone, email: party.email, inPlaceOf: findPerson(party, id)?.inPlaceOf };
      if (keys.pages.isGenuine(secret, eventId, addressee)) return { eventId, party };
    }
  }
  throw failure(404, 'link_invalid');
}
