import { presenceOf, type Status } from '../attendance/presence';
import { listedIn, type Party, type Person } from '../model/party';
import { tableKey } from '../model/tables';
import { LETTERS, type Listing } from './directory';
import type { GuestFilter } from './found-guests';

const STATUS_BITS: Record<Status, number> = { not_arrived: 1, present: 2, left: 4 };

export interface Sieve {
  /** Undefined when no filter is set. */
  passes: ((listing: Listing) => boolean) | undefined;
  peopleOf(party: Party): Person[];
}

/** A party passes when one and the same person fits both the table and the status. */
export function sieveFor({ letter, table, status, group }: GuestFilter): Sieve {
  const keys = new Map<string, string>();
  function seatOf({ table: label = '' }: Pick<Person, 'table'>): string {
    let key = keys.get(label);
    if (key === undefined) keys.set(label, (key = tableKey(label)));
    return key;
  }
  const wantedTable = seatOf({ table });
  const wantedLetter = letter ? LETTERS.indexOf(letter.toUpperCase()) : undefined;

  function peopleOf(party: Party): Person[] {
    return listedIn(party).filter(
      (person) => (!table || seatOf(person) === wantedTable) && (!status || presenceOf(person).status === status),
    );
  }

  function passes(listing: Listing): boolean {
    if (letter && listing.letter !== wantedLetter) return false;
    if (group && listing.party.group !== group) return false;
    if (table) {
      listing.tableKeys ??= listedIn(listing.party).map(seatOf);
      return listing.tableKeys.includes(wantedTable) && peopleOf(listing.party).length > 0;
    }
    if (!status) return true;
    listing.statuses ??= listedIn(listing.party).reduce((bits, each) => bits | STATUS_BITS[presenceOf(each).status], 0);
    return (listing.statuses & STATUS_BITS[status]) !== 0;
  }

  return { passes: letter || table || status || group ? passes : undefined, peopleOf };
}
