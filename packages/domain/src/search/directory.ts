import type { ListIndex } from '../list/event-list';
import { isListed, type Party } from '../model/party';
import { compareText, fold, initialOf } from '../text/fold';

export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ#';

/** A party's place in the search. It lasts through changes of the party. */
export interface Listing {
  /** A small number that stands for the party in other indexes. */
  readonly slot: number;
  party: Party;
  listed: boolean;
  /** The guest's initial, as a position in `LETTERS`. */
  letter: number;
  /** The rest are worked out on first need. */
  sortKey: string | undefined;
  tableKeys: string[] | undefined;
  statuses: number | undefined;
}

function sortKeyOf(listing: Listing): string {
  return (listing.sortKey ??= fold(listing.party.name));
}

function compareListings(a: Listing, b: Listing): number {
  const first = a.sortKey ?? sortKeyOf(a);
  const second = b.sortKey ?? sortKeyOf(b);
  return first < second ? -1 : first > second ? 1 : compareText(a.party.id, b.party.id);
}

/** Listings that are put in order only when someone looks at them. A shelf's members never change. */
export class Shelf {
  constructor(
    readonly members: Listing[],
    private sorted = false,
  ) {}

  inOrder(): readonly Listing[] {
    if (!this.sorted) this.members.sort(compareListings);
    this.sorted = true;
    return this.members;
  }

  /** Where a listing is, or would go. */
  placeOf(listing: Listing): number {
    const members = this.inOrder();
    let low = 0;
    for (let high = members.length; low < high;) {
      const middle = (low + high) >> 1;
      if (compareListings(members[middle] as Listing, listing) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  with(listing: Listing): Shelf {
    const members = this.members.slice();
    members.splice(this.sorted ? this.placeOf(listing) : members.length, 0, listing);
    return new Shelf(members, this.sorted);
  }

  where(keep: (listing: Listing) => boolean): Shelf {
    return new Shelf(this.members.filter(keep), this.sorted);
  }
}

/** The listed parties by initial. Opening a list reads one letter of each name, and sorts only the shelf in view. */
export class Directory implements ListIndex {
  /** By slot. */
  readonly listings: Listing[] = [];
  readonly shelves = LETTERS.split('').map(() => new Shelf([]));
  /** How many listed parties each group has. */
  readonly groups = new Map<string, number>();
  private readonly byPartyId = new Map<string, Listing>();
  private readonly letterByCharacter = new Map<string, number>();

  constructor(parties: Iterable<Party>) {
    for (const party of parties) {
      const listing = this.enter(party);
      if (!listing.listed) continue;
      this.shelfOf(listing).members.push(listing);
      this.countGroup(party, 1);
    }
  }

  listingOf(partyId: string): Listing | undefined {
    return this.byPartyId.get(partyId);
  }

  update(before: Party | undefined, after: Party | undefined): void {
    const was = before && isListed(before) ? before : undefined;
    const now = after && isListed(after) ? after : undefined;
    const listing = this.listingOf((before ?? after)?.id ?? '') ?? (after && this.enter(after));
    if (!listing) return;
    const moves = was?.name !== now?.name;
    if (was && moves) this.shelves[listing.letter] = this.shelfOf(listing).where((other) => other !== listing);
    listing.party = after ?? listing.party;
    listing.listed = now !== undefined;
    listing.tableKeys = listing.statuses = undefined;
    if (now && moves) {
      listing.letter = this.letterOf(now.name);
      listing.sortKey = undefined;
      this.shelves[listing.letter] = this.shelfOf(listing).with(listing);
    }
    if (was) this.countGroup(was, -1);
    if (now) this.countGroup(now, 1);
  }

  hasNamesake(listing: Listing): boolean {
    const shelf = this.shelfOf(listing);
    const place = shelf.placeOf(listing);
    const neighbours = shelf.inOrder().slice(Math.max(place - 1, 0), place + 2);
    return neighbours.some((other) => other !== listing && sortKeyOf(other) === sortKeyOf(listing));
  }

  private shelfOf(listing: Listing): Shelf {
    return this.shelves[listing.letter] as Shelf;
  }

  private enter(party: Party): Listing {
    const listing: Listing = {
      slot: this.listings.length,
      party,
      listed: isListed(party),
      letter: this.letterOf(party.name),
      sortKey: undefined,
      tableKeys: undefined,
      statuses: undefined,
    };
    this.listings.push(listing);
    this.byPartyId.set(party.id, listing);
    return listing;
  }

  private letterOf(name: string): number {
    const first = name.charAt(0);
    let letter = this.letterByCharacter.get(first);
    if (letter === undefined) this.letterByCharacter.set(first, (letter = LETTERS.indexOf(initialOf(first))));
    return letter;
  }

  private countGroup({ group }: Party, change: 1 | -1): void {
    if (group === undefined) return;
    const count = (this.groups.get(group) ?? 0) + change;
    if (count > 0) this.groups.set(group, count);
    else this.groups.delete(group);
  }
}

export function directoryIndex(parties: Iterable<Party>): Directory {
  return new Directory(parties);
}
