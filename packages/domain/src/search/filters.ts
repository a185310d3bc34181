import { isCounted } from '../attendance/invitation';
import { presenceOf, type Status } from '../attendance/presence';
import { listedIn, type Party, type Person, type Rsvp } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { tableKey } from '../model/tables';
import { LETTERS, type Listing } from './directory';
import type { GuestFilter } from './found-guests';

const BITS: Record<Status | Rsvp, number> = {
  not_arrived: 1,
  present: 2,
  left: 4,
  none: 8,
  sent: 16,
  confirmed: 32,
  declined: 64,
};

/** Someone who is not invited has no status and no answer. */
function bitsOf(party: Party, person: Person): number {
  if (!isCounted(party, person)) return 0;
  return BITS[presenceOf(person).status] | BITS[rsvpOf(person, false)];
}

function statusesOf(listing: Listing): number {
  return (listing.statuses ??= listedIn(listing.party).reduce((bits, each) => bits | bitsOf(listing.party, each), 0));
}

export interface Sieve {
  /** Undefined when no filter is set. */
  passes: ((listing: Listing) => boolean) | undefined;
  /** Whether a filter is set that can take some of a party and leave others. */
  splitsParties: boolean;
  peopleOf(party: Party): Person[];
}

/** A party passes when one and the same person fits the table, the status and the RSVP. */
export function sieveFor({ letter, table, status, rsvp, group, onlyCounted }: GuestFilter): Sieve {
  const keys = new Map<string, string>();
  function seatOf({ table: label = '' }: Pick<Person, 'table'>): string {
    let key = keys.get(label);
    if (key === undefined) keys.set(label, (key = tableKey(label)));
    return key;
  }
  const wantedTable = seatOf({ table });
  const wantedLetter = letter ? LETTERS.indexOf(letter.toUpperCase()) : undefined;
  const wantedBits = (status ? BITS[status] : 0) | (rsvp ? BITS[rsvp] : 0);
  const splitsParties = Boolean(table || wantedBits);

  function peopleOf(party: Party): Person[] {
    return listedIn(party).filter(
      (person) =>
        (!table || seatOf(person) === wantedTable) &&
        (!wantedBits || (bitsOf(party, person) & wantedBits) === wantedBits),
    );
  }

  function passes(listing: Listing): boolean {
    if (letter && listing.letter !== wantedLetter) return false;
    if (group && listing.party.group !== group) return false;
    if (onlyCounted && !statusesOf(listing)) return false;
    if (table) {
      listing.tableKeys ??= listedIn(listing.party).map(seatOf);
      return listing.tableKeys.includes(wantedTable) && peopleOf(listing.party).length > 0;
    }
    if (!wantedBits) return true;
    return (
      (statusesOf(listing) & wantedBits) === wantedBits && (!status || !rsvp || peopleOf(listing.party).length > 0)
    );
  }

  return { passes: letter || group || onlyCounted || splitsParties ? passes : undefined, splitsParties, peopleOf };
}
