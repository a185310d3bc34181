import type { EventList, ListIndex } from '../list/event-list';
import { listedIn, type Party, type Person } from '../model/party';
import { directoryIndex, type Directory, type Listing } from './directory';
import { Lexicon, release, type Word } from './lexicon';
import { NameLexicon, type NameWord } from './name-lexicon';
import { detailsOf, staffOf, wordingOf } from './searched-texts';
import { wordsOf } from './words';

export interface IndexedName {
  personId: string;
  written: string;
  isCompanion: boolean;
  words: NameWord[];
  /** For each word, which run between spaces it is in. */
  spots: number[];
  /** The runs' keys, with a space between. */
  text: string;
}

/** A mention packs a slot and a word's place in a name into one number, so that a short query touches no objects. */
export const PLACE_BITS = 3;
export const Place = { companion: 1, oneOfSeveral: 2, notFirst: 4 } as const;

function mentionOf(slot: number, { spots, isCompanion }: IndexedName, word: number): number {
  const several = spots[spots.length - 1] ? Place.oneOfSeveral : 0;
  return (slot << PLACE_BITS) | (isCompanion ? Place.companion : 0) | several | (spots[word] ? Place.notFirst : 0);
}

/** Who holds each word of the list. It is filled in slot order, and can be filled a little at a time. */
export class WordIndex implements ListIndex {
  readonly lexicon = new NameLexicon();
  /** By slot, for the slots filled so far. */
  readonly names: IndexedName[][] = [];
  /** By field. The holders are slots. */
  readonly details = new Map<string, Lexicon<number>>();
  /** The slots of the parties that each member of staff registered or served. */
  readonly served = new Map<string, Set<number>>();

  constructor(
    readonly directory: Directory,
    private readonly list: EventList,
  ) {}

  slotsHostedBy(hostId: string): number[] {
    const listings = this.list.hostedBy(hostId).map(({ id }) => this.directory.listingOf(id));
    return listings.flatMap((listing) => (listing?.listed ? [listing.slot] : []));
  }

  /** Takes in up to `limit` more parties. True when none is left. */
  fill(limit = Infinity): boolean {
    const { listings } = this.directory;
    for (const listing of listings.slice(this.names.length, this.names.length + limit)) {
      this.names.push([]);
      if (!listing.listed) continue;
      this.addWords(listing);
      this.addStaff(listing);
    }
    return this.names.length === listings.length;
  }

  update(before: Party | undefined, after: Party | undefined): void {
    const listing = this.directory.listingOf((before ?? after)?.id ?? '');
    if (!listing || listing.slot >= this.names.length) return;
    for (const slots of this.served.values()) slots.delete(listing.slot);
    if (listing.listed) this.addStaff(listing);
    if (before && after && wordingOf(before) === wordingOf(after)) return;
    if (before) this.removeWords(listing.slot, before);
    if (listing.listed) this.addWords(listing);
  }

  private addStaff({ slot, party }: Listing): void {
    for (const person of listedIn(party)) {
      for (const id of staffOf(person)) this.served.set(id, (this.served.get(id) ?? new Set<number>()).add(slot));
    }
  }

  private addWords({ slot, party }: Listing): void {
    const names: IndexedName[] = [];
    for (const person of listedIn(party)) if (person.name) names.push(this.readName(person, person !== party));
    for (const name of names) name.words.forEach((word, at) => word.holders.push(mentionOf(slot, name, at)));
    for (const word of this.detailWords(party)) word.holders.push(slot);
    this.names[slot] = names;
  }

  private removeWords(slot: number, party: Party): void {
    for (const name of this.names[slot] ?? [])
      name.words.forEach((word, at) => release(word, mentionOf(slot, name, at)));
    for (const word of this.detailWords(party)) release(word, slot);
    this.names[slot] = [];
  }

  private readName({ id, name: written = '' }: Person, isCompanion: boolean): IndexedName {
    const words: NameWord[] = [];
    const spots: number[] = [];
    const keys: string[] = [];
    for (const run of written.split(/\s+/)) {
      const found = this.lexicon.wordsIn(run);
      for (const word of found) {
        words.push(word);
        spots.push(keys.length);
      }
      if (found[0]) keys.push(found[0].text);
    }
    return { personId: id, written, isCompanion, words, spots, text: keys.join(' ') };
  }

  private detailWords(party: Party): Set<Word<number>> {
    const words = new Set<Word<number>>();
    for (const { field, text } of detailsOf(party)) {
      let lexicon = this.details.get(field);
      if (!lexicon) this.details.set(field, (lexicon = new Lexicon()));
      const known = lexicon.get(text);
      if (known) words.add(known);
      else for (const key of wordsOf(text)) words.add(lexicon.intern(key));
    }
    return words;
  }
}

function wordIndex(_parties: Iterable<Party>, list: EventList): WordIndex {
  // Asked for first, so that the list updates it before this one.
  return new WordIndex(list.index(directoryIndex), list);
}

export function filledIndex(list: EventList): WordIndex {
  const index = list.index(wordIndex);
  index.fill();
  return index;
}

const PARTIES_PER_SLICE = 150;

/** Does a few milliseconds of the indexing that the first query would otherwise do. True when none is left. */
export function warmSearch(list: EventList): boolean {
  return list.index(wordIndex).fill(PARTIES_PER_SLICE);
}
