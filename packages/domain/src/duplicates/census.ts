import type { EventList } from '../list/event-list';
import { listedIn } from '../model/party';
import type { NamedPerson } from '../search/found-guests';
import { ESTABLISHED_USES, Likeness, tellingWords } from './likeness';

/** A name, and all who bear it. */
export interface Name {
  words: string[];
  bearers: NamedPerson[];
}

export function file<Item>(files: Map<string, Item[]>, key: string, item: Item): void {
  const items = files.get(key);
  if (items) items.push(item);
  else files.set(key, [item]);
}

/** More names than this around one pair of words are a common name, and comparing them all would be quadratic. */
const LARGEST_BLOCK = 40;

/** The names in a list, and how common their words are. */
export class Census {
  readonly names: Name[];
  people = 0;
  private readonly uses = new Map<string, number>();
  readonly likeness = new Likeness((word) => (this.uses.get(word) ?? 0) >= ESTABLISHED_USES);

  constructor(list: EventList) {
    const byText = new Map<string, NamedPerson[]>();
    for (const party of list.parties()) {
      for (const person of listedIn(party)) {
        const words = tellingWords(person.name ?? '');
        if (words.length === 0) continue;
        this.people++;
        file(byText, words.join(' '), { party, person });
        for (const word of words) this.uses.set(word, (this.uses.get(word) ?? 0) + 1);
      }
    }
    this.names = [...byText].map(([text, bearers]) => ({ words: text.split(' '), bearers }));
  }

  /** How many people would have all these words by chance, going by everyone but the two being compared. */
  chanceBearers(words: readonly string[], otherWords: readonly string[]): number {
    const share = (word: string): number =>
      ((this.uses.get(word) ?? 0) - (otherWords.includes(word) ? 2 : 1)) / this.people;
    return words.reduce((expected, word) => expected * share(word), this.people);
  }

  /** Pairs of different names that may be one person's, the shorter first. */
  similarPairs(): [Name, Name][] {
    const blocks = new Map<string, Name[]>();
    for (const name of this.names) {
      const [first, ...others] = name.words;
      for (const other of new Set(others)) file(blocks, `${first} ${other}`, name);
    }
    const alikeTo = this.alikeWords();
    const pairs: [Name, Name][] = [];
    for (const name of this.names) {
      const { words } = name;
      if (words.length < 2) continue;
      const candidates = new Set<Name>();
      for (const first of alikeTo(words[0] ?? '')) {
        for (const last of alikeTo(words[words.length - 1] ?? '')) {
          const block = blocks.get(`${first} ${last}`) ?? [];
          if (block.length <= LARGEST_BLOCK) for (const other of block) candidates.add(other);
        }
      }
      for (const other of candidates) {
        const longerBy = other.words.length - words.length;
        const comesAfter = longerBy > 0 || (longerBy === 0 && other.words.join(' ') > words.join(' '));
        if (comesAfter && this.likeness.names(words, other.words)) pairs.push([name, other]);
      }
    }
    return pairs;
  }

  private alikeWords(): (word: string) => string[] {
    const { likeness } = this;
    const byKey = new Map<string, string[]>();
    for (const word of this.uses.keys())
      if (!/\d/.test(word)) for (const key of likeness.keysOf(word)) file(byKey, key, word);
    const known = new Map<string, string[]>();
    return (word) => {
      let alike = known.get(word);
      if (!alike) {
        const near = new Set([word, ...likeness.keysOf(word).flatMap((key) => byKey.get(key) ?? [])]);
        known.set(word, (alike = [...near].filter((other) => likeness.words(word, other))));
      }
      return alike;
    };
  }
}
