import type { NameLexicon } from './name-lexicon';
import { readTerm, type Position, type Term } from './terms';
import { isFiller, piecesOf, wordsOf } from './words';

/** One way to take what was typed as the words of a name. */
export interface Reading {
  /** Longest first, which is the order in which they choose their words. */
  terms: Term[];
  /** For each term, its place in the query. */
  places: number[];
  /** The words as typed, with a space between. */
  text: string;
  /** What it costs to assume this reading. Above zero, its matches are only similar names. */
  doubt: number;
}

/** Words past these are not looked up. That can only find more, and it bounds the work. */
const MOST_WORDS = 10;

function typedWords(query: string): string[] {
  return wordsOf(query).slice(0, MOST_WORDS);
}

export function positionOf(at: number, words: readonly string[]): Position {
  return words.length === 1 ? 'only' : at === 0 ? 'first' : 'later';
}

export class QueryReader {
  private readonly terms = new Map<string, Term>();
  readonly words: string[];

  constructor(
    private readonly lexicon: NameLexicon,
    private readonly query: string,
  ) {
    this.words = typedWords(query);
  }

  term(text: string, position: Position): Term {
    const key = `${position} ${text}`;
    let term = this.terms.get(key);
    if (!term) this.terms.set(key, (term = readTerm(this.lexicon, text, position)));
    return term;
  }

  /** The query as typed, and as it would be with its spaces elsewhere or without its "de" and "dona". */
  readings(): Reading[] {
    const { words } = this;
    const readings = [this.reading(words, 0)];
    const pieces = piecesOf(this.query).slice(0, MOST_WORDS);
    if (pieces.length > words.length) readings.push(this.reading(pieces, 0));
    const plain = words.filter((word, at) => !isFiller(word) || at === words.length - 1);
    if (plain.length < words.length && plain.join('').length > 2) readings.push(this.reading(plain, 1));

    words.forEach((word, at) => {
      const replacing = (count: number, ...others: string[]): Reading =>
        this.reading([...words.slice(0, at), ...others, ...words.slice(at + count)], 1);
      const next = words[at + 1];
      if (next && this.isHeld(word + next)) readings.push(replacing(2, word + next));
      const halves = this.halvesOf(word);
      if (halves) readings.push(replacing(1, ...halves));
    });
    return readings;
  }

  /** For someone who gives more of their name than the list has: the first word with each of the others. */
  shorterReadings(): Reading[] {
    const [first, ...others] = this.words.filter((word) => !isFiller(word));
    if (!first || others.length < 2) return [];
    return others.filter((word) => word.length > 2).map((word) => this.reading([first, word], 5));
  }

  private reading(words: readonly string[], doubt: number): Reading {
    const placed = words.map((text, place) => ({ term: this.term(text, positionOf(place, words)), place }));
    placed.sort((a, b) => b.term.text.length - a.term.text.length || a.place - b.place);
    return {
      terms: placed.map(({ term }) => term),
      places: placed.map(({ place }) => place),
      text: words.join(' '),
      doubt,
    };
  }

  private isHeld(text: string): boolean {
    return Boolean(this.lexicon.spellings.get(text)?.holders.length);
  }

  /** Two names typed without the space, or with a letter in its place. */
  private halvesOf(word: string): string[] | undefined {
    if (this.isHeld(word)) return undefined;
    for (const gap of [0, 1]) {
      for (let cut = word.length - 3 - gap; cut >= 2; cut--) {
        const halves = [word.slice(0, cut), word.slice(cut + gap)];
        if (halves.every((half) => this.isHeld(half))) return halves;
      }
    }
    return undefined;
  }
}
