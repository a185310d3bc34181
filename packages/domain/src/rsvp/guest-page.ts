import type { GuestPage, PageOccasion } from '../api/guest-page';
import { listedIn, type Party, type Person } from '../model/party';
import { hasDeclined, rsvpOf } from '../model/rsvp';
import type { Setup } from '../model/setup';
import { findOccasion, occasionsOf } from '../occasions/occasions';
import { partyAt } from '../occasions/projection';
import { askedParty } from './asked-party';
import { askedFields, guestAuthor, invitedIn, isRsvpOpen, rsvpClosingTime } from './stages';

/** A guest names unnamed seats, and may correct only the names that they gave. */
function mayName(person: Person): boolean {
  return person.name === undefined || person.edits?.name?.by === guestAuthor.id;
}

function occasionsOfParty(setup: Setup, party: Party, now: number): PageOccasion[] {
  return occasionsOf(setup).flatMap(({ id, name, startsAt, venue, informationOnly }) => {
    const other = findOccasion(setup, id);
    const invited = invitedIn(other ? partyAt(party, other) : party);
    if (invited.length === 0) return [];
    const places = (informationOnly ? [] : invited).map((person) => ({
      personId: person.id,
      rsvp: rsvpOf(person, false),
      table: setup.seatingPublished && !hasDeclined(person) ? person.table : undefined,
    }));
    return { id, name, startsAt, venue, places, open: !informationOnly && now < startsAt && isRsvpOpen(setup, now) };
  });
}

/** What a guest is shown. It is named field by field, so that notes, phones and unasked values stay out. */
export function guestPageOf(setup: Setup, party: Party, now: number): GuestPage {
  const { name, timeZone, language, look = {} } = setup;
  const { startsAt, venue } = askedParty(setup, party).askedAt ?? setup;
  const occasions = occasionsOfParty(setup, party, now);
  const invitedIds = new Set(occasions.flatMap(({ places }) => places.map(({ personId }) => personId)));
  const open = occasions.filter((occasion) => occasion.open);
  const fields = askedFields(setup);
  return {
    event: { name, venue, startsAt, timeZone, language },
    look,
    addressee: party.label ?? party.name,
    open: open.length > 0,
    closesAt: Math.min(rsvpClosingTime(setup), open.at(-1)?.startsAt ?? Infinity),
    fields,
    occasions,
    people: listedIn(party)
      .filter(({ id }) => invitedIds.has(id))
      .map((person) => ({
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
