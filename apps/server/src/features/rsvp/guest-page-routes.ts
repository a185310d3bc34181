import {
  answerGuestPage,
  askedFields,
  guestAuthor,
  invitedIn,
  isListed,
  isRsvpOpen,
  readGuestPage,
  readGuestPageLink,
  rsvpClosingTime,
  rsvpOf,
  type GuestPage,
  type Intent,
  type PageAnswer,
  type Party,
  type Person,
  type Setup,
} from '@guestlist/domain';
import { failure } from '../../base/http/http-error';
import { isSameSecret } from '../../base/same-secret';
import { readSetup } from '../../core/events/event-store';
import { originFor } from '../../core/links/origin';
import { applyIntents } from '../../core/list/apply-intents';
import { loadPartiesOf } from '../../core/list/party-store';
import type { Router } from '../../core/router';
import { rsvpFailure, type RsvpContext } from './context';

/** A guest names unnamed seats, and may correct only the names that they gave. */
function mayName(person: Person): boolean {
  return person.name === undefined || person.edits?.name?.by === guestAuthor.id;
}

/** Named field by field: tables, notes, phones and unasked values stay on the server. */
function pageOf(setup: Setup, party: Party, now: number): GuestPage {
  const { name, venue, startsAt, timeZone, language } = setup;
  const fields = askedFields(setup);
  return {
    event: { name, venue, startsAt, timeZone, language },
    addressee: party.label ?? party.name,
    open: isRsvpOpen(setup, now),
    closesAt: rsvpClosingTime(setup),
    fields,
    people: invitedIn(party).map((person) => ({
      id: person.id,
      name: person.name,
      mayName: mayName(person),
      rsvp: rsvpOf(person, false),
      values: Object.fromEntries(
        Object.entries(person.values).filter(([id]) => fields.some((field) => field.id === id)),
      ),
    })),
  };
}

function intentOf(setup: Setup, party: Party, { id, rsvp, name, values = {} }: PageAnswer): Intent {
  const person = invitedIn(party).find((member) => member.id === id);
  const asked = new Set(askedFields(setup).map((field) => field.id));
  const renames = name !== undefined && (name ?? undefined) !== person?.name;
  if (!person || (renames && !mayName(person)) || Object.keys(values).some((fieldId) => !asked.has(fieldId))) {
    throw rsvpFailure(409, 'invitation_changed');
  }
  const changed = Object.entries(values).filter(([fieldId, value]) => (value ?? undefined) !== person.values[fieldId]);
  const changes = {
    rsvp,
    name: renames ? name : undefined,
    values: changed.length > 0 ? Object.fromEntries(changed) : undefined,
  };
  return { kind: 'people.edit', personIds: [id], changes, seenVersion: party.version };
}

export function guestPageRoutes(router: Router, { db, keys, writer, settings, now }: RsvpContext): void {
  async function invitationOf(secret: string): Promise<{ eventId: string; party: Party }> {
    const claim = keys.claimOf(secret);
    const [party] = claim ? await loadPartiesOf(db, claim.eventId, [claim.partyId]) : [];
    if (!claim || !party || !isListed(party) || party.waiting) throw failure(404, 'link_invalid');
    // A link given before the guest had a phone stays good.
    const genuine = [party.phone, undefined].map((phone) =>
      keys.pageSecret(claim.eventId, { id: claim.partyId, phone }),
    );
    if (!genuine.some((expected) => isSameSecret(secret, expected))) throw failure(404, 'link_invalid');
    return { eventId: claim.eventId, party };
  }

  router.serve(readGuestPageLink, async ({ eventId, params, request }) => {
    const [party] = await loadPartiesOf(db, eventId, [params.partyId]);
    if (!party || !isListed(party) || party.waiting) throw failure(404, 'not_found');
    return { url: keys.pageUrl(originFor(request, settings), eventId, party) };
  });

  router.serve(readGuestPage, async ({ body }) => {
    const { eventId, party } = await invitationOf(body.secret);
    return pageOf(await readSetup(db, eventId), party, now());
  });

  router.serve(answerGuestPage, async ({ body }) => {
    const {
      eventId,
      party: { id },
    } = await invitationOf(body.secret);
    return writer.transact(eventId, async (transaction) => {
      const { draft } = transaction;
      if (!isRsvpOpen(draft.setup, transaction.now)) throw rsvpFailure(409, 'answers_closed');
      await transaction.load([id]);
      const party = draft.party(id);
      if (!party) throw rsvpFailure(409, 'invitation_changed');
      const intents = body.people.map((answer) => intentOf(draft.setup, party, answer));
      await applyIntents(transaction, guestAuthor, intents);
      return pageOf(draft.setup, draft.party(id) ?? party, transaction.now);
    });
  });
}
